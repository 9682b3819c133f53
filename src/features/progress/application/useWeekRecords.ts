import { useIsFocused } from '@react-navigation/native';

import { useJournalQuery } from '@/shared/database/journalHooks';
import {
  fasts,
  mealEntries,
  targetVersions,
  waterLogs,
  weightEntries,
} from '@/shared/database/schema';
import type { LocalDate } from '@/shared/utils/dates';

import { readWeekRecords } from '../infrastructure/weekQueries';

/** Refetches only while the screen is focused, so a hidden tab does not delay logging. */
export function useWeekRecords(weekStart: LocalDate) {
  return useJournalQuery({
    queryKey: ['progressWeek', weekStart],
    tables: [mealEntries, targetVersions, waterLogs, fasts, weightEntries],
    queryFn: (database) => readWeekRecords(database, weekStart),
    enabled: useIsFocused(),
  });
}
