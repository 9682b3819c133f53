import { toLocalDate, toLocalTime, type LocalDate } from '@/shared/utils/dates';

import { toFoodItem } from './draftItem';
import { createItemDraft, type ItemDraft } from './itemDraft';
import { getSlotForTime, USUAL_SLOT_TIMES, type Meal, type MealSlot } from './meal';
import type { ServingGroup } from './servingGroup';

export interface MealDraft extends Omit<Meal, 'items'>, ItemDraft {
  /** True in the Meal Editor, where `id` is that of a stored meal. */
  isExisting: boolean;
  /** Parts of a description that matched no food. */
  unmatchedTexts: string[];
  servingGroups: ServingGroup[];
  /** Set while "Save as meal" is ticked. */
  newSavedMeal: { id: string; name: string } | null;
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
  const time = isEatenNow ? currentTime : USUAL_SLOT_TIMES[draftSlot];
  const meal: Meal = {
    id,
    date,
    time,
    slot: draftSlot,
    source: 'manual',
    photoUri: null,
    items: [],
  };
  return { ...createDraftFromMeal(meal), isExisting: false };
}

export function createDraftFromMeal(meal: Meal): MealDraft {
  return {
    ...meal,
    ...createItemDraft(meal),
    isExisting: true,
    unmatchedTexts: [],
    servingGroups: [],
    newSavedMeal: null,
  };
}

/** A new draft with the foods of `meals`. Their photos show other days' plates and are omitted. */
export function createRepeatedDraft(
  id: string,
  target: MealTarget,
  meals: Meal[],
  now: Date,
): MealDraft {
  const draft = createMealDraft(id, target, now);
  return {
    ...draft,
    ...createItemDraft({ id, photoUri: null, items: meals.flatMap((meal) => meal.items) }),
    source: meals[0]?.source ?? draft.source,
  };
}

/** Throws unless every item is valid. */
export function toMeal({ id, date, time, slot, source, photoUri, items }: MealDraft): Meal {
  return { id, date, time, slot, source, photoUri, items: items.map(toFoodItem) };
}
