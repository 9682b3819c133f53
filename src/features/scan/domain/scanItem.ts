import {
  createFoodItem,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  type FoodItem,
  type UnitOption,
} from '@/features/meals/domain/foodItem';
import { createUnitOptions } from '@/features/meals/domain/units';
import type { ApiSchemas } from '@/shared/api/apiClient';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

export type ScanItem = ApiSchemas['ScanItem'];

function listUnitOptions(item: ScanItem, unit: string): UnitOption[] {
  if (item.baseAmountPerUnit === null) return [];
  // The first portion of a name wins, so the item's own unit keeps the size that its nutrients use.
  const ownPortion = { label: `1 ${unit}`, amount: item.baseAmountPerUnit };
  return createUnitOptions(item.baseUnit, [ownPortion, ...item.portions]);
}

export function toEstimatedItem(item: ScanItem): FoodItem {
  const { qty, gramsPerUnit, kcal, proteinG, carbsG, fatG, fiberG, sugarG } = item;
  const unit = truncateAtWord(item.unit, MAX_UNIT_LENGTH);
  return createFoodItem({
    name: truncateAtWord(item.name, MAX_NAME_LENGTH),
    qty,
    unit,
    gramsPerUnit,
    unitOptions: listUnitOptions(item, unit),
    kcal,
    proteinG,
    carbsG,
    fatG,
    fiberG,
    sugarG,
    isEstimate: true,
  });
}

/** A nutrition table identifies no product, so the name and the barcode come from the user. */
export function toLabelItem(item: ScanItem, productName: string, barcode: string | null): FoodItem {
  return { ...toEstimatedItem({ ...item, name: productName.trim() || item.name }), barcode };
}
