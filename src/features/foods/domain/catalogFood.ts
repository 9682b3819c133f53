import { createExternalId } from '@/features/meals/domain/externalId';
import { createFoodItem, MAX_NAME_LENGTH, type FoodItem } from '@/features/meals/domain/foodItem';
import { scaleNutrients } from '@/features/meals/domain/nutrients';
import { createUnitOptions, parsePortion } from '@/features/meals/domain/units';
import type { ApiSchemas } from '@/shared/api/apiClient';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

import { toBarcodeKey } from './barcode';

/** Nutrients are per 100 of `unit`. */
export type CatalogFood = ApiSchemas['Food'];

/** One default serving of the food. */
export function toServingItem(food: CatalogFood): FoodItem {
  const { qty, unit, baseAmount } = parsePortion(food.serving);
  const factor = food.serving.amount / 100;
  return createFoodItem({
    ...scaleNutrients(food, factor),
    kcal: food.kcal * factor,
    name: truncateAtWord(food.name, MAX_NAME_LENGTH),
    brand: food.brand,
    qty,
    unit,
    gramsPerUnit: food.gramsPerUnit === null ? null : food.gramsPerUnit * baseAmount,
    unitOptions: createUnitOptions(food.unit, [food.serving, ...food.portions]),
    barcode: food.barcode && toBarcodeKey(food.barcode),
    externalId: createExternalId(food),
  });
}
