import { zodResolver } from '@hookform/resolvers/zod';
import { endOfToday } from 'date-fns/endOfToday';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useSettings } from '@/features/preferences/application/useSettings';
import { confirmDiscard } from '@/shared/navigation/useDiscardGuard';
import { Button } from '@/shared/ui/Button';
import { DateTimeRow } from '@/shared/ui/DateTimeRow';
import { FormField } from '@/shared/ui/FormField';
import { Sheet } from '@/shared/ui/Sheet';
import { showToast } from '@/shared/ui/Toast';
import { parseLocalDate, toLocalDate, type LocalDate } from '@/shared/utils/dates';
import { formatRelativeDate } from '@/shared/utils/formatDate';
import { formatInputNumber } from '@/shared/utils/formatNumber';
import { triggerHaptic } from '@/shared/utils/haptics';
import { createNumberField } from '@/shared/utils/numberField';

import { useDeleteWeight, useRestoreWeight, useSaveWeight } from '../../application/useWeights';
import {
  convertFromKg,
  formatWeight,
  getEnteredKg,
  WEIGHT_RULES,
  type WeightEntry,
} from '../../domain/weight';

/** An entry to edit, or only the date of a new one. */
export type WeightSheetTarget = WeightEntry | { date: LocalDate };

interface WeightSheetProps {
  target: WeightSheetTarget;
  onClose: () => void;
}

function DeleteWeightButton({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const deleteWeight = useDeleteWeight();
  const restoreWeight = useRestoreWeight();
  const deleteEntry = () =>
    deleteWeight.mutate(id, {
      onSuccess(row) {
        onDeleted();
        showToast(
          'Weight deleted',
          row && { label: 'Undo', onPress: () => restoreWeight.mutate(row) },
        );
      },
    });
  return (
    <Button
      label="Delete entry"
      variant="dangerText"
      icon="trash-can-outline"
      isLoading={deleteWeight.isPending}
      onPress={deleteEntry}
    />
  );
}

export function WeightSheet({ target, onClose }: WeightSheetProps) {
  const { weightUnit } = useSettings();
  const entry = 'id' in target ? target : null;
  // A fixed id makes a repeated save an update.
  const [id] = useState(() => entry?.id ?? randomUUID());
  const saveWeight = useSaveWeight();
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(
      z.object({ weight: createNumberField(WEIGHT_RULES[weightUnit]), date: z.string() }),
    ),
    defaultValues: {
      weight: formatInputNumber(entry && convertFromKg(entry.kg, weightUnit), 1),
      date: target.date,
    },
  });
  const dateField = useController({ control, name: 'date' }).field;

  const submitEntry = handleSubmit(({ weight, date }) => {
    const kg = getEnteredKg(weight, weightUnit, entry?.kg);
    saveWeight.mutate(
      { id, date, kg },
      {
        onSuccess() {
          triggerHaptic();
          onClose();
          showToast(`Saved ${formatWeight(kg, weightUnit)}`);
        },
      },
    );
  });
  const requestClose = async () => {
    if (!isDirty || (await confirmDiscard())) onClose();
  };

  return (
    <Sheet title={entry ? 'Edit weight' : 'Add weight'} onClose={requestClose}>
      <FormField
        control={control}
        name="weight"
        label="Weight"
        unit={weightUnit}
        inputMode="decimal"
        maxLength={8}
        autoFocus={!entry}
        onSubmitEditing={() => submitEntry()}
      />
      <DateTimeRow
        title="Date"
        label={formatRelativeDate(dateField.value, 'medium')}
        mode="date"
        value={parseLocalDate(dateField.value)}
        maximumDate={endOfToday()}
        onChange={(value) => dateField.onChange(toLocalDate(value))}
      />
      <Button label="Save" isLoading={saveWeight.isPending} onPress={submitEntry} />
      {entry && <DeleteWeightButton id={entry.id} onDeleted={onClose} />}
    </Sheet>
  );
}
