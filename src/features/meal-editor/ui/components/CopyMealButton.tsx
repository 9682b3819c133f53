import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { updateDraft, useMealDraftStore } from '@/features/meals/application/mealDraftStore';
import { useServices } from '@/shared/services/services';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/Toast';
import { getToday, parseLocalDate, shiftDate, toLocalDate } from '@/shared/utils/dates';

/** Turns the Meal Editor into the Review of a new meal. The stored meal does not change. */
export function CopyMealButton() {
  const { DateTimePicker } = useServices();
  const mealDate = useMealDraftStore(({ draft }) => draft.date);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();
  return (
    <>
      <Button
        label="Copy to another date"
        variant="text"
        icon="content-copy"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="Copy to"
          mode="date"
          value={parseLocalDate(mealDate === today ? shiftDate(today, 1) : today)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={(value) => {
            setIsPickerOpen(false);
            updateDraft({
              id: randomUUID(),
              date: toLocalDate(value),
              photoUri: null,
              isExisting: false,
            });
            showToast('This is a copy. The original stays as it was last saved.');
          }}
        />
      )}
    </>
  );
}
