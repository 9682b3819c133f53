import type { DateTimePickerProps } from '@/shared/services/services';
import { useTheme } from '@/shared/styles/theme';
import { textVariants } from '@/shared/styles/typography';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDateTimePicker({
  title,
  mode,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { colors } = useTheme();
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(lightFormat(value, pattern));
  const selectedValue = parse(text, pattern, value);
  const isAllowed = isValid(selectedValue) && !(maximumDate && selectedValue > maximumDate);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={title}
        type={type}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          fontFamily: textVariants.label.fontFamily,
          padding: 14,
          borderRadius: 14,
          color: colors.text,
          background: colors.surfaceInset,
        }}
      />
      <Button label="Done" isDisabled={!isAllowed} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}
