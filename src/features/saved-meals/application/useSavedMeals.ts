import type { FoodItem } from '@/features/meals/domain/foodItem';
import { saveUserProducts } from '@/features/meals/infrastructure/userProductQueries';
import { useJournalMutation, useJournalQuery } from '@/shared/database/journalHooks';
import { savedMeals, userProducts } from '@/shared/database/schema';

import type { SavedMeal } from '../domain/savedMeal';
import {
  deleteSavedMeal,
  readSavedMeals,
  upsertSavedMeal,
} from '../infrastructure/savedMealQueries';

export function useSavedMeals() {
  return useJournalQuery({
    queryKey: ['savedMeals'],
    tables: [savedMeals],
    queryFn: readSavedMeals,
  });
}

export function useUpsertSavedMeal() {
  return useJournalMutation({
    tables: [savedMeals, userProducts],
    async mutationFn(database, input: { savedMeal: SavedMeal; products: FoodItem[] }) {
      await upsertSavedMeal(database, input.savedMeal);
      await saveUserProducts(database, input.products);
    },
  });
}

export function useDeleteSavedMeal() {
  return useJournalMutation({ tables: [savedMeals], mutationFn: deleteSavedMeal });
}
