import { screen } from '@testing-library/react-native';

import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import type { Services } from '@/shared/services/services';
import { createTestFood } from '@dev/testing/createTestFood';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestApi, OFFLINE_NETWORK } from '@dev/testing/createTestServices';
import { advanceTime, fillFields, pressButton, renderApp } from '@dev/testing/renderApp';

import { cacheFoods } from '../../infrastructure/foodCache';

type SearchHandler = (text: string) => Response | Promise<Response>;

/** Opens Search on a journal in which Soup was logged last week. */
async function openSearch(
  handleSearch: SearchHandler = () => Response.json([createTestFood()]),
  services: Partial<Services> = {},
) {
  const requestedTexts: string[] = [];
  const api = createTestApi((request) => {
    const text = new URL(request.url).searchParams.get('q') ?? '';
    requestedTexts.push(text);
    return handleSearch(text);
  });
  await renderApp({
    services: { api, ...services },
    seedJournal: (database) => saveMeal(database, createTestMeal({}, { date: '2027-01-03' })),
  });
  await pressButton('Add lunch');
  return { requestedTexts };
}

async function searchFor(text: string): Promise<void> {
  await fillFields({ 'Search foods': text });
  await advanceTime(200);
  await advanceTime();
}

test('sends one request for quick successive keystrokes', async () => {
  const { requestedTexts } = await openSearch();

  await fillFields({ 'Search foods': 'ri' });
  await fillFields({ 'Search foods': 'ric' });
  await searchFor('rice');

  expect(requestedTexts).toEqual(['rice']);
});

test('sends no request for one character', async () => {
  const { requestedTexts } = await openSearch();

  await searchFor('r');

  expect(requestedTexts).toEqual([]);
});

test('ignores a response that arrives after a newer one', async () => {
  await openSearch(async (text) => {
    if (text === 'ham') await new Promise((resolve) => setTimeout(resolve, 2000));
    return Response.json([createTestFood({ name: `Result for ${text}` })]);
  });
  await searchFor('ham');
  await searchFor('hamburger');

  await advanceTime(3000);

  expect(screen.getByText('Result for hamburger')).toBeOnTheScreen();
  expect(screen.queryByText('Result for ham')).toBeNull();
});

test('offline, offers recent foods and manual entry', async () => {
  await openSearch(undefined, { network: OFFLINE_NETWORK });

  await searchFor('rice');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add Soup' })).toBeOnTheScreen();
  await pressButton('Enter manually');
  expect(screen.getByRole('tab', { name: 'Manual' })).toBeSelected();
});

test('offline, matches the foods of earlier searches', async () => {
  await cacheFoods('search', 'rice', [createTestFood()]);
  await openSearch(undefined, { network: OFFLINE_NETWORK });

  await searchFor('ric');

  expect(await screen.findByRole('button', { name: 'Add Rice' })).toBeOnTheScreen();
});

test('retries after a server error', async () => {
  const responses = [new Response('', { status: 503 }), Response.json([createTestFood()])];
  await openSearch(() => responses.shift() ?? Response.error());
  await searchFor('rice');

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Add Rice' })).toBeOnTheScreen();
});

test('lists a logged food once when the catalog has it too', async () => {
  await openSearch(() => Response.json([createTestFood({ name: 'Soup' })]));

  await searchFor('soup');

  expect(screen.getByText('You logged before')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Add Soup' })).toHaveLength(1);
});

test('"+" adds the food and selects the query text', async () => {
  await openSearch();
  await searchFor('rice');

  await pressButton('Add Rice');

  expect(screen.getByText('1 food')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search foods')).toHaveProp('selection', { start: 0, end: 4 });
});

test('tapping the row of an added food does not add it again', async () => {
  await openSearch();
  await pressButton('Add Soup');

  await pressButton(/^Soup/);

  expect(screen.getAllByLabelText('Quantity')).toHaveLength(1);
});

test('Undo restores a food that was taken out, with its corrections', async () => {
  await openSearch();
  await pressButton(/^Soup/);
  await fillFields({ Calories: '450' });
  await pressButton('Add another food');
  await pressButton('Added Soup. Take it out');

  await pressButton('Undo');

  expect(screen.getByText('450 kcal')).toBeOnTheScreen();
});

test('removes a suggestion', async () => {
  await openSearch();
  await pressButton('Edit suggestions');

  await pressButton('Remove Soup from suggestions');

  expect(await screen.findByText('What did you have?')).toBeOnTheScreen();
});

test('Undo restores a removed suggestion', async () => {
  await openSearch();
  await pressButton('Edit suggestions');
  await pressButton('Remove Soup from suggestions');

  await pressButton('Undo');

  expect(await screen.findByText('Soup')).toBeOnTheScreen();
});

test('credits Open Food Facts in the results and in Review', async () => {
  await openSearch(() => Response.json([createTestFood({ source: 'open_food_facts' })]));

  await searchFor('rice');
  expect(screen.getByRole('link', { name: /Open Food Facts/ })).toBeOnTheScreen();

  await pressButton(/^Rice/);
  expect(screen.getByRole('link', { name: /Open Food Facts/ })).toBeOnTheScreen();
});
