import {
  createFoodItem,
  MAX_NAME_LENGTH,
  MAX_UNIT_LENGTH,
  QUANTITY_RULE,
  type FoodItem,
} from '@/features/meals/domain/foodItem';
import {
  MEAL_SLOTS,
  USUAL_SLOT_TIMES,
  type Meal,
  type MealSlot,
} from '@/features/meals/domain/meal';
import {
  getMacroEnergy,
  NUTRIENT_RULES,
  type NutrientKey,
} from '@/features/meals/domain/nutrients';
import { getRangeError } from '@/shared/utils/numberField';
import { truncateAtWord } from '@/shared/utils/truncateAtWord';

import { parseCsvTime } from './csvDates';
import { parseCsvNumber } from './csvNumbers';
import { unescapeFormula } from './formulaEscape';
import { SkippedRowError } from './importErrors';
import { createOccurrenceIdGenerator, deriveId, parseExportedId } from './recordIds';
import { isTrueCell, type RowContext } from './rowContext';

export interface ImportedMeal extends Meal {
  items: (FoodItem & { id: string })[];
}

export interface MealRow extends Pick<Meal, 'date' | 'time' | 'slot'> {
  exportedId: string | null;
  /** The source's own name for the meal. */
  mealName: string;
  item: FoodItem;
}

/** `150.00 g`, or `2.00 x 0.50 cup`. */
const AMOUNT = /^([\d.,]+)(?:\s+x\s+([\d.,/]+)(?=\s))?\s*(?:x\s)?(.*)$/is;
const QUANTITY_OR_ZERO_RULE = { ...QUANTITY_RULE, isMinExclusive: false };

const cleanText = (text = '', maxLength: number) =>
  truncateAtWord(
    unescapeFormula(text)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
    maxLength,
  );

function parseSlot(mealName: string): MealSlot {
  return MEAL_SLOTS.find((slot) => slot === mealName.toLowerCase()) ?? 'snack';
}

/** Returns null when the row has no amount, or an amount of 0. */
function parseAmount({
  cells,
  decimalSeparator,
}: RowContext): Pick<FoodItem, 'qty' | 'unit'> | null {
  const [, countText = cells.quantity, sizeText, unitText = cells.unit] =
    AMOUNT.exec(cells.amount ?? '') ?? [];
  const count = parseCsvNumber(countText, QUANTITY_OR_ZERO_RULE, decimalSeparator) ?? 0;
  const qty = count * (parseCsvNumber(sizeText, QUANTITY_OR_ZERO_RULE, decimalSeparator) ?? 1);
  const error = getRangeError(qty, QUANTITY_OR_ZERO_RULE);
  if (error) throw new SkippedRowError(error);
  return qty === 0 ? null : { qty, unit: cleanText(unitText, MAX_UNIT_LENGTH) || 'serving' };
}

export function parseMealRow(context: RowContext): MealRow {
  const { cells, date, source, decimalSeparator } = context;
  const mealName = cleanText(cells.meal, MAX_NAME_LENGTH);
  if (source === 'Lose It' && /^exercise/i.test(mealName))
    throw new SkippedRowError('Exercise, not food');

  const parseNutrient = (key: NutrientKey) => {
    // Lose It's calories are whole numbers, so `1,200` is grouped whatever the other columns use.
    const isWholeNumber = source === 'Lose It' && key === 'kcal';
    return parseCsvNumber(cells[key], NUTRIENT_RULES[key], isWholeNumber ? '' : decimalSeparator);
  };
  const macros = {
    proteinG: parseNutrient('proteinG'),
    carbsG: parseNutrient('carbsG'),
    fatG: parseNutrient('fatG'),
  };
  const amount = parseAmount(context);
  const kcal =
    parseNutrient('kcal') ?? (amount && Math.min(getMacroEnergy(macros), NUTRIENT_RULES.kcal.max));
  if (kcal === null) throw new SkippedRowError('No calories and no amount');

  const slot = parseSlot(mealName);
  const time = cells.time ? parseCsvTime(cells.time) : USUAL_SLOT_TIMES[slot];
  if (!time) throw new SkippedRowError('The time isn’t readable');

  const item = createFoodItem({
    ...amount,
    ...macros,
    name:
      cleanText(cells.name, MAX_NAME_LENGTH) ||
      truncateAtWord(`${mealName || 'Meal'} from ${source}`, MAX_NAME_LENGTH),
    brand: cleanText(cells.brand, MAX_NAME_LENGTH) || null,
    kcal,
    fiberG: parseNutrient('fiberG'),
    sugarG: parseNutrient('sugarG'),
    isEstimate: isTrueCell(cells.estimate),
  });
  return { exportedId: parseExportedId(cells.id), date, time, slot, mealName, item };
}

/** Rows with the same exported id, or else the same date, meal name and time, form one meal. */
export function groupMealRows(rows: MealRow[], source: string): ImportedMeal[] {
  const generateItemId = createOccurrenceIdGenerator();
  const meals = new Map<string, ImportedMeal>();
  for (const { exportedId, date, time, slot, mealName, item } of rows) {
    const key = exportedId ?? `${date} ${time} ${mealName.toLowerCase()}`;
    let meal = meals.get(key);
    if (!meal) {
      meal = {
        id: exportedId ?? deriveId([source, key]),
        date,
        time,
        slot,
        source: 'manual',
        photoUri: null,
        items: [],
      };
      meals.set(key, meal);
    }
    meal.items.push({ ...item, id: generateItemId([meal.id, item.name, item.qty, item.kcal]) });
  }
  return [...meals.values()];
}
