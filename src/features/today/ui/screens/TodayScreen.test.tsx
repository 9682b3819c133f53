import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFoodItem } from '@/features/meals/domain/foodItem';
import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { NO_TARGETS } from '@/features/preferences/domain/targets';
import { saveTargets } from '@/features/preferences/infrastructure/targetQueries';
import { addWater, readDailyWater } from '@/features/water/infrastructure/waterQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

test('shows an intake above the target as "over by"', async () => {
  await renderApp({
    async seedJournal(database) {
      await saveTargets(database, '2027-01-01', { ...NO_TARGETS, kcalTarget: 2000 });
      await saveMeal(database, createTestMeal({ kcal: 2150 }));
    },
  });

  expect(screen.getByLabelText('over by 150 kcal')).toBeOnTheScreen();
});

test('shows only the intake when there is no target', async () => {
  await renderApp({ seedJournal: (database) => saveMeal(database, createTestMeal()) });

  expect(screen.getByLabelText('300 kcal eaten')).toBeOnTheScreen();
});

test('rounds a total only after summing', async () => {
  const items = Array(10).fill(createFoodItem({ name: 'Pea', kcal: 2, proteinG: 0.44 }));

  await renderApp({ seedJournal: (database) => saveMeal(database, createTestMeal({}, { items })) });

  expect(screen.getByLabelText('Protein: 4.4 g')).toBeOnTheScreen();
});

test('an earlier day keeps the target that it had', async () => {
  await renderApp({
    async seedJournal(database) {
      await saveTargets(database, '2027-01-01', { ...NO_TARGETS, kcalTarget: 2000 });
      await saveTargets(database, '2027-01-07', { ...NO_TARGETS, kcalTarget: 1800 });
      await saveMeal(database, createTestMeal({ kcal: 1900 }, { date: '2027-01-04' }));
    },
  });

  await pressControl('radio', 'Monday 4 January');

  expect(await screen.findByLabelText('100 kcal left')).toBeOnTheScreen();
});

test('a meal added while viewing yesterday belongs to yesterday', async () => {
  await renderApp();
  await pressControl('radio', 'Saturday 9 January');

  await pressButton('Add food');
  await pressControl('tab', 'Manual');
  await fillFields({ Calories: '300' });
  await pressButton('Review');
  await pressButton('Save lunch');

  expect(await screen.findByLabelText('300 kcal eaten')).toBeOnTheScreen();
  await pressControl('radio', 'Sunday 10 January');
  expect(await screen.findByLabelText('0 kcal eaten')).toBeOnTheScreen();
});

test('water added after resuming on the next day belongs to that day', async () => {
  jest.mocked(AppState.addEventListener).mockClear();
  const { journal } = await renderApp({ now: '2027-01-08T23:00' });

  jest.setSystemTime(new Date('2027-01-09T08:00'));
  await act(async () => {
    for (const [, listener] of [...jest.mocked(AppState.addEventListener).mock.calls])
      listener('active');
  });
  await pressButton('Add 250 ml of water');

  const water = await journal.runQuery((database) =>
    readDailyWater(database, '2027-01-01', '2027-01-31'),
  );
  expect(water).toEqual([{ date: '2027-01-09', ml: 250 }]);
});

test('removing water removes the latest entry', async () => {
  await renderApp({
    async seedJournal(database) {
      await addWater(database, { date: '2027-01-10', ml: 500 });
      await addWater(database, { date: '2027-01-10', ml: 330 });
    },
  });

  await pressButton('Remove the last glass of water');

  expect(await screen.findByText('500 ml water')).toBeOnTheScreen();
});

test('removing water is disabled at zero', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Remove the last glass of water' })).toBeDisabled();
});

test('"Same as yesterday" repeats every meal of the slot', async () => {
  await renderApp({
    async seedJournal(database) {
      await saveMeal(database, createTestMeal({}, { date: '2027-01-09' }));
      await saveMeal(
        database,
        createTestMeal({ name: 'Apple', kcal: 95 }, { date: '2027-01-09', time: '13:00' }),
      );
    },
  });

  await pressButton('Same as yesterday: Soup, Apple');
  await pressButton('Save lunch');

  expect(await screen.findByLabelText('395 kcal eaten')).toBeOnTheScreen();
  expect(screen.queryByText(/^Same as yesterday/)).toBeNull();
});
