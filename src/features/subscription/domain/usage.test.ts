import { getCurrentUsage } from './usage';

const USAGE = { used: 30, limit: 30, resetsOn: '2027-01-14T09:00:00Z' };

test('counts every use until resetsOn', () => {
  expect(getCurrentUsage(USAGE, new Date('2027-01-14T08:59:59Z'))).toEqual(USAGE);
});

test('releases one use at resetsOn', () => {
  expect(getCurrentUsage(USAGE, new Date('2027-01-14T09:00:00Z'))).toEqual({
    used: 29,
    limit: 30,
    resetsOn: null,
  });
});
