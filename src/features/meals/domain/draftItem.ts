import { formatInputNumber } from '@/shared/utils/formatNumber';
import { getRangeError, parseNumberField } from '@/shared/utils/numberField';

import {
  createFoodItem,
  foodItemSchema,
  getNameError,
  QUANTITY_RULE,
  unitSchema,
  type FoodItem,
} from './foodItem';
import {
  NUTRIENT_KEYS,
  NUTRIENT_RULES,
  scaleNutrients,
  type NutrientKey,
  type Nutrients,
} from './nutrients';
import { getNextMultiple, getQuantityStep } from './units';

/** A food being edited. Its nutrients derive from `basis`, so retyping the quantity loses nothing. */
export interface DraftItem extends Omit<FoodItem, NutrientKey> {
  key: string;
  /** `qty` holds the last valid value of this text. */
  qtyText: string;
  basis: { qty: number; nutrients: Nutrients };
  /** Text typed since the last rescale, displayed in place of the rounded value. */
  nutrientTexts: Partial<Record<NutrientKey, string>>;
  /** True when the user entered or corrected the food in this draft. An amount is no correction. */
  hasUserValues: boolean;
}

export type DraftItemErrors = Partial<Record<'name' | 'qty' | 'unit' | NutrientKey, string>>;

const formatQuantity = (qty: number) => formatInputNumber(qty, qty < 1 ? 3 : 2);

export function createDraftItem(key: string, item: FoodItem): DraftItem {
  const { kcal, proteinG, carbsG, fatG, fiberG, sugarG, ...fields } = item;
  return {
    ...fields,
    key,
    qtyText: formatQuantity(item.qty),
    basis: { qty: item.qty, nutrients: { kcal, proteinG, carbsG, fatG, fiberG, sugarG } },
    nutrientTexts: {},
    hasUserValues: false,
  };
}

export function createBlankDraftItem(key: string): DraftItem {
  return setNutrientText(createDraftItem(key, createFoodItem({ name: '', kcal: 0 })), 'kcal', '');
}

/** True when neither a name nor a nutrient has been entered. */
export function isDraftItemBlank(item: DraftItem): boolean {
  const texts = [item.name, ...NUTRIENT_KEYS.map((key) => getNutrientText(item, key))];
  return texts.every((text) => text.trim() === '');
}

export function getNutrients({ qty, basis }: DraftItem): Nutrients {
  return scaleNutrients(basis.nutrients, qty / basis.qty);
}

export function getNutrientText(item: DraftItem, key: NutrientKey): string {
  const value = getNutrients(item)[key];
  return item.nutrientTexts[key] ?? formatInputNumber(value, value !== null && value < 1 ? 2 : 1);
}

function getNutrientTextError(key: NutrientKey, text: string): string | undefined {
  const isUnknown = key !== 'kcal' && text.trim() === '';
  return isUnknown ? undefined : parseNumberField(text, NUTRIENT_RULES[key]).error;
}

export function setNutrientText(item: DraftItem, key: NutrientKey, text: string): DraftItem {
  const value = parseNumberField(text, NUTRIENT_RULES[key]).value ?? null;
  return {
    ...item,
    basis: { qty: item.qty, nutrients: { ...getNutrients(item), [key]: value } },
    nutrientTexts: { ...item.nutrientTexts, [key]: text },
    hasUserValues: true,
  };
}

export function setName(item: DraftItem, name: string): DraftItem {
  return { ...item, name, hasUserValues: true };
}

/** Renames a free-text unit, whose weight is then unknown. */
export function setUnitText(item: DraftItem, unit: string): DraftItem {
  return { ...item, unit, gramsPerUnit: null, hasUserValues: true };
}

function getInvalidTexts(item: DraftItem): DraftItem['nutrientTexts'] {
  const nutrientTexts: DraftItem['nutrientTexts'] = {};
  for (const key of NUTRIENT_KEYS) {
    const text = item.nutrientTexts[key];
    if (text !== undefined && getNutrientTextError(key, text)) nutrientTexts[key] = text;
  }
  return nutrientTexts;
}

/** Sets the quantity and rescales the nutrients. Invalid nutrient text stays, with its error. */
export function setQuantityText(item: DraftItem, qtyText: string): DraftItem {
  const qty = parseNumberField(qtyText, QUANTITY_RULE).value;
  if (qty === undefined) return { ...item, qtyText };
  return { ...item, qty, qtyText, nutrientTexts: getInvalidTexts(item) };
}

/** Sets the quantity that the current nutrients describe, without rescaling them. */
export function setBasisQuantityText(item: DraftItem, qtyText: string): DraftItem {
  const qty = parseNumberField(qtyText, QUANTITY_RULE).value ?? item.qty;
  return { ...item, qty, qtyText, basis: { qty, nutrients: getNutrients(item) } };
}

/** Keeps the unrounded quantity, so that scaling back restores the first values. */
export function scaleQuantity(item: DraftItem, factor: number): DraftItem {
  const qty = item.qty * factor;
  return { ...item, qty, qtyText: formatQuantity(qty), nutrientTexts: getInvalidTexts(item) };
}

/** Moves to the next multiple of the unit's step, unless that is out of range. */
export function stepQuantity(item: DraftItem, direction: 1 | -1): DraftItem {
  const qty = getNextMultiple(item.qty, getQuantityStep(item.unit), direction);
  return getRangeError(qty, QUANTITY_RULE) ? item : setQuantityText(item, formatQuantity(qty));
}

/** Expresses the same amount in another of the item's `unitOptions`. */
export function convertUnit(item: DraftItem, unit: string): DraftItem {
  const source = item.unitOptions.find((option) => option.unit === item.unit);
  const target = item.unitOptions.find((option) => option.unit === unit);
  if (!source || !target) return item;
  const ratio = source.baseAmount / target.baseAmount;
  return {
    ...item,
    unit,
    qty: item.qty * ratio,
    qtyText: formatQuantity(item.qty * ratio),
    gramsPerUnit: item.gramsPerUnit === null ? null : item.gramsPerUnit / ratio,
    basis: { ...item.basis, qty: item.basis.qty * ratio },
  };
}

export function getDraftItemErrors(item: DraftItem): DraftItemErrors {
  const errors: DraftItemErrors = {
    name: getNameError(item.name),
    qty:
      parseNumberField(item.qtyText, QUANTITY_RULE).error ?? getRangeError(item.qty, QUANTITY_RULE),
    unit: unitSchema.safeParse(item.unit).error?.issues[0]?.message,
  };
  const nutrients = getNutrients(item);
  for (const key of NUTRIENT_KEYS) {
    const text = item.nutrientTexts[key];
    errors[key] =
      text === undefined
        ? getRangeError(nutrients[key] ?? 0, NUTRIENT_RULES[key])
        : getNutrientTextError(key, text);
  }
  return errors;
}

export function isDraftItemValid(item: DraftItem): boolean {
  return Object.values(getDraftItemErrors(item)).every((error) => error === undefined);
}

/** Throws unless `isDraftItemValid(item)`. */
export function toFoodItem(item: DraftItem): FoodItem {
  return foodItemSchema.parse({ ...item, ...getNutrients(item) });
}
