import { useState } from 'react';
import { Pressable } from 'react-native';

import { useServices } from '@/shared/services/services';
import { Icon } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { parseLocalDate, toLocalDate } from '@/shared/utils/dates';
import { formatDate, getRelativeDayName } from '@/shared/utils/formatDate';

import type { DateSelectionProps } from './WeekStrip';

export function DateButton({ date, onSelect }: DateSelectionProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  // The title above shows the weekday unless the day has a relative name.
  const label = formatDate(date, getRelativeDayName(date) ? 'long' : 'medium');
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Choose a date, ${label}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 flex-row items-center gap-1 self-start py-3 active:opacity-60"
      >
        <Text color="onHeader" maxFontSizeMultiplier={1.4} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="onHeader" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          title="Go to date"
          mode="date"
          value={parseLocalDate(date)}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onSelect(toLocalDate(value));
          }}
        />
      )}
    </>
  );
}
