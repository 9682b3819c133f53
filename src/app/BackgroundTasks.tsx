import { useClearTemporaryFilesAtStart } from '@/features/backup/application/useClearTemporaryFilesAtStart';
import { useRemoveUnreferencedPhotosAtStart } from '@/features/meals/application/usePhotoCleanup';
import { useReminderScheduler } from '@/features/reminders/application/useReminderScheduler';
import { useEntitlementRefresh } from '@/features/subscription/application/useEntitlementRefresh';

/** Work that runs for as long as an onboarded journal is open. */
export function BackgroundTasks() {
  useClearTemporaryFilesAtStart();
  useRemoveUnreferencedPhotosAtStart();
  useReminderScheduler();
  useEntitlementRefresh();
  return null;
}
