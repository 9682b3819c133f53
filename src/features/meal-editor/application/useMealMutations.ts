import { deleteMeal, saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { useJournalMutation } from '@/shared/database/journalHooks';
import { mealEntries } from '@/shared/database/schema';

export function useSaveMeal() {
  return useJournalMutation({ tables: [mealEntries], mutationFn: saveMeal });
}

export function useDeleteMeal() {
  return useJournalMutation({ tables: [mealEntries], mutationFn: deleteMeal });
}
