import { formatWeekRange } from './formatWeek';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00') }));

test.each([
  ['2027-01-04', '4 – 10 January'],
  ['2026-12-28', '28 Dec – 3 Jan'],
  ['2026-06-29', '29 Jun – 5 Jul 2026'],
])('formats the week of %s as "%s"', (weekStart, expected) => {
  expect(formatWeekRange(weekStart)).toBe(expected);
});
