import { formatLastBackup } from './formatLastBackup';

test.each([
  ['2027-01-10T00:05', 'Last backup today'],
  ['2027-01-11T09:00', 'Last backup today'],
  ['2027-01-09T23:55', 'Last backup yesterday'],
  ['2026-12-29T12:00', 'Last backup 12 days ago'],
  ['2020-03-02T12:00', 'Last backup on 2 March 2020'],
])('on 10 January 2027, a backup at %s local time reads %j', (localTime, expectedText) => {
  expect(formatLastBackup(new Date(localTime).toISOString(), '2027-01-10')).toBe(expectedText);
});
