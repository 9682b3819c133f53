import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { weightEntries } from '@/shared/database/schema';
import { usePagedJournalQuery } from '@/shared/database/usePagedJournalQuery';
import type { LocalDate } from '@/shared/utils/dates';

import { buildWeightChart, getHistoryStartDate, type ChartRange } from '../domain/weightChart';
import {
  deleteWeight,
  readLatestWeight,
  readNewestWeights,
  readWeightsInRange,
  restoreWeight,
  saveWeight,
} from '../infrastructure/weightQueries';

export function useLatestWeight(date: LocalDate) {
  return useJournalQuery({
    queryKey: ['weights', 'latest', date],
    tables: [weightEntries],
    queryFn: (database) => readLatestWeight(database, date),
  });
}

export function useWeightHistory() {
  return usePagedJournalQuery({
    queryKey: ['weights', 'history'],
    tables: [weightEntries],
    queryFn: readNewestWeights,
  });
}

export function useWeightChart(range: ChartRange, endDate: LocalDate) {
  return useJournalQuery({
    queryKey: ['weights', 'chart', range, endDate],
    tables: [weightEntries],
    async queryFn(database) {
      const startDate = getHistoryStartDate(range, endDate);
      return buildWeightChart(
        await readWeightsInRange(database, startDate, endDate),
        range,
        endDate,
      );
    },
  });
}

export function useSaveWeight() {
  return useJournalMutation({ tables: [weightEntries], mutationFn: saveWeight });
}

export function useDeleteWeight() {
  return useJournalMutation({ tables: [weightEntries], mutationFn: deleteWeight });
}

export function useRestoreWeight() {
  return useJournalMutation({ tables: [weightEntries], mutationFn: restoreWeight });
}
