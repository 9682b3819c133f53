import { toLocalDate, toLocalTime, type LocalDate } from '@/shared/utils/dates';

import { createBlankDraftItem, createDraftItem, toFoodItem, type DraftItem } from './draftItem';
import { getSlotForTime, USUAL_SLOT_TIMES, type Meal, type MealSlot } from './meal';

export interface MealDraft extends Omit<Meal, 'items'> {
  /** True in the Meal Editor, where `id` is that of a stored meal. */
  isExisting: boolean;
  items: DraftItem[];
  /** The Manual tab's form, which is not one of `items` yet. */
  manualItem: DraftItem;
  /** Parts of a description that matched no food. */
  unmatchedTexts: string[];
}

export interface MealTarget {
  date: LocalDate;
  /** Defaults to the slot for the time of day. */
  slot?: MealSlot;
}

export function createMealDraft(id: string, { date, slot }: MealTarget, now: Date): MealDraft {
  const currentTime = toLocalTime(now);
  const currentSlot = getSlotForTime(currentTime);
  const draftSlot = slot ?? currentSlot;
  const isEatenNow =
    date === toLocalDate(now) && (draftSlot === currentSlot || draftSlot === 'snack');
  return {
    id,
    date,
    time: isEatenNow ? currentTime : USUAL_SLOT_TIMES[draftSlot],
    slot: draftSlot,
    source: 'manual',
    photoUri: null,
    isExisting: false,
    items: [],
    manualItem: createBlankDraftItem('manual'),
    unmatchedTexts: [],
  };
}

export function createDraftFromMeal(meal: Meal): MealDraft {
  return {
    ...meal,
    isExisting: true,
    items: meal.items.map((item, index) => createDraftItem(String(index), item)),
    manualItem: createBlankDraftItem('manual'),
    unmatchedTexts: [],
  };
}

/** Throws unless every item is valid. */
export function toMeal({ id, date, time, slot, source, photoUri, items }: MealDraft): Meal {
  return { id, date, time, slot, source, photoUri, items: items.map(toFoodItem) };
}
