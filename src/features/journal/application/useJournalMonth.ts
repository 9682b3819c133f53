import { useIsFocused } from '@react-navigation/native';

import { useJournalQuery } from '@/shared/database/journalHooks';
import {
  fasts,
  mealEntries,
  reflections,
  waterLogs,
  weightEntries,
} from '@/shared/database/schema';
import type { LocalDate } from '@/shared/utils/dates';

import { readJournalMonth } from '../infrastructure/monthQueries';

/** Refetches only while the screen is focused, so a hidden tab does not delay logging. */
export function useJournalMonth(monthStart: LocalDate) {
  return useJournalQuery({
    queryKey: ['journalMonth', monthStart],
    tables: [mealEntries, waterLogs, fasts, weightEntries, reflections],
    queryFn: (database) => readJournalMonth(database, monthStart),
    enabled: useIsFocused(),
  });
}
