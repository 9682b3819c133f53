import { z } from 'zod';

import { formatNumber } from '@/shared/utils/formatNumber';
import { createNumberSchema, type NumberRule } from '@/shared/utils/numberField';

import { NUTRIENT_RULES, scaleNutrients } from './nutrients';

export const MAX_NAME_LENGTH = 80;
export const MAX_UNIT_LENGTH = 40;
/** The name of an entry that the user did not name. */
export const QUICK_ADD_NAME = 'Quick add';
export const QUANTITY_RULE: NumberRule = {
  label: 'Quantity',
  min: 0,
  max: 10_000,
  isMinExclusive: true,
};

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Name can be at most ${MAX_NAME_LENGTH} characters`);

export function getNameError(name: string): string | undefined {
  return nameSchema.safeParse(name).error?.issues[0]?.message;
}

export const unitSchema = z
  .string()
  .trim()
  .min(1, 'Enter a unit')
  .max(MAX_UNIT_LENGTH, `Unit can be at most ${MAX_UNIT_LENGTH} characters`);

/** `baseAmount` is the size of one `unit`, in a base that all options of one item share. */
const unitOptionSchema = z.object({ unit: unitSchema, baseAmount: z.number().positive() });
export type UnitOption = z.infer<typeof unitOptionSchema>;

/** A food with unrounded nutrients for its whole `qty`. */
export const foodItemSchema = z.object({
  name: nameSchema,
  brand: z.string().nullable(),
  qty: createNumberSchema(QUANTITY_RULE),
  unit: unitSchema,
  gramsPerUnit: z.number().positive().nullable(),
  /** The units that the quantity converts between, `unit` included; empty for a free-text unit. */
  unitOptions: z.array(unitOptionSchema),
  kcal: createNumberSchema(NUTRIENT_RULES.kcal),
  proteinG: createNumberSchema(NUTRIENT_RULES.proteinG).nullable(),
  carbsG: createNumberSchema(NUTRIENT_RULES.carbsG).nullable(),
  fatG: createNumberSchema(NUTRIENT_RULES.fatG).nullable(),
  fiberG: createNumberSchema(NUTRIENT_RULES.fiberG).nullable(),
  sugarG: createNumberSchema(NUTRIENT_RULES.sugarG).nullable(),
  barcode: z.string().nullable(),
  externalId: z.string().nullable(),
  isEstimate: z.boolean(),
});

export type FoodItem = z.infer<typeof foodItemSchema>;

/** One serving with unknown values for every field that `fields` omits. */
export function createFoodItem(
  fields: Partial<FoodItem> & Pick<FoodItem, 'name' | 'kcal'>,
): FoodItem {
  return {
    brand: null,
    qty: 1,
    unit: 'serving',
    gramsPerUnit: null,
    unitOptions: [],
    proteinG: null,
    carbsG: null,
    fatG: null,
    fiberG: null,
    sugarG: null,
    barcode: null,
    externalId: null,
    isEstimate: false,
    ...fields,
  };
}

export function scaleFoodItem(item: FoodItem, factor: number): FoodItem {
  return {
    ...item,
    ...scaleNutrients(item, factor),
    kcal: item.kcal * factor,
    qty: item.qty * factor,
  };
}

type Amount = Pick<FoodItem, 'qty' | 'unit' | 'gramsPerUnit' | 'unitOptions'>;

/** The amount in g or ml, such as `158 g`; null if it is unknown or `unit` is already g or ml. */
export function formatMetricAmount({
  qty,
  unit,
  gramsPerUnit,
  unitOptions,
}: Amount): string | null {
  if (unit === 'g' || unit === 'ml') return null;
  if (gramsPerUnit !== null) return `${formatNumber(qty * gramsPerUnit)}\u00A0g`;
  const findBaseAmount = (name: string) =>
    unitOptions.find((option) => option.unit === name)?.baseAmount;
  const [unitSize, mlSize] = [findBaseAmount(unit), findBaseAmount('ml')];
  return unitSize && mlSize ? `${formatNumber((qty * unitSize) / mlSize)}\u00A0ml` : null;
}

/** `150 g`, or `1 cup (158 g)` for a household unit of known weight. */
export function formatAmount(item: Amount): string {
  const amount = `${formatNumber(item.qty, 2)} ${item.unit}`;
  const metricAmount = formatMetricAmount(item);
  return metricAmount ? `${amount} (${metricAmount})` : amount;
}
