import { getToday } from '@/shared/utils/dates';

import { createDraftStore, type DraftEditor } from './draftStore';
import type { FoodItem } from '../domain/foodItem';
import type { MealSource } from '../domain/meal';
import { createMealDraft } from '../domain/mealDraft';

const mealDraft = createDraftStore(
  'mealDraft',
  createMealDraft('', { date: getToday() }, new Date()),
);

export const { store: useMealDraftStore, startDraft, closeDraft, updateDraft } = mealDraft;

/** The first items of a draft determine the meal's `source`. Returns the keys of the new items. */
export function addDraftItems(items: FoodItem[], source: MealSource): string[] {
  if (useMealDraftStore.getState().draft.items.length === 0) updateDraft({ source });
  return mealDraft.addItems(items, source);
}

export const mealDraftEditor: DraftEditor = { ...mealDraft, addItems: addDraftItems };
