/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';

import { getDateRange, getFastedMs } from '@/features/fasting/domain/fast';
import { saveFast } from '@/features/fasting/infrastructure/fastQueries';
import { readDailyWater } from '@/features/water/infrastructure/waterQueries';
import { createTestFast } from '@dev/testing/createTestFast';
import { mockAppState } from '@dev/testing/deviceEvents';
import { fillFields, pressButton, pressControl, renderApp } from '@dev/testing/renderApp';
import { setTimeZone } from '@dev/testing/setTimeZone';

test('records logged on 2 May in Berlin are still on 2 May in Los Angeles', async () => {
  const setAppState = mockAppState();
  setTimeZone('Europe/Berlin');
  // 01:30 on 2 May in Berlin, when it is 1 May both in UTC and in Los Angeles.
  await renderApp({ now: '2026-05-01T23:30Z' });
  await pressButton('Add snack');
  await pressControl('tab', 'Manual');
  await fillFields({ Calories: '300' });
  await pressButton('Review');
  await pressButton('Save snack');
  await pressButton('Weight: Add an entry');
  await fillFields({ Weight: '66.5' });
  await pressButton('Save');

  setTimeZone('America/Los_Angeles');
  // 20:00 on 2 May in Los Angeles, when it is 3 May both in UTC and in Berlin.
  jest.setSystemTime(new Date('2026-05-03T03:00Z'));
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'Saturday 2 May' })).toBeChecked();
  expect(screen.getByLabelText('300 kcal eaten')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight: 66.5 kg, Today')).toBeOnTheScreen();
});

test.each([
  ['00:30', '2027-02-09T16:30Z'],
  ['12:01', '2027-02-10T04:01Z'],
  ['23:59', '2027-02-10T15:59Z'],
])('at %s on 10 February in Singapore, today is 10 February', async (_localTime, now) => {
  setTimeZone('Asia/Singapore');
  const { journal } = await renderApp({ now });

  await pressButton('Add 250 ml of water');

  expect(screen.getByRole('radio', { name: 'Wednesday 10 February' })).toBeChecked();
  expect(
    await journal.runQuery((database) => readDailyWater(database, '2027-02-01', '2027-02-28')),
  ).toEqual([{ date: '2027-02-10', ml: 250 }]);
});

test('a fast from 20:00 to 12:00 across the spring clock change in New York lasts 15 hours', async () => {
  setTimeZone('America/New_York');
  await renderApp({
    now: '2026-03-08T12:00',
    seedJournal: (database) => saveFast(database, createTestFast('2026-03-07T20:00')),
  });
  await pressButton(/^Fasting: /);

  await pressButton('End fast');

  expect(await screen.findByRole('button', { name: '15 h' })).toHaveTextContent(
    /Sat 7, 20:00 – Sun 8, 12:00/,
  );
});

test('a fast through the day of that clock change counts 23 hours on it', () => {
  setTimeZone('America/New_York');
  const fast = createTestFast('2026-03-07T20:00', '2026-03-09T08:00');

  expect(getFastedMs([fast], getDateRange('2026-03-08', '2026-03-08'), new Date())).toBe(
    23 * 3_600_000,
  );
});
