import { useMutation } from '@tanstack/react-query';

import { useJournalDatabase } from '@/shared/database/journalHooks';
import { useServices } from '@/shared/services/services';
import { getToday } from '@/shared/utils/dates';

import { CSV_EXPORTS, type ExportKind } from '../infrastructure/csvExports';

export function useCsvExport() {
  const journal = useJournalDatabase();
  const { files } = useServices();
  return useMutation({
    async mutationFn(kind: ExportKind) {
      const bytes = new TextEncoder().encode(await journal.runQuery(CSV_EXPORTS[kind]));
      await files.shareFile({
        name: `platenote-${kind}-${getToday()}.csv`,
        mimeType: 'text/csv',
        bytes,
      });
    },
  });
}
