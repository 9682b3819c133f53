import { getMonthEnd, getMonthWeeks, shiftMonth } from './calendarMonth';

test('the first row starts with empty cells up to the first weekday', () => {
  const [firstWeek] = getMonthWeeks('2027-01-01');

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the month of %s has %i rows', (monthStart, rowCount) => {
  expect(getMonthWeeks(monthStart)).toHaveLength(rowCount);
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29');
});

test('shifting from the 31st does not skip a shorter month', () => {
  expect(shiftMonth('2027-01-31', 1)).toBe('2027-02-28');
});
