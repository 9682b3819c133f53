import { screen } from '@testing-library/react-native';

import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import { shiftDate } from '@/shared/utils/dates';
import { pickDateTime } from '@dev/testing/deviceEvents';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';

import * as weightQueries from '../../infrastructure/weightQueries';

/** `weights` maps dates to kilograms. */
function renderWithWeights(weights: Record<string, number>) {
  return renderApp({
    async seedJournal(database) {
      for (const [date, kg] of Object.entries(weights))
        await weightQueries.saveWeight(database, { id: date, date, kg });
    },
  });
}

async function openWeight(weights: Record<string, number>) {
  await renderWithWeights(weights);
  await pressButton(/^Weight: /);
}

async function selectUnit(label: string) {
  await pressControl('tab', 'Settings');
  await pressButton(/^Units and appearance/);
  await pressControl('radio', label);
  await pressButton('Back');
  await pressControl('tab', 'Today');
}

test('233 lb stays 233.0 lb after an unchanged save in kilograms', async () => {
  await renderApp({ seedJournal: (database) => updateSettings(database, { weightUnit: 'lb' }) });
  await pressButton('Weight: Add an entry');
  await fillFields({ Weight: '233' });
  await pressButton('Save');
  expect(await screen.findByLabelText('Weight: 233.0 lb, Today')).toBeOnTheScreen();

  await selectUnit('Kilograms (kg)');
  await pressButton('Weight: 105.7 kg, Today');
  await pressButton('105.7 kg');
  await pressButton('Save');
  await pressButton('Back');
  await selectUnit('Pounds (lb)');

  expect(await screen.findByLabelText('Weight: 233.0 lb, Today')).toBeOnTheScreen();
});

test.each([
  ['19.9', 'Weight must be at least 20 kg'],
  ['401', 'Weight can be at most 400 kg'],
])('refuses %s kg', async (text, expectedError) => {
  await renderApp();
  await pressButton('Weight: Add an entry');
  await fillFields({ Weight: text });

  await pressButton('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('dismissing the sheet asks before discarding a typed weight', async () => {
  await renderApp();
  await pressButton('Weight: Add an entry');
  await fillFields({ Weight: '66' });

  await pressButton('Dismiss');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the tile on an earlier day shows the latest weight up to that day', async () => {
  await renderWithWeights({ '2027-01-05': 67, '2027-01-10': 66.5 });

  await pressControl('radio', 'Thursday 7 January');

  expect(await screen.findByLabelText('Weight: 67.0 kg, 5 Jan')).toBeOnTheScreen();
});

test('the tile does not claim an empty history after a failed read', async () => {
  jest.spyOn(weightQueries, 'readLatestWeight').mockRejectedValueOnce(new Error('disk I/O error'));

  await renderWithWeights({ '2027-01-10': 66.5 });

  expect(screen.getByLabelText('Weight: History')).toBeOnTheScreen();
});

test('edits the value and the date of an entry', async () => {
  await openWeight({ '2027-01-10': 66.5 });
  await pressButton('66.5 kg');

  await fillFields({ Weight: '66,8' });
  await pickDateTime('Date: Today', '2027-01-06T12:00');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Wednesday 6' })).toHaveTextContent(/66.8 kg/);
});

test('undo restores a deleted entry', async () => {
  await openWeight({ '2027-01-10': 66.5 });
  await pressButton('66.5 kg');
  await pressButton('Delete entry');
  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: '66.5 kg' })).toBeOnTheScreen();
});

test('undo keeps the order of the entries of one date', async () => {
  await openWeight({ '2027-01-10': 66.5 });
  await pressButton('Add weight');
  await fillFields({ Weight: '67' });
  await pressButton('Save');
  await pressButton('66.5 kg');
  await pressButton('Delete entry');

  await pressButton('Undo');
  await pressButton('Back');

  expect(await screen.findByLabelText('Weight: 67.0 kg, Today')).toBeOnTheScreen();
});

test('a longer range charts entries that the month omits', async () => {
  await openWeight({ '2026-03-01': 70, '2026-06-01': 68 });
  expect(await screen.findByText(/^No entries in this range/)).toBeOnTheScreen();

  await pressControl('radio', 'Year');

  expect(await screen.findByText(/Trend 68.0 kg\s−2.0 kg since 1 Mar 2026/)).toBeOnTheScreen();
});

test('charts 2,000 entries', async () => {
  const dates = Array.from({ length: 2000 }, (_, index) => shiftDate('2027-01-10', -index));
  await openWeight(Object.fromEntries(dates.map((date) => [date, 70])));

  await pressControl('radio', 'All');

  expect(
    await screen.findByLabelText(
      'Weight chart from 21 July 2021 to 10 January: 92 points between 70.0 kg and 70.0 kg',
    ),
  ).toBeOnTheScreen();
});
