import { useMutation } from '@tanstack/react-query';

import { useJournalDatabase } from '@/shared/database/journalHooks';
import type { SharedFile } from '@/shared/services/files';
import { useServices } from '@/shared/services/services';

import { useBackupTask } from './useBackupTask';
import { createBackup, type BackupOptions } from '../infrastructure/createBackup';

export function useCreateBackup() {
  const journal = useJournalDatabase();
  const { photos } = useServices();
  return useBackupTask((options: BackupOptions, reportProgress) =>
    createBackup({ journal, photos }, options, reportProgress),
  );
}

export function useShareBackup() {
  const { files } = useServices();
  return useMutation({
    mutationFn: (file: SharedFile) => files.shareFile(file),
    gcTime: 0,
    meta: { errorToast: false },
  });
}
