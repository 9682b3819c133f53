import { fireEvent, screen } from '@testing-library/react-native';
import { PermissionStatus } from 'expo';

import { createFoodItem } from '@/features/meals/domain/foodItem';
import { saveMeal } from '@/features/meals/infrastructure/mealQueries';
import { saveUserProducts } from '@/features/meals/infrastructure/userProductQueries';
import { upsertSavedMeal } from '@/features/saved-meals/infrastructure/savedMealQueries';
import { createTestMeal } from '@dev/testing/createTestMeal';
import { createTestApi } from '@dev/testing/createTestServices';
import { setCameraPermission } from '@dev/testing/fakeCamera';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/fakeCamera'));

beforeEach(() => setCameraPermission(PermissionStatus.GRANTED));

async function enterCalories(): Promise<void> {
  await pressControl('tab', 'Manual');
  await fillFields({ Calories: '300' });
  await pressButton('Review');
}

describe('after going back from Review', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add lunch');
    await enterCalories();
    await pressButton('Back');
  });

  test.each(['Manual', 'Saved'])('the %s tab opens Review again', async (tab) => {
    await pressControl('tab', tab);

    await pressButton('Review');

    expect(screen.getByRole('button', { name: 'Save lunch' })).toBeOnTheScreen();
  });

  test('a partly entered food shows its error instead of being dropped', async () => {
    await fillFields({ Name: 'Butter' });

    await pressButton('Review');

    expect(screen.getByText('Enter calories')).toBeOnTheScreen();
  });
});

test('no view on a camera tab has a negative z-index, which would hide it on a phone', async () => {
  await renderApp();
  await pressButton('Add lunch');

  await pressControl('tab', 'Barcode');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(screen.UNSAFE_root.findAll(({ props }) => props.style?.zIndex < 0)).toHaveLength(0);
});

describe.each<[string, () => Promise<Response>]>([
  ['refuses connections', () => Promise.reject(new TypeError('Network request failed'))],
  ['never answers', () => new Promise(() => undefined)],
])('while the phone is online and the server %s', (_name, handleRequest) => {
  beforeEach(async () => {
    const items = [createFoodItem({ name: 'Rye bread', kcal: 300, barcode: '04006381333931' })];
    await renderApp({
      services: { api: createTestApi(handleRequest) },
      async seedJournal(database) {
        await saveMeal(database, createTestMeal({}, { date: '2027-01-03' }));
        await saveUserProducts(database, items);
        const savedMeal = { id: 'toast', name: 'Toast', photoUri: null, servingCount: 1, items };
        await upsertSavedMeal(database, savedMeal);
      },
    });
    await pressButton('Add lunch');
  });

  async function searchLoggedFood(): Promise<void> {
    await fillFields({ 'Search foods': 'soup' });
    await advanceTime(200);
    await pressButton(/^Soup/);
  }

  async function scanUserProduct(): Promise<void> {
    await pressControl('tab', 'Barcode');
    const result = { type: 'ean13', data: '4006381333931' };
    fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', result);
    await advanceTime();
  }

  async function selectSavedMeal(): Promise<void> {
    await pressControl('tab', 'Saved');
    await pressButton(/^Toast/);
  }

  test.each([
    ['a food logged before', searchLoggedFood],
    ['the user’s own barcode', scanUserProduct],
    ['a saved meal', selectSavedMeal],
    ['a manual entry', enterCalories],
  ])('%s reaches Today', async (_method, addFood) => {
    await addFood();

    await pressButton('Save lunch');

    expect(await screen.findByLabelText('300 kcal eaten')).toBeOnTheScreen();
  });
});
