import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateTables, useJournalDatabase } from '@/shared/database/journalHooks';
import { useServices } from '@/shared/services/services';

import { useBackupTask } from './useBackupTask';
import type { EncryptedBackup } from '../domain/backupCipher';
import type { BackupContent, RestoreMode } from '../domain/backupContent';
import { openBackup, readBackupFile } from '../infrastructure/openBackup';
import { restoreBackup } from '../infrastructure/restoreBackup';
import { countPhoneRecords } from '../infrastructure/tableQueries';

export interface PickedBackup {
  name: string;
  size: number;
  backup: EncryptedBackup;
}

/** Resolves to null when the user closes the picker. */
export function usePickBackup() {
  const { files } = useServices();
  return useMutation({
    async mutationFn(): Promise<PickedBackup | null> {
      const file = await files.pickFile();
      return file && { name: file.name, size: file.size, backup: await readBackupFile(file) };
    },
    gcTime: 0,
    meta: { errorToast: false },
  });
}

export function useOpenBackup(backup: EncryptedBackup) {
  const journal = useJournalDatabase();
  return useBackupTask(async (passphrase: string, reportProgress) => ({
    content: await openBackup(backup, passphrase, reportProgress),
    phoneCounts: await journal.runQuery(countPhoneRecords),
  }));
}

/** `onRestored` runs even if the screen has closed, as it does when a restore ends onboarding. */
export function useRestoreBackup(content: BackupContent, onRestored: (mode: RestoreMode) => void) {
  const journal = useJournalDatabase();
  const { photos } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (mode: RestoreMode) => restoreBackup({ journal, photos }, content, mode),
    async onSuccess(_result, mode) {
      // The reminder scheduler follows these queries, so this also rebuilds the schedule.
      await invalidateTables(queryClient);
      onRestored(mode);
    },
    gcTime: 0,
    meta: { errorToast: false },
  });
}
