import { createFoodItem, type FoodItem } from '@/features/meals/domain/foodItem';
import type { Meal } from '@/features/meals/domain/meal';

/** A lunch of one food on 10 January 2027, the default date of `renderApp`. */
export function createTestMeal(item: Partial<FoodItem> = {}, fields: Partial<Meal> = {}): Meal {
  return {
    id: crypto.randomUUID(),
    date: '2027-01-10',
    time: '12:00',
    slot: 'lunch',
    source: 'manual',
    photoUri: null,
    items: [createFoodItem({ name: 'Soup', kcal: 300, ...item })],
    ...fields,
  };
}
