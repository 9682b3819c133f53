import { screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

async function renderJournal(): Promise<void> {
  await renderApp({
    seedJournal: (database) => saveMeal(database, createTestMeal({}, { date: '2027-01-08' })),
  });
  await pressControl('tab', 'Journal');
}

test('the list shows a change made in an opened day', async () => {
  await renderJournal();
  await pressButton('8 January, 300 kcal');

  await pressButton('Add 250 ml of water');
  await pressButton('Back');

  expect(await screen.findByText('1 meal · 250 ml water')).toBeVisible();
});

test('a month without records says so', async () => {
  await renderJournal();

  await pressButton('Previous month');

  expect(await screen.findByText('Nothing logged in December 2026')).toBeVisible();
});

test('a search result opens its day', async () => {
  await renderJournal();
  await pressButton('Search the journal');
  await fillFields({ 'Search meals and reflections': 'soup' });

  await pressButton(/Lunch · 300 kcal/);

  expect(await screen.findByRole('heading', { name: 'Friday' })).toBeVisible();
});

test('Retry loads a month that failed to load', async () => {
  const { connection } = await renderApp();
  jest.spyOn(connection, 'executeStatement').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressControl('tab', 'Journal');

  await pressButton('Retry');

  expect(await screen.findByText('Nothing logged in January 2027')).toBeVisible();
});
