import { deleteMeal, saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { saveUserProducts } from '@/features/meals/infrastructure/userProductQueries';
import { upsertSavedMeal } from '@/features/saved-meals/infrastructure/savedMealQueries';
import { useJournalMutation } from '@/shared/database/journalHooks';
import { loggedFoods, mealEntries, savedMeals, userProducts } from '@/shared/database/schema';

import type { ReviewedMeal } from '../domain/reviewedMeal';

export function useSaveMeal() {
  return useJournalMutation({
    tables: [mealEntries, loggedFoods, userProducts, savedMeals],
    async mutationFn(database, { meal, products, savedMeal }: ReviewedMeal) {
      await saveMeal(database, meal);
      await saveUserProducts(database, products);
      if (savedMeal) await upsertSavedMeal(database, savedMeal);
    },
  });
}

export function useDeleteMeal() {
  return useJournalMutation({ tables: [mealEntries], mutationFn: deleteMeal });
}
