import { useMealDraftStore } from './mealDraftStore';
import { useSavedMealDraftStore } from './savedMealDraftStore';

/** Loads the meal and the saved meal that were unsaved when the app last stopped. */
export async function restoreDrafts(): Promise<void> {
  await Promise.all([
    useMealDraftStore.persist.rehydrate(),
    useSavedMealDraftStore.persist.rehydrate(),
  ]);
}
