import type { MealSlot } from '@/features/meals/domain/meal';
import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { loggedFoods, mealEntries } from '@/shared/database/schema';
import { useToday } from '@/shared/utils/useToday';

import {
  readRecentFoods,
  searchLoggedFoods,
  setFoodHidden,
} from '../infrastructure/loggedFoodQueries';

export function useRecentFoods(slot: MealSlot) {
  const today = useToday();
  return useJournalQuery({
    queryKey: ['recentFoods', slot, today],
    tables: [loggedFoods, mealEntries],
    queryFn: (database) => readRecentFoods(database, slot, today),
  });
}

export function useLoggedFoodSearch(text: string) {
  return useJournalQuery({
    queryKey: ['loggedFoodSearch', text],
    tables: [loggedFoods, mealEntries],
    queryFn: (database) => searchLoggedFoods(database, text),
  });
}

export function useSetFoodHidden() {
  return useJournalMutation({ tables: [loggedFoods], mutationFn: setFoodHidden });
}
