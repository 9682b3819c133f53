import { isDraftItemValid } from '@/features/meals/domain/draftItem';
import { getNameError, MAX_NAME_LENGTH, type FoodItem } from '@/features/meals/domain/foodItem';
import { getUserProducts } from '@/features/meals/domain/itemDraft';
import { formatFoodNames, type Meal } from '@/features/meals/domain/meal';
import { toMeal, type MealDraft } from '@/features/meals/domain/mealDraft';
import { getActiveServingGroups, getServingsError } from '@/features/meals/domain/servingGroup';
import type { SavedMeal } from '@/features/saved-meals/domain/savedMeal';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

/** Everything that one tap on Save writes. */
export interface ReviewedMeal {
  meal: Meal;
  products: FoodItem[];
  savedMeal: SavedMeal | null;
}

export function getDefaultSavedMealName({ items }: MealDraft): string {
  return truncateAtWord(formatFoodNames(items), MAX_NAME_LENGTH);
}

/** Returns null unless every field is valid. */
export function parseReviewedMeal(draft: MealDraft): ReviewedMeal | null {
  const { newSavedMeal } = draft;
  const isValid =
    draft.items.every(isDraftItemValid) &&
    getActiveServingGroups(draft).every(({ servingsText }) => !getServingsError(servingsText)) &&
    !(newSavedMeal && getNameError(newSavedMeal.name));
  if (!isValid) return null;
  const meal = toMeal(draft);
  const savedMeal = newSavedMeal && {
    id: newSavedMeal.id,
    name: newSavedMeal.name.trim(),
    photoUri: meal.photoUri,
    servingCount: 1,
    items: meal.items,
  };
  return { meal, products: getUserProducts(draft), savedMeal };
}
