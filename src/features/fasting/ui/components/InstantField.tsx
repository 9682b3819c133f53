import { endOfToday } from 'date-fns/endOfToday';
import { startOfMinute } from 'date-fns/startOfMinute';
import { View } from 'react-native';

import { DateTimeChip } from '@/shared/ui/DateTimeChip';
import { Text } from '@/shared/ui/Text';
import type { Timestamp } from '@/shared/utils/dates';

import { formatInstant } from '../../domain/formatFast';

interface InstantFieldProps {
  label: string;
  /** Null is displayed as "Now". */
  value: Timestamp | null;
  onChange: (value: Timestamp) => void;
}

export function InstantField({ label, value, onChange }: InstantFieldProps) {
  const instant = value === null ? new Date() : new Date(value);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text aria-hidden variant="label">
        {label}
      </Text>
      <DateTimeChip
        title={label}
        label={value === null ? 'Now' : formatInstant(instant)}
        mode="datetime"
        value={instant}
        // Android's time dialog has no maximum, so a future time is refused on save.
        maximumDate={endOfToday()}
        onChange={(selectedValue) => onChange(startOfMinute(selectedValue).toISOString())}
      />
    </View>
  );
}
