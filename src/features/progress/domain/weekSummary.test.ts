import type { Fast } from '@/features/fasting/domain/fast';
import { NO_TARGETS } from '@/features/preferences/domain/targets';
import { getWeekDates } from '@/shared/utils/dates';

import { summarizeWeek, type WeekDay, type WeekRecords } from './weekSummary';

const WEEK_START = '2027-01-04';
const NEXT_WEEK = '2027-01-13T12:00';

/** `days` starts on Monday 4 January 2027. */
function getSummary(days: Partial<WeekDay>[], now = NEXT_WEEK, records: Partial<WeekRecords> = {}) {
  const weekDays = getWeekDates(WEEK_START).map((date, index) => ({
    date,
    totals: null,
    waterMl: 0,
    targets: NO_TARGETS,
    ...days[index],
  }));
  return summarizeWeek(
    { weekStart: WEEK_START, days: weekDays, fasts: [], weights: [], ...records },
    new Date(now),
  );
}

function createDay(kcal: number, kcalTarget: number | null = null): Partial<WeekDay> {
  return {
    totals: { kcal, proteinG: kcal / 20, carbsG: kcal / 10, fatG: kcal / 40 },
    targets: { ...NO_TARGETS, kcalTarget },
  };
}

describe('averages', () => {
  test('three logged days of 2,000 average 2,000 over 3 days', () => {
    const { averages } = getSummary([createDay(2000), {}, createDay(2000), {}, createDay(2000)]);

    expect(averages).toMatchObject({
      dates: ['2027-01-04', '2027-01-06', '2027-01-08'],
      totals: { kcal: 2000, proteinG: 100, carbsG: 200, fatG: 50 },
    });
  });

  test('omits today when an earlier day has a meal', () => {
    const { averages } = getSummary([createDay(2000), createDay(400)], '2027-01-05T09:00');

    expect(averages).toMatchObject({ dates: ['2027-01-04'], totals: { kcal: 2000 } });
  });

  test('counts today when it is the only logged day', () => {
    const { averages } = getSummary([{}, createDay(400)], '2027-01-05T09:00');

    expect(averages).toMatchObject({ dates: ['2027-01-05'], totals: { kcal: 400 } });
  });

  test('omits a meal logged for a future day', () => {
    const { averages } = getSummary([createDay(2000), {}, createDay(600)], '2027-01-05T09:00');

    expect(averages?.dates).toEqual(['2027-01-04']);
  });

  test('counts a day whose only meal has 0 kcal', () => {
    expect(getSummary([createDay(2000), createDay(0)]).averages?.totals.kcal).toBe(1000);
  });

  test('is null for a week with water but no meal', () => {
    expect(getSummary([{ waterMl: 500 }]).averages).toBeNull();
  });

  test('averages the targets of the counted days that had one', () => {
    const days = [createDay(1900), createDay(1900, 2000), createDay(1900, 1800)];

    expect(getSummary(days).averages?.targets.kcal).toBe(1900);
  });
});

describe('water', () => {
  test('compares each day with its own target', () => {
    const createWaterDay = (waterMl: number, waterTargetMl: number) => ({
      waterMl,
      targets: { ...NO_TARGETS, waterTargetMl },
    });
    const days = [
      createWaterDay(2000, 2000),
      createWaterDay(1750, 2000),
      createWaterDay(1750, 1500),
    ];

    expect(getSummary(days).water.targetMetDayCount).toBe(2);
  });

  test('has only a total when no day had a target', () => {
    const { water } = getSummary([{ waterMl: 500 }, { waterMl: 250 }]);

    expect(water).toEqual({ totalMl: 750, targetMetDayCount: null });
  });
});

describe('fasting', () => {
  const createFast = (start: string, end: string | null, state: Fast['state']): Fast => ({
    id: start,
    startAt: new Date(start).toISOString(),
    endAt: end && new Date(end).toISOString(),
    targetHours: null,
    state,
  });

  function getFasting(fasts: Fast[], now = NEXT_WEEK) {
    const { durationMs, fastCount } = getSummary([], now, { fasts }).fasting;
    return { hours: durationMs / 3_600_000, fastCount };
  }

  test('clips fasts to the week', () => {
    const fasts = [
      createFast('2027-01-03T20:00', '2027-01-04T10:00', 'completed'),
      createFast('2027-01-10T20:00', '2027-01-11T10:00', 'completed'),
    ];

    expect(getFasting(fasts)).toEqual({ hours: 14, fastCount: 2 });
  });

  test('omits a cancelled fast', () => {
    const fasts = [createFast('2027-01-05T08:00', '2027-01-05T20:00', 'cancelled')];

    expect(getFasting(fasts)).toEqual({ hours: 0, fastCount: 0 });
  });

  test('counts an overlap once', () => {
    const fasts = [
      createFast('2027-01-05T00:00', '2027-01-05T10:00', 'completed'),
      createFast('2027-01-05T06:00', '2027-01-05T12:00', 'completed'),
    ];

    expect(getFasting(fasts).hours).toBe(12);
  });

  test('counts an active fast until now', () => {
    const fasts = [createFast('2027-01-05T08:00', null, 'active')];

    expect(getFasting(fasts, '2027-01-05T11:00')).toEqual({ hours: 3, fastCount: 1 });
  });
});

describe('weight change', () => {
  const getWeightChange = (values: number[]) =>
    getSummary([], NEXT_WEEK, {
      weights: values.map((kg) => ({ id: String(kg), date: WEEK_START, kg })),
    }).weightChange;

  test('runs from the first entry to the last', () => {
    expect(getWeightChange([66.9, 67.2, 66.5])).toEqual({ startKg: 66.9, endKg: 66.5 });
  });

  test('is null with one entry', () => {
    expect(getWeightChange([66.9])).toBeNull();
  });
});
