import { useState } from 'react';

import { Chip } from './Chip';
import { useServices, type DateTimePickerProps } from '../services/services';

interface DateTimeChipProps extends Omit<DateTimePickerProps, 'onConfirm' | 'onCancel'> {
  /** The formatted value. */
  label: string;
  onChange: (value: Date) => void;
}

/** A chip that opens the system's date or time picker. */
export function DateTimeChip({ label, onChange, ...pickerProps }: DateTimeChipProps) {
  const { DateTimePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${pickerProps.title}: ${label}`}
        icon={pickerProps.mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onChange(value);
          }}
        />
      )}
    </>
  );
}
