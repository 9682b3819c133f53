import { shiftDate } from '@/shared/utils/dates';

import { buildWeightChart, getHistoryStartDate, getValueAxis } from './weightChart';

const END_DATE = '2027-01-10';

const createEntry = (daysAgo: number, kg: number) => ({
  id: `${daysAgo}-${kg}`,
  date: shiftDate(END_DATE, -daysAgo),
  kg,
});
const LONG_HISTORY = Array.from({ length: 2000 }, (_, index) =>
  createEntry(1999 - index, 70 + 5 * Math.sin(index / 50)),
);

test('no entries give no points and no trend', () => {
  expect(buildWeightChart([], null, END_DATE)).toMatchObject({ points: [], trend: null });
});

test('one entry gives one point at the end of a week, and no trend', () => {
  expect(buildWeightChart([createEntry(0, 70)], null, END_DATE)).toEqual({
    axisDates: ['2027-01-04', '2027-01-07', '2027-01-10'],
    points: [{ position: 1, kg: 70, trendKg: 70 }],
    trend: null,
  });
});

test('positions follow the dates, not the order of the entries', () => {
  const entries = [createEntry(30, 70), createEntry(3, 70), createEntry(0, 70)];

  const { points } = buildWeightChart(entries, 30, END_DATE);

  expect(points.map(({ position }) => position)).toEqual([0, 0.9, 1]);
});

test('entries on one date become their mean', () => {
  const { points } = buildWeightChart([createEntry(0, 70), createEntry(0, 71)], 30, END_DATE);

  expect(points).toEqual([{ position: 1, kg: 70.5, trendKg: 70.5 }]);
});

test('a one-day change moves the trend by about a tenth', () => {
  const { trend } = buildWeightChart([createEntry(1, 70), createEntry(0, 72)], 30, END_DATE);

  expect(trend?.endKg).toBeCloseTo(70.19);
});

test('after a long gap the trend follows the new entry', () => {
  const { trend } = buildWeightChart([createEntry(100, 80), createEntry(0, 72)], null, END_DATE);

  expect(trend?.endKg).toBeCloseTo(72);
});

test('2,000 entries are reduced to 92 points', () => {
  expect(buildWeightChart(LONG_HISTORY, null, END_DATE).points).toHaveLength(92);
});

test('the history that a month reads gives the same trend as the whole journal', () => {
  const startDate = getHistoryStartDate(30, END_DATE);
  const recentEntries = LONG_HISTORY.filter(({ date }) => date >= startDate);

  const { trend } = buildWeightChart(recentEntries, 30, END_DATE);

  expect(trend?.startKg).toBeCloseTo(
    buildWeightChart(LONG_HISTORY, 30, END_DATE).trend?.startKg ?? 0,
  );
});

test.each([
  [[70], { min: 69, step: 1, sectionCount: 2 }],
  [[66.4, 68.1], { min: 66, step: 1, sectionCount: 3 }],
  [[180, 233], { min: 160, step: 20, sectionCount: 4 }],
  [[44.1, 881.8], { min: 0, step: 500, sectionCount: 2 }],
])('the axis for %j is %j', (values, expectedAxis) => {
  expect(getValueAxis(values)).toEqual(expectedAxis);
});
