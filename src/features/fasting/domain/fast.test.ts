import { createTestFast } from '@dev/testing/createTestFast';

import { fastSchema, getDateRange, getFastDurationMs, getFastedMs, type Fast } from './fast';
import { formatDuration, formatTimer } from './formatFast';

const NOW = new Date('2027-01-10T12:00');

function getWeekHours(fasts: Fast[]): number {
  return getFastedMs(fasts, getDateRange('2027-01-04', '2027-01-10'), NOW) / 3_600_000;
}

describe('getFastedMs', () => {
  test('clips a fast to the range', () => {
    expect(getWeekHours([createTestFast('2027-01-03T20:00', '2027-01-04T10:00')])).toBe(10);
  });

  test('omits a cancelled fast', () => {
    const fast = createTestFast('2027-01-05T20:00', '2027-01-06T10:00', { state: 'cancelled' });

    expect(getWeekHours([fast])).toBe(0);
  });

  test('counts an overlap once', () => {
    const fasts = [
      createTestFast('2027-01-05T12:00', '2027-01-05T20:00'),
      createTestFast('2027-01-05T08:00', '2027-01-05T16:00'),
      createTestFast('2027-01-05T09:00', '2027-01-05T10:00'),
    ];

    expect(getWeekHours(fasts)).toBe(12);
  });

  test('counts an active fast until now', () => {
    expect(getWeekHours([createTestFast('2027-01-09T20:00')])).toBe(16);
  });
});

test('the duration is zero when the clock is before the start', () => {
  expect(getFastDurationMs(createTestFast('2027-01-10T13:00'), NOW)).toBe(0);
});

test.each<[string, Partial<Fast>]>([
  ['a completed fast without an end', { endAt: null }],
  ['an end before the start', { endAt: '2020-01-01T00:00:00.000Z' }],
  ['an active fast with an end', { state: 'active' }],
  ['a target under 1 hour', { targetHours: 0.5 }],
  ['a target over 72 hours', { targetHours: 73 }],
])('fastSchema rejects %s', (_description, fields) => {
  const fast = createTestFast('2027-01-05T20:00', '2027-01-06T10:00', fields);

  expect(fastSchema.safeParse(fast).success).toBe(false);
});

test.each([
  [59_999, '0 min', '00:00:59'],
  [54_000_000, '15 h', '15:00:00'],
  [50_708_000, '14 h 05 min', '14:05:08'],
  [360_000_000, '100 h', '100:00:00'],
])('formats %d ms as %s and %s', (durationMs, expectedDuration, expectedTimer) => {
  expect(formatDuration(durationMs)).toBe(expectedDuration);
  expect(formatTimer(durationMs)).toBe(expectedTimer);
});
