import { randomUUID } from 'expo-crypto';

import { useSettings, useUpdateSettings } from '@/features/preferences/application/useSettings';
import { requestConfirmation } from '@/shared/ui/ConfirmDialog';
import { showToast } from '@/shared/ui/Toast';
import { getTimestamp, type Timestamp } from '@/shared/utils/dates';
import { triggerHaptic } from '@/shared/utils/haptics';

import { useSaveFast } from './useFasts';
import { getFastDurationMs, type Fast } from '../domain/fast';
import type { Refusal } from '../domain/fastRefusals';
import { formatDuration } from '../domain/formatFast';

export interface FastPlan {
  /** Null starts the fast at the current time. */
  startAt: Timestamp | null;
  targetHours: number | null;
}

/** The caller must stay mounted when the active fast changes, or it misses a save's result. */
export function useFastActions() {
  const { fastingNoteAcceptedAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const saveFast = useSaveFast();

  const submitFast = (fast: Fast, onRefused: (refusal: Refusal) => void, onSaved?: () => void) =>
    saveFast.mutate(fast, {
      onSuccess(refusal) {
        if (refusal) return onRefused(refusal);
        triggerHaptic();
        onSaved?.();
      },
    });

  const confirmFirstFast = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Before your first fast',
      message:
        'Fasting is not advised if you are under 18, are pregnant, have diabetes or have had an eating disorder. Stop whenever you feel unwell.',
      confirmLabel: 'I understand',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) updateSettings.mutate({ fastingNoteAcceptedAt: getTimestamp() });
    return isConfirmed;
  };

  return {
    isSaving: saveFast.isPending,

    async startFast(plan: FastPlan, onRefused: (refusal: Refusal) => void) {
      if (fastingNoteAcceptedAt === null && !(await confirmFirstFast())) return;
      const startAt = plan.startAt ?? getTimestamp();
      submitFast({ ...plan, id: randomUUID(), startAt, endAt: null, state: 'active' }, onRefused);
    },

    endFast(fast: Fast) {
      const now = new Date();
      submitFast({ ...fast, endAt: now.toISOString(), state: 'completed' }, showToast, () =>
        showToast(`Fast ended after ${formatDuration(getFastDurationMs(fast, now))}`, {
          label: 'Undo',
          onPress: () => submitFast(fast, showToast),
        }),
      );
    },

    async cancelFast(fast: Fast) {
      const isConfirmed = await requestConfirmation({
        title: 'Cancel this fast?',
        message: 'It won’t count towards your fasting hours. To keep its time, end it instead.',
        confirmLabel: 'Yes, cancel it',
        cancelLabel: 'Go back',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      submitFast({ ...fast, endAt: getTimestamp(), state: 'cancelled' }, showToast, () =>
        showToast('Fast cancelled'),
      );
    },
  };
}
