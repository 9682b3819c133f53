import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { useSavedMealDraftStore } from '@/features/meals/application/savedMealDraftStore';
import { createFoodItem } from '@/features/meals/domain/foodItem';
import { readMealsOnDate } from '@/features/meals/infrastructure/mealQueries';
import type { Services } from '@/shared/services/services';
import { createTestFood } from '@dev/testing/createTestFood';
import { createTestApi } from '@dev/testing/createTestServices';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

import type { SavedMeal } from '../../domain/savedMeal';
import { readSavedMeals, upsertSavedMeal } from '../../infrastructure/savedMealQueries';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    canceled: false,
    assets: [{ uri: 'file:///picked.jpg' }],
  }),
}));
jest.mock('@/shared/utils/resizePhoto', () => ({ resizePhoto: async (uri: string) => uri }));

const STEW: SavedMeal = {
  id: 'stew',
  name: 'Stew',
  photoUri: null,
  servingCount: 3,
  items: [
    createFoodItem({ name: 'Lentils', qty: 500, unit: 'g', kcal: 900 }),
    createFoodItem({ name: 'Carrot', qty: 2, kcal: 60 }),
  ],
};

beforeEach(() => useSavedMealDraftStore.setState(useSavedMealDraftStore.getInitialState()));

async function openSavedTab(slot = 'lunch'): Promise<void> {
  await pressButton(`Add ${slot}`);
  await pressControl('tab', 'Saved');
}

async function renderSavedTab() {
  const { journal, services } = await renderApp({
    services: { api: createTestApi(() => Response.json([createTestFood()])) },
    seedJournal: (database) => upsertSavedMeal(database, STEW),
  });
  await openSavedTab();
  return {
    services,
    readSaved: () => journal.runQuery(readSavedMeals),
    readLogged: () => journal.runQuery((database) => readMealsOnDate(database, '2027-01-10')),
  };
}

/** Mounts the app again with only what was persisted. */
async function restartApp(services: Services): Promise<void> {
  screen.unmount();
  const persistedDraft = await AsyncStorage.getItem('savedMealDraft');
  useSavedMealDraftStore.setState(useSavedMealDraftStore.getInitialState());
  await AsyncStorage.setItem('savedMealDraft', persistedDraft ?? '');
  render(<App services={services} />);
  for (let pass = 0; pass < 4; pass++) await advanceTime();
}

async function editStew(): Promise<void> {
  await pressButton('Options for Stew');
  await pressButton('Edit');
}

test('logs any number of servings of a recipe through Review', async () => {
  const { readLogged } = await renderSavedTab();
  await pressButton('Stew, 320 kcal a serving');

  await fillFields({ Servings: '' });
  await fillFields({ Servings: '1.5' });
  await pressButton('Save lunch');

  expect(await readLogged()).toMatchObject([
    {
      source: 'saved',
      items: [
        { qty: expect.closeTo(250), kcal: expect.closeTo(450) },
        { qty: expect.closeTo(1), kcal: expect.closeTo(30) },
      ],
    },
  ]);
});

test('invalid servings show an error and are not saved', async () => {
  const { readLogged } = await renderSavedTab();
  await pressButton(/^Stew/);

  await fillFields({ Servings: '0' });
  await pressButton('Save lunch');

  expect(screen.getByText('Servings must be more than 0')).toBeOnTheScreen();
  expect(await readLogged()).toEqual([]);
});

test('creates a saved meal from a searched and a manual food', async () => {
  const { readSaved } = await renderSavedTab();
  await pressButton('New saved meal');
  await fillFields({ 'Meal name': 'Curry', Servings: '2' });
  await pressButton('Add a food');
  await fillFields({ 'Search foods': 'rice' });
  await pressButton('Add Rice');
  await pressControl('tab', 'Manual');
  await fillFields({ Name: 'Sauce', Calories: '400' });
  await pressButton('Done');

  await pressButton('Save meal');

  expect((await readSaved())[0]).toMatchObject({
    name: 'Curry',
    servingCount: 2,
    items: [{ name: 'Rice' }, { name: 'Sauce' }],
  });
  expect(
    await screen.findByRole('button', { name: 'Curry, 330 kcal a serving' }),
  ).toBeOnTheScreen();
});

test('a saved meal needs a name', async () => {
  await renderSavedTab();
  await editStew();
  await fillFields({ 'Meal name': ' ' });

  await pressButton('Save meal');

  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

test('editing a saved meal keeps the foods collected for the current meal', async () => {
  await renderSavedTab();
  await pressControl('tab', 'Search');
  await fillFields({ 'Search foods': 'rice' });
  await pressButton('Add Rice');
  await pressControl('tab', 'Saved');

  await editStew();
  await fillFields({ Servings: '4' });
  await pressButton('Save meal');

  await pressControl('tab', 'Search');
  expect(screen.getByText('1 food')).toBeOnTheScreen();
});

test('deleting a saved meal does not change a logged day', async () => {
  const { readSaved, readLogged } = await renderSavedTab();
  await pressButton(/^Stew/);
  await pressButton('Save lunch');
  await openSavedTab('dinner');

  await pressButton('Options for Stew');
  await pressButton('Delete saved meal');
  await pressButton('Delete');

  expect(await readSaved()).toEqual([]);
  expect(await readLogged()).toMatchObject([{ items: [{ name: 'Lentils' }, { name: 'Carrot' }] }]);
});

test('replacing a photo deletes the previous file', async () => {
  const { services, readSaved } = await renderSavedTab();
  await editStew();
  await pressButton('Add a photo');
  await pressButton('Save meal');
  const [firstName] = await services.photos.listPhotos();

  await editStew();
  await pressButton('Replace photo');
  await pressButton('Save meal');

  const [savedMeal] = await readSaved();
  expect(savedMeal?.photoUri).not.toBe(firstName);
  expect(await services.photos.listPhotos()).toEqual([savedMeal?.photoUri]);
});

test('the photo of an unsaved draft survives the cleanup at the next start', async () => {
  const { services } = await renderSavedTab();
  await pressButton('New saved meal');
  await pressButton('Add a photo');

  await restartApp(services);

  expect(screen.getByRole('button', { name: 'Replace photo' })).toBeOnTheScreen();
  expect(await services.photos.listPhotos()).toHaveLength(1);
});

test('discarding a draft deletes its photo', async () => {
  const { services } = await renderSavedTab();
  await pressButton('New saved meal');
  await pressButton('Add a photo');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await services.photos.listPhotos()).toEqual([]);
});
