import type { LocalDate, LocalTime } from '@/shared/utils/dates';

import type { FoodItem } from './foodItem';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

export const MEAL_SOURCES = [
  'search',
  'barcode',
  'label_ai',
  'photo_ai',
  'describe_ai',
  'manual',
  'saved',
] as const;
export type MealSource = (typeof MEAL_SOURCES)[number];

export interface Meal {
  id: string;
  date: LocalDate;
  time: LocalTime;
  slot: MealSlot;
  source: MealSource;
  /** A file name in photo storage. */
  photoUri: string | null;
  items: FoodItem[];
}

export const SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export const USUAL_SLOT_TIMES: Record<MealSlot, LocalTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '19:00',
  snack: '16:00',
};

export function getSlotForTime(time: LocalTime): MealSlot {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  if (time >= '17:00' && time < '22:00') return 'dinner';
  return 'snack';
}

/** `Oatmeal, Banana`. In a list, each name is cut at its first comma so that the foods stay distinct. */
export function formatFoodNames(items: { name: string }[]): string {
  return items.map(({ name }) => (items.length > 1 ? name.split(', ')[0] : name)).join(', ');
}
