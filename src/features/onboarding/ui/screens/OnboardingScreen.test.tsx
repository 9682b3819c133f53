import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readSettings } from '@/features/preferences/infrastructure/settingsQueries';
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  renderApp,
} from '@dev/testing/renderApp';

async function openTargetsStep() {
  const app = await renderApp({ isOnboarded: false });
  await pressButton('I am 13 or over');
  return app;
}

async function finishOnboarding() {
  await pressButton('Continue');
  await pressControl('radio', 'Pounds (lb)');
  await pressButton('Continue');
  await pressButton('I understand');
}

test('declining the age check writes no row, flag or token', async () => {
  const { connection, services } = await renderApp({ isOnboarded: false });

  await pressButton('I am under 13');

  expect(screen.getByText('Platenote is for ages 13 and over')).toBeOnTheScreen();
  expect(await connection.executeStatement('SELECT total_changes()', [])).toEqual([[0]]);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await services.tokenStorage.readToken()).toBeNull();
});

test('stores the chosen weight unit', async () => {
  const { journal } = await openTargetsStep();

  await finishOnboarding();

  expect(await journal.runQuery(readSettings)).toMatchObject({
    ageConfirmed: true,
    weightUnit: 'lb',
  });
});

test('shows a note for a calorie target under 1,200', async () => {
  await openTargetsStep();

  await fillFields({ Calories: '1100' });
  await advanceTime(1000);

  expect(screen.getByText(/less than most people need/)).toBeOnTheScreen();
});

test('saves a calorie target under 1,200', async () => {
  await openTargetsStep();
  await fillFields({ Calories: '1.100' });

  await finishOnboarding();

  expect(await screen.findByLabelText('1,100 kcal left')).toBeOnTheScreen();
});

test('names the field of an invalid target', async () => {
  await openTargetsStep();
  await fillFields({ Protein: '12.5' });

  await pressButton('Continue');

  expect(screen.getByText('Protein must be a whole number')).toBeOnTheScreen();
});
