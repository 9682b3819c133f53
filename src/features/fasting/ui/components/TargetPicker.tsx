import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { FormField } from '@/shared/ui/FormField';
import { Sheet } from '@/shared/ui/Sheet';
import { formatInputNumber, formatNumber } from '@/shared/utils/formatNumber';
import { createNumberField } from '@/shared/utils/numberField';

import { TARGET_HOURS_RULE } from '../../domain/fast';

const PRESET_HOURS = [12, 14, 16, 18];
const formSchema = z.object({ hours: createNumberField(TARGET_HOURS_RULE) });

interface TargetPickerProps {
  /** Null is an open fast. */
  value: number | null;
  onChange: (targetHours: number | null) => void;
}

function CustomTargetSheet({
  value,
  onChange,
  onClose,
}: TargetPickerProps & { onClose: () => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { hours: formatInputNumber(value, 2) },
  });
  const submitTarget = handleSubmit(({ hours }) => {
    onChange(hours);
    onClose();
  });
  return (
    <Sheet
      title="Custom target"
      subtitle={`From ${TARGET_HOURS_RULE.min} to ${TARGET_HOURS_RULE.max} hours`}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="hours"
        label="Target"
        unit="hours"
        inputMode="decimal"
        maxLength={6}
        autoFocus
        onSubmitEditing={() => submitTarget()}
      />
      <Button label="Set target" onPress={submitTarget} />
    </Sheet>
  );
}

export function TargetPicker({ value, onChange }: TargetPickerProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = value !== null && !PRESET_HOURS.includes(value);
  // Three equal columns, unless a label needs more room than a column has.
  const hasWideLabel = useWindowDimensions().fontScale > 1 || isCustom;
  const chipClassName = hasWideLabel ? 'min-w-[30%] grow' : 'grow basis-[30%]';
  const renderChip = (label: string, isSelected: boolean, onPress: () => void) => (
    <Chip
      key={label}
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      className={chipClassName}
    />
  );
  return (
    <>
      <View
        role="radiogroup"
        aria-label="Length of the fast"
        className="flex-row flex-wrap gap-x-1.5"
      >
        {renderChip('Open', value === null, () => onChange(null))}
        {PRESET_HOURS.map((hours) =>
          renderChip(`${hours} h`, value === hours, () => onChange(hours)),
        )}
        {renderChip(isCustom ? `Custom: ${formatNumber(value, 2)} h` : 'Custom', isCustom, () =>
          setIsSheetOpen(true),
        )}
      </View>
      {isSheetOpen && (
        <CustomTargetSheet
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
