import { z } from 'zod';

import { USUAL_SLOT_TIMES } from '@/features/meals/domain/meal';
import type { LocalTime } from '@/shared/utils/dates';

export const MAX_TIME_COUNT = 8;

/** Sorted and without duplicates. */
export function normalizeTimes(times: LocalTime[]): LocalTime[] {
  return [...new Set(times)].sort();
}

const switchSchema = z.boolean().catch(false);

function createTimesSchema(defaultTimes: LocalTime[]) {
  return z
    .array(z.iso.time({ precision: z.TimePrecision.Minute }))
    .min(1)
    .max(MAX_TIME_COUNT)
    .transform(normalizeTimes)
    .catch(defaultTimes);
}

const fieldsSchema = z.object({
  isMealsEnabled: switchSchema,
  mealTimes: createTimesSchema([
    USUAL_SLOT_TIMES.breakfast,
    USUAL_SLOT_TIMES.lunch,
    USUAL_SLOT_TIMES.dinner,
  ]),
  isWaterEnabled: switchSchema,
  waterTimes: createTimesSchema(['10:00', '14:00', '17:00']),
  isFastEndEnabled: switchSchema,
  isBackupEnabled: switchSchema,
});
const settingsSchema = fieldsSchema.catch(() => fieldsSchema.parse({}));

export type ReminderSettings = z.infer<typeof settingsSchema>;

/** Accepts any JSON: a missing or malformed field gets its default, and every default is off. */
export function parseReminderSettings(json: unknown): ReminderSettings {
  return settingsSchema.parse(json);
}

export function getEnabledReminderNames(settings: ReminderSettings): string[] {
  return [
    settings.isMealsEnabled && 'meals',
    settings.isWaterEnabled && 'water',
    settings.isFastEndEnabled && 'fast end',
    settings.isBackupEnabled && 'backup',
  ].filter((name) => name !== false);
}

/** `Off`, `Water` or `Meals, water and fast end`. */
export function describeReminders(settings: ReminderSettings): string {
  const names = getEnabledReminderNames(settings);
  const lastName = names.pop() ?? 'off';
  const text = names.length > 0 ? `${names.join(', ')} and ${lastName}` : lastName;
  return text.charAt(0).toUpperCase() + text.slice(1);
}
