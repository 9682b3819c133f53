import { endOfDay } from 'date-fns/endOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import { DateTimeRow } from '@/shared/ui/DateTimeRow';
import type { Timestamp } from '@/shared/utils/dates';

import { useCurrentMinute } from '../../application/useElapsedMs';
import { formatInstant } from '../../domain/formatFast';

interface InstantFieldProps {
  label: string;
  /** Null is displayed as "Now". */
  value: Timestamp | null;
  onChange: (value: Timestamp) => void;
}

export function InstantField({ label, value, onChange }: InstantFieldProps) {
  const now = useCurrentMinute();
  const instant = value === null ? now : new Date(value);
  return (
    <DateTimeRow
      title={label}
      label={value === null ? 'Now' : formatInstant(instant)}
      mode="datetime"
      value={instant}
      // Android's time dialog has no maximum, so a future time is refused on save.
      maximumDate={endOfDay(now)}
      onChange={(selectedValue) => onChange(startOfMinute(selectedValue).toISOString())}
    />
  );
}
