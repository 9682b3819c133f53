import { useState } from 'react';
import { View } from 'react-native';

import { useServices } from '@/shared/services/services';
import { Button } from '@/shared/ui/Button';
import { DateTimeChip } from '@/shared/ui/DateTimeChip';
import { IconButton } from '@/shared/ui/IconButton';
import { Text } from '@/shared/ui/Text';
import { parseLocalDate, toLocalTime, type LocalTime } from '@/shared/utils/dates';
import { formatTime } from '@/shared/utils/formatDate';
import { useToday } from '@/shared/utils/useToday';

import { MAX_TIME_COUNT, normalizeTimes } from '../../domain/reminderSettings';

const NEW_REMINDER_TIME = '16:00';

interface ReminderTimesProps {
  times: LocalTime[];
  getLabel: (time: LocalTime) => string;
  addLabel: string;
  onChange: (times: LocalTime[]) => void;
}

export function ReminderTimes({ times, getLabel, addLabel, onChange }: ReminderTimesProps) {
  const { DateTimePicker } = useServices();
  // Not a fixed date: Hermes and the system disagree on past UTC offsets where a zone has changed.
  const today = useToday();
  const [isAdding, setIsAdding] = useState(false);
  const getOtherTimes = (time: LocalTime) => times.filter((otherTime) => otherTime !== time);
  const addTime = (existingTimes: LocalTime[], value: Date) =>
    onChange(normalizeTimes([...existingTimes, toLocalTime(value)]));

  return (
    <View className="py-1">
      {times.map((time) => (
        <View key={time} className="min-h-12 flex-row flex-wrap items-center justify-end gap-x-1">
          <Text aria-hidden color="textSecondary" className="grow">
            {getLabel(time)}
          </Text>
          <DateTimeChip
            title={getLabel(time)}
            label={formatTime(time)}
            mode="time"
            value={parseLocalDate(today, time)}
            onChange={(value) => addTime(getOtherTimes(time), value)}
          />
          <IconButton
            icon="close"
            tone="plain"
            label={`Remove ${getLabel(time).toLowerCase()} at ${formatTime(time)}`}
            isDisabled={times.length === 1}
            onPress={() => onChange(getOtherTimes(time))}
          />
        </View>
      ))}
      {times.length < MAX_TIME_COUNT && (
        <Button label={addLabel} icon="plus" variant="text" onPress={() => setIsAdding(true)} />
      )}
      {isAdding && (
        <DateTimePicker
          title={addLabel}
          mode="time"
          value={parseLocalDate(today, NEW_REMINDER_TIME)}
          onCancel={() => setIsAdding(false)}
          onConfirm={(value) => {
            setIsAdding(false);
            addTime(times, value);
          }}
        />
      )}
    </View>
  );
}
