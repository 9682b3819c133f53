import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { MEAL_SLOTS, SLOT_LABELS } from '@/features/meals/domain/meal';
import { Card } from '@/shared/ui/Card';
import { ChipGroup } from '@/shared/ui/Chip';
import { DateTimeChip } from '@/shared/ui/DateTimeChip';
import { parseLocalDate, toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatRelativeDate, formatTime } from '@/shared/utils/formatDate';

import { SaveAsMealFields } from './SaveAsMealFields';

const SLOT_OPTIONS = MEAL_SLOTS.map((slot) => ({ value: slot, label: SLOT_LABELS[slot] }));

export function MealDetailsCard() {
  const [date, time, slot] = useMealDraftStore(
    useShallow(({ draft }) => [draft.date, draft.time, draft.slot] as const),
  );
  return (
    <Card className="px-3 py-2">
      <ChipGroup
        label="Meal"
        options={SLOT_OPTIONS}
        value={slot}
        onChange={(value) => updateDraft({ slot: value })}
        isStretched
      />
      <View className="flex-row flex-wrap gap-x-1.5">
        <DateTimeChip
          title="Date"
          mode="date"
          label={formatRelativeDate(date)}
          value={parseLocalDate(date)}
          onChange={(value) => updateDraft({ date: toLocalDate(value) })}
        />
        <DateTimeChip
          title="Time"
          mode="time"
          label={formatTime(time)}
          value={parseLocalDate(date, time)}
          onChange={(value) => updateDraft({ time: toLocalTime(value) })}
        />
        <SaveAsMealFields />
      </View>
    </Card>
  );
}
