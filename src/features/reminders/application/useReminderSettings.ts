import { useSettings } from '@/features/preferences/application/useSettings';
import { useJournalMutation } from '@/shared/database/journalHooks';
import { settings } from '@/shared/database/schema';

import { useNotificationPermission } from './useNotificationPermission';
import {
  getEnabledReminderNames,
  parseReminderSettings,
  type ReminderSettings,
} from '../domain/reminderSettings';
import { updateReminderSettings } from '../infrastructure/reminderQueries';

export function useReminderSettings() {
  const storedSettings = parseReminderSettings(useSettings().reminders);
  const permission = useNotificationPermission().data;
  const update = useJournalMutation({ tables: [settings], mutationFn: updateReminderSettings });
  // Includes the pending change, or a native switch would move back until the write commits.
  const reminders: ReminderSettings = {
    ...storedSettings,
    ...(update.isPending && update.variables),
  };
  const isAnyEnabled = getEnabledReminderNames(reminders).length > 0;
  return {
    reminders,
    updateReminders: update.mutate,
    /** A reminder is switched on, but the system will not display it. */
    isBlocked: isAnyEnabled && permission !== undefined && permission !== 'granted',
  };
}
