import { isDraftItemValid, toFoodItem } from '@/features/meals/domain/draftItem';
import { nameSchema, scaleFoodItem, type FoodItem } from '@/features/meals/domain/foodItem';
import { createItemDraft } from '@/features/meals/domain/itemDraft';
import type { SavedMealDraft } from '@/features/meals/domain/savedMealDraft';
import { SERVINGS_RULE } from '@/features/meals/domain/servingGroup';
import { formatInputNumber } from '@/shared/utils/formatNumber';
import { parseNumberField } from '@/shared/utils/numberField';

export interface SavedMeal {
  id: string;
  name: string;
  /** A file name in photo storage. */
  photoUri: string | null;
  /** The number of servings that `items` make. */
  servingCount: number;
  items: FoodItem[];
}

export function getServingItems({ items, servingCount }: SavedMeal): FoodItem[] {
  return items.map((item) => scaleFoodItem(item, 1 / servingCount));
}

export function createSavedMealDraft(savedMeal: SavedMeal): SavedMealDraft {
  return {
    ...createItemDraft(savedMeal),
    isExisting: true,
    name: savedMeal.name,
    servingsText: formatInputNumber(savedMeal.servingCount, 2),
  };
}

/** Returns null unless the draft has a food and every field is valid. */
export function parseSavedMealDraft({
  id,
  photoUri,
  items,
  ...fields
}: SavedMealDraft): SavedMeal | null {
  const name = nameSchema.safeParse(fields.name).data;
  const servingCount = parseNumberField(fields.servingsText, SERVINGS_RULE).value;
  if (!name || !servingCount || items.length === 0 || !items.every(isDraftItemValid)) return null;
  return { id, name, photoUri, servingCount, items: items.map(toFoodItem) };
}
