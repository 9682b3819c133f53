import { createFoodItem, QUICK_ADD_NAME, type FoodItem } from '@/features/meals/domain/foodItem';
import { NUTRIENT_RULES } from '@/features/meals/domain/nutrients';
import { parseNumberField } from '@/shared/utils/numberField';

const ENERGY_UNIT_SUFFIX = /\s*(?:k?cals?|calories)\s*$/i;

/** The calories-only entry for a search text such as `450` or `450 kcal`; null for other text. */
export function parseQuickAdd(text: string): FoodItem | null {
  const kcal = parseNumberField(text.replace(ENERGY_UNIT_SUFFIX, ''), NUTRIENT_RULES.kcal).value;
  return kcal ? createFoodItem({ name: QUICK_ADD_NAME, kcal }) : null;
}
