import { useState } from 'react';
import { View } from 'react-native';

import { confirmDiscard } from '@/shared/navigation/useDiscardGuard';
import { Button } from '@/shared/ui/Button';
import { requestConfirmation } from '@/shared/ui/ConfirmDialog';
import { Sheet } from '@/shared/ui/Sheet';
import { FieldError } from '@/shared/ui/TextField';
import { showToast } from '@/shared/ui/Toast';
import { triggerHaptic } from '@/shared/utils/haptics';

import { InstantField } from './InstantField';
import { TargetPicker } from './TargetPicker';
import { useDeleteFast, useSaveFast } from '../../application/useFasts';
import { getFastDurationMs, type Fast } from '../../domain/fast';
import { formatDuration, formatInstant } from '../../domain/formatFast';

interface FastSheetProps {
  fast: Fast;
  onClose: () => void;
}

function DeleteFastButton({ fast, onClose }: FastSheetProps) {
  const deleteFast = useDeleteFast();
  const confirmDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this fast?',
      message: 'It will be removed from your history.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteFast.mutate(fast.id, {
      onSuccess() {
        onClose();
        showToast('Fast deleted');
      },
    });
  };
  return (
    <Button
      label="Delete fast"
      variant="dangerText"
      icon="trash-can-outline"
      onPress={confirmDelete}
    />
  );
}

function EditFastSheet({ fast, onClose }: FastSheetProps) {
  const [draft, setDraft] = useState(fast);
  const saveFast = useSaveFast();
  const refusal = saveFast.data;
  const hasChanges = (['startAt', 'endAt', 'targetHours'] as const).some(
    (field) => draft[field] !== fast[field],
  );

  const changeDraft = (change: Partial<Fast>) => {
    setDraft({ ...draft, ...change });
    saveFast.reset();
  };
  const saveDraft = () =>
    saveFast.mutate(draft, {
      onSuccess(result) {
        if (result) return;
        triggerHaptic();
        onClose();
        showToast('Fast saved');
      },
    });
  const requestClose = async () => {
    if (!hasChanges || (await confirmDiscard())) onClose();
  };

  const duration = formatDuration(getFastDurationMs(draft, new Date()));
  return (
    <Sheet
      title="Edit fast"
      subtitle={draft.endAt === null ? `${duration} so far` : duration}
      onClose={requestClose}
    >
      <View>
        <InstantField
          label="Start"
          value={draft.startAt}
          onChange={(startAt) => changeDraft({ startAt })}
        />
        {draft.endAt !== null && (
          <InstantField
            label="End"
            value={draft.endAt}
            onChange={(endAt) => changeDraft({ endAt })}
          />
        )}
        {refusal ? <FieldError>{refusal}</FieldError> : null}
      </View>
      <TargetPicker
        value={draft.targetHours}
        onChange={(targetHours) => changeDraft({ targetHours })}
      />
      <Button label="Save" isLoading={saveFast.isPending} onPress={saveDraft} />
      {fast.state === 'completed' && <DeleteFastButton fast={fast} onClose={onClose} />}
    </Sheet>
  );
}

export function FastSheet({ fast, onClose }: FastSheetProps) {
  if (fast.state !== 'cancelled') return <EditFastSheet fast={fast} onClose={onClose} />;
  return (
    <Sheet
      title="Cancelled fast"
      subtitle={`Started: ${formatInstant(new Date(fast.startAt))}. It doesn’t count towards your fasting hours.`}
      onClose={onClose}
    >
      <Button label="Close" variant="secondary" onPress={onClose} />
      <DeleteFastButton fast={fast} onClose={onClose} />
    </Sheet>
  );
}
