import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { fasts } from '@/shared/database/schema';
import { usePagedJournalQuery } from '@/shared/database/usePagedJournalQuery';
import type { LocalDate } from '@/shared/utils/dates';

import { getDateRange } from '../domain/fast';
import {
  deleteFast,
  readActiveFast,
  readFastsInRange,
  readPastFasts,
  saveFast,
} from '../infrastructure/fastQueries';

export function useActiveFast() {
  return useJournalQuery({
    queryKey: ['fasts', 'active'],
    tables: [fasts],
    queryFn: readActiveFast,
  });
}

export function useFastsOnDate(date: LocalDate) {
  const range = getDateRange(date, date);
  return useJournalQuery({
    queryKey: ['fasts', 'range', range],
    tables: [fasts],
    queryFn: (database) => readFastsInRange(database, range),
  });
}

export function usePastFasts() {
  return usePagedJournalQuery({
    queryKey: ['fasts', 'past'],
    tables: [fasts],
    queryFn: readPastFasts,
  });
}

export function useSaveFast() {
  return useJournalMutation({ tables: [fasts], mutationFn: saveFast });
}

export function useDeleteFast() {
  return useJournalMutation({ tables: [fasts], mutationFn: deleteFast });
}
