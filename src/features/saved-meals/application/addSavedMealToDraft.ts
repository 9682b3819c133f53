import {
  addDraftItems,
  updateDraft,
  useMealDraftStore,
} from '@/features/meals/application/mealDraftStore';
import { getActiveServingGroups } from '@/features/meals/domain/servingGroup';

import { getServingItems, type SavedMeal } from '../domain/savedMeal';

/** Adds one serving. A saved meal that is already in the draft is not added again. */
export function addSavedMealToDraft(savedMeal: SavedMeal): void {
  const groups = getActiveServingGroups(useMealDraftStore.getState().draft);
  if (groups.some(({ key }) => key === savedMeal.id)) return;
  const itemKeys = addDraftItems(getServingItems(savedMeal), 'saved');
  const group = {
    key: savedMeal.id,
    name: savedMeal.name,
    itemKeys,
    servingCount: 1,
    servingsText: '1',
  };
  updateDraft({ servingGroups: [...groups, group] });
}
