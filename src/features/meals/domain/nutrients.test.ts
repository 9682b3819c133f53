import { createFoodItem } from './foodItem';
import { findMismatchedMacroEnergy } from './nutrients';

test.each([
  ['a difference of exactly 20%', { kcal: 100, proteinG: 20 }, null],
  ['a difference above 20%', { kcal: 100, proteinG: 19 }, 76],
  ['blank macros', { kcal: 100 }, null],
  ['macros of 0', { kcal: 100, proteinG: 0, carbsG: 0, fatG: 0 }, 0],
])('the energy check handles %s', (_name, nutrients, expected) => {
  expect(findMismatchedMacroEnergy(createFoodItem({ name: 'Food', ...nutrients }))).toBe(expected);
});
