import { fastSchema } from '@/features/fasting/domain/fast';
import { foodItemSchema } from '@/features/meals/domain/foodItem';
import { weightEntrySchema } from '@/features/weight/domain/weight';

import { createSampleRows } from './createSampleRows';

const OPTIONS = { dayCount: 61, now: new Date('2027-01-10T09:30') };

test('equal options give equal rows', () => {
  expect(createSampleRows(OPTIONS)).toEqual(createSampleRows(OPTIONS));
});

test('the last day has only the meals that precede now', () => {
  const meals = createSampleRows(OPTIONS).mealEntries.filter((meal) => meal.date >= '2027-01-10');

  expect(meals.map((meal) => meal.slot)).toEqual(['breakfast']);
});

test.each([
  ['foodItems', foodItemSchema],
  ['fasts', fastSchema],
  ['weightEntries', weightEntrySchema],
] as const)('%s satisfy the schema of their feature', (tableName, schema) => {
  const result = schema.array().min(1).safeParse(createSampleRows(OPTIONS)[tableName]);

  expect(result.error).toBeUndefined();
});
