import { describeReminders, parseReminderSettings } from './reminderSettings';

test.each([[{}], [null], ['on'], [[true]], [{ isMealsEnabled: 'yes', mealTimes: [] }]])(
  'parses %j as the defaults',
  (json) => {
    expect(parseReminderSettings(json)).toEqual({
      isMealsEnabled: false,
      mealTimes: ['08:00', '12:30', '19:00'],
      isWaterEnabled: false,
      waterTimes: ['10:00', '14:00', '17:00'],
      isFastEndEnabled: false,
      isBackupEnabled: false,
    });
  },
);

test('a malformed time resets only its own list', () => {
  const json = { isWaterEnabled: true, waterTimes: ['25:00'], mealTimes: ['07:15'] };

  expect(parseReminderSettings(json)).toMatchObject({
    isWaterEnabled: true,
    waterTimes: ['10:00', '14:00', '17:00'],
    mealTimes: ['07:15'],
  });
});

test('sorts times and removes duplicates', () => {
  const { waterTimes } = parseReminderSettings({ waterTimes: ['15:00', '09:00', '15:00'] });

  expect(waterTimes).toEqual(['09:00', '15:00']);
});

test.each([
  [{}, 'Off'],
  [{ isWaterEnabled: true }, 'Water'],
  [
    { isMealsEnabled: true, isFastEndEnabled: true, isBackupEnabled: true },
    'Meals, fast end and backup',
  ],
])('describes %j as %s', (json, expectedText) => {
  expect(describeReminders(parseReminderSettings(json))).toBe(expectedText);
});
