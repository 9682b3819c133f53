import { useJournalQuery } from '@/shared/database/journalHooks';
import * as schema from '@/shared/database/schema';
import type { Timestamp } from '@/shared/utils/dates';

import { COUNTED_TABLE_NAMES } from '../domain/backupContent';
import { countMealsCreatedAfter, countPhoneRecords } from '../infrastructure/tableQueries';

export function useRecordCounts() {
  return useJournalQuery({
    queryKey: ['recordCounts'],
    tables: COUNTED_TABLE_NAMES.map((name) => schema[name]),
    queryFn: countPhoneRecords,
  });
}

export function useMealCountSince(timestamp: Timestamp | null) {
  return useJournalQuery({
    queryKey: ['mealCountSince', timestamp],
    tables: [schema.mealEntries],
    queryFn: (database) => countMealsCreatedAfter(database, timestamp),
  });
}
