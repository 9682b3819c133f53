/** @jest-environment ./dev/testing/timeZoneEnvironment.js */
import { lightFormat } from 'date-fns/lightFormat';

import { createTestFast } from '@dev/testing/createTestFast';
import { setTimeZone } from '@dev/testing/setTimeZone';

import { buildReminderSchedule, parseReminderId, type ReminderInputs } from './reminderSchedule';
import { parseReminderSettings, type ReminderSettings } from './reminderSettings';

const EIGHT_TIMES = ['07:00', '09:00', '11:00', '13:00', '15:00', '17:00', '19:00', '21:00'];
const ALL_ENABLED = {
  isMealsEnabled: true,
  mealTimes: EIGHT_TIMES,
  isWaterEnabled: true,
  waterTimes: EIGHT_TIMES,
  isFastEndEnabled: true,
  isBackupEnabled: true,
};

type Options = Partial<Omit<ReminderInputs, 'settings'>> & { now?: string };

function buildSchedule(
  settings: Partial<ReminderSettings>,
  { now = '2027-01-10T12:00', ...inputs }: Options = {},
) {
  return buildReminderSchedule(
    {
      settings: parseReminderSettings(settings),
      activeFast: null,
      backupReferenceAt: new Date('2027-01-01T09:00').toISOString(),
      loggedSlots: [],
      ...inputs,
    },
    new Date(now),
  );
}

/** Each notification as its topic and local time. */
function listReminders(settings: Partial<ReminderSettings>, options?: Options): string[] {
  return buildSchedule(settings, options).map(
    ({ id, timestampMs }) =>
      `${parseReminderId(id)?.topic} ${lightFormat(timestampMs, 'yyyy-MM-dd HH:mm')}`,
  );
}

const createActiveFast = (targetHours: number | null) =>
  createTestFast('2027-01-10T08:00', undefined, { targetHours });

test('schedules nothing by default', () => {
  expect(listReminders({}, { activeFast: createActiveFast(16) })).toEqual([]);
});

test('schedules meals and water in time order, starting after now', () => {
  const settings = { isMealsEnabled: true, isWaterEnabled: true, waterTimes: ['12:00', '15:00'] };

  expect(listReminders(settings).slice(0, 5)).toEqual([
    'lunch 2027-01-10 12:30',
    'water 2027-01-10 15:00',
    'dinner 2027-01-10 19:00',
    'breakfast 2027-01-11 08:00',
    'water 2027-01-11 12:00',
  ]);
});

test('skips a logged meal today only', () => {
  const settings = { isMealsEnabled: true, mealTimes: ['12:30'] };

  expect(listReminders(settings, { loggedSlots: ['lunch'] })[0]).toBe('lunch 2027-01-11 12:30');
});

test('schedules the end of a fast at its target', () => {
  expect(listReminders({ isFastEndEnabled: true }, { activeFast: createActiveFast(16) })).toEqual([
    'fasting 2027-01-11 00:00',
  ]);
});

test.each([
  ['an open fast', null],
  ['a target that has passed', 3],
])('schedules no fast end for %s', (_description, targetHours) => {
  expect(
    listReminders({ isFastEndEnabled: true }, { activeFast: createActiveFast(targetHours) }),
  ).toEqual([]);
});

test.each([
  ['2027-01-10T09:00', ['2027-02-10', '2027-03-10', '2027-04-10']],
  ['2026-10-31T09:00', ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['2026-03-05T09:00', ['2027-02-05', '2027-03-05', '2027-04-05']],
])('after a backup at %s, the backup reminders are on %j', (backupTime, expectedDates) => {
  const backupReferenceAt = new Date(backupTime).toISOString();

  expect(listReminders({ isBackupEnabled: true }, { backupReferenceAt })).toEqual(
    expectedDates.map((date) => `backup ${date} 18:00`),
  );
});

test('the fullest schedule has 48 notifications and keeps the distant ones', () => {
  const reminders = listReminders(ALL_ENABLED, { activeFast: createActiveFast(72) });

  expect(reminders).toHaveLength(48);
  expect(reminders).toContain('fasting 2027-01-13 08:00');
  expect(reminders).toContain('backup 2027-04-01 18:00');
});

test('no text contains a figure', () => {
  const schedule = buildSchedule(ALL_ENABLED, { activeFast: createActiveFast(16) });

  expect(schedule.map(({ title, body }) => title + body).join()).not.toMatch(/\d/);
});

describe('in New York', () => {
  const listUtcTimes = (time: string, now: string) =>
    buildSchedule({ isWaterEnabled: true, waterTimes: [time] }, { now })
      .slice(0, 2)
      .map(({ timestampMs }) => new Date(timestampMs).toISOString());

  beforeEach(() => setTimeZone('America/New_York'));

  test('08:00 stays 08:00 when the clocks go forward', () => {
    expect(listUtcTimes('08:00', '2026-03-07T07:00')).toEqual([
      '2026-03-07T13:00:00.000Z',
      '2026-03-08T12:00:00.000Z',
    ]);
  });

  test('a time that the clock change skips is delivered an hour later', () => {
    expect(listUtcTimes('02:30', '2026-03-07T07:00')[0]).toBe('2026-03-08T07:30:00.000Z');
  });

  test('a time that the clock change repeats is delivered once', () => {
    expect(listUtcTimes('01:30', '2026-10-31T07:00')).toEqual([
      '2026-11-01T05:30:00.000Z',
      '2026-11-02T06:30:00.000Z',
    ]);
  });
});

test.each(['', 'lunch', 'tea:1799584200000', 'lunch:soon'])('parseReminderId rejects %j', (id) => {
  expect(parseReminderId(id)).toBeNull();
});
