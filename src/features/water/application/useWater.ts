import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { waterLogs } from '@/shared/database/schema';
import type { LocalDate } from '@/shared/utils/dates';

import { addWater, readDailyWater, removeLatestWater } from '../infrastructure/waterQueries';

export function useWaterTotal(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['water', date],
    tables: [waterLogs],
    queryFn: async (database) => (await readDailyWater(database, date, date))[0]?.ml ?? 0,
  });
}

export function useAddWater() {
  return useJournalMutation({ tables: [waterLogs], mutationFn: addWater });
}

export function useRemoveLatestWater() {
  return useJournalMutation({ tables: [waterLogs], mutationFn: removeLatestWater });
}
