import { createFoodItem } from '@/features/meals/domain/foodItem';
import type { Meal } from '@/features/meals/domain/meal';
import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestJournal } from '@dev/testing/sqlJsConnection';

import { readRecentFoods, searchLoggedFoods, setFoodHidden } from './loggedFoodQueries';

const TODAY = '2027-01-10';

async function createJournal(...meals: Meal[]) {
  const journal = await createTestJournal();
  const logMeal = (meal: Meal) => journal.runTransaction((database) => saveMeal(database, meal));
  for (const meal of meals) await logMeal(meal);
  return {
    logMeal,
    hideFood: (name: string) =>
      journal.runTransaction((database) =>
        setFoodHidden(database, { item: createFoodItem({ name, kcal: 0 }), isHidden: true }),
      ),
    readLunchFoods: () => journal.runQuery((database) => readRecentFoods(database, 'lunch', TODAY)),
    searchFoods: (text: string) =>
      journal.runQuery((database) => searchLoggedFoods(database, text)),
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T20:00`), advanceTimers: true });
});

test('ranks a frequent food of the slot above one logged once more recently', async () => {
  const { readLunchFoods } = await createJournal(
    createTestMeal({ name: 'Soup' }, { date: '2027-01-05' }),
    createTestMeal({ name: 'Soup' }, { date: '2027-01-06' }),
    createTestMeal({ name: 'Pizza' }, { date: '2027-01-09' }),
  );

  expect(await readLunchFoods()).toMatchObject([{ name: 'Soup' }, { name: 'Pizza' }]);
});

test('lists the foods of other slots after those of the slot', async () => {
  const { readLunchFoods } = await createJournal(
    createTestMeal({ name: 'Soup' }, { date: '2026-12-20' }),
    createTestMeal({ name: 'Porridge' }, { slot: 'breakfast' }),
  );

  expect(await readLunchFoods()).toMatchObject([{ name: 'Soup' }, { name: 'Porridge' }]);
});

test('suggests the amount and values last used', async () => {
  const { readLunchFoods } = await createJournal(
    createTestMeal({ qty: 1, kcal: 300 }, { date: '2027-01-08' }),
    createTestMeal({ qty: 2, kcal: 550 }, { date: '2027-01-09' }),
  );

  expect(await readLunchFoods()).toMatchObject([{ qty: 2, kcal: 550 }]);
});

test('saving an older meal does not replace the values last used', async () => {
  const { readLunchFoods } = await createJournal(
    createTestMeal({ kcal: 550 }, { date: '2027-01-09' }),
    createTestMeal({ kcal: 300 }, { date: '2027-01-02' }),
  );

  expect(await readLunchFoods()).toMatchObject([{ kcal: 550 }]);
});

test('does not suggest an unnamed entry', async () => {
  const { readLunchFoods } = await createJournal(createTestMeal({ name: 'Quick add' }));

  expect(await readLunchFoods()).toEqual([]);
});

test.each(['creme', 'BRÛL cr', 'bonne', 'creme, brulee'])(
  '"%s" matches by word prefix',
  async (text) => {
    const { searchFoods } = await createJournal(
      createTestMeal({ name: 'Crème brûlée', brand: 'Bonne' }),
    );

    expect(await searchFoods(text)).toMatchObject([{ name: 'Crème brûlée' }]);
  },
);

test.each(['oup', '%', '_', 'soup rice'])('"%s" does not match Soup', async (text) => {
  const { searchFoods } = await createJournal(createTestMeal());

  expect(await searchFoods(text)).toEqual([]);
});

test('a hidden food is neither suggested nor matched', async () => {
  const { hideFood, readLunchFoods, searchFoods } = await createJournal(createTestMeal());

  await hideFood('Soup');

  expect([await readLunchFoods(), await searchFoods('soup')]).toEqual([[], []]);
});

test('logging a hidden food suggests it again', async () => {
  const { hideFood, logMeal, readLunchFoods } = await createJournal(createTestMeal());
  await hideFood('Soup');

  await logMeal(createTestMeal());

  expect(await readLunchFoods()).toMatchObject([{ name: 'Soup' }]);
});
