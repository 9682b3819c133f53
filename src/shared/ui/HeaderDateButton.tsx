import { useState } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useServices } from '../services/services';
import { parseLocalDate, toLocalDate, type LocalDate } from '../utils/dates';

interface HeaderDateButtonProps {
  label: string;
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

/** A Header subtitle that opens the system's date picker. */
export function HeaderDateButton({ label, date, onSelect }: HeaderDateButtonProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Choose a date, ${label}`}
        onPress={() => setIsOpen(true)}
        className="-my-3 max-w-full flex-row items-center gap-1 self-start py-3 active:opacity-60"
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
