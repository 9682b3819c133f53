import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';

import type { JournalDatabase } from '@/shared/database/journalDatabase';
import { useJournalDatabase, useJournalQuery } from '@/shared/database/journalHooks';
import { fasts, mealEntries, settings } from '@/shared/database/schema';
import type { Notifications } from '@/shared/services/notifications';
import { useServices } from '@/shared/services/services';
import { showToast } from '@/shared/ui/Toast';
import { useToday } from '@/shared/utils/useToday';

import { useNotificationPermission } from './useNotificationPermission';
import { useReminderPresses } from './useReminderPresses';
import { buildReminderSchedule } from '../domain/reminderSchedule';
import { readReminderInputs } from '../infrastructure/reminderQueries';

/** Reads the database, not the query cache, so the last of several calls has the newest state. */
async function reconcileSchedule(journal: JournalDatabase, notifications: Notifications) {
  const isGranted = (await notifications.getPermission()) === 'granted';
  const schedule = isGranted
    ? buildReminderSchedule(await journal.runQuery(readReminderInputs), new Date())
    : [];
  await notifications.replaceSchedule(schedule);
}

/** Reconciles the pending notifications at start, on resume and after each relevant change. */
export function useReminderScheduler(): void {
  const journal = useJournalDatabase();
  const { notifications } = useServices();
  const { data: permission, refetch: refetchPermission } = useNotificationPermission();
  const { data: inputs } = useJournalQuery({
    queryKey: ['reminderInputs', useToday()],
    tables: [settings, fasts, mealEntries],
    queryFn: readReminderInputs,
  });
  useReminderPresses();

  const startReconciliation = useCallback(() => {
    reconcileSchedule(journal, notifications).catch(() =>
      showToast('Your reminders couldn’t be updated. Reopen Platenote to try again.'),
    );
  }, [journal, notifications]);

  useEffect(() => {
    if (inputs && permission) startReconciliation();
  }, [inputs, permission, startReconciliation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void refetchPermission();
      startReconciliation();
    });
    return () => subscription.remove();
  }, [refetchPermission, startReconciliation]);

  // Deleting all data unmounts this hook before `inputs` changes, so it reconciles once more.
  useEffect(() => startReconciliation, [startReconciliation]);
}
