import { eq } from 'drizzle-orm';

import { readActiveFast } from '@/features/fasting/infrastructure/fastQueries';
import {
  readSettings,
  updateSettings,
} from '@/features/preferences/infrastructure/settingsQueries';
import type { Database } from '@/shared/database/journalDatabase';
import { mealEntries } from '@/shared/database/schema';
import { getToday } from '@/shared/utils/dates';

import type { ReminderInputs } from '../domain/reminderSchedule';
import { parseReminderSettings, type ReminderSettings } from '../domain/reminderSettings';

export async function readReminderInputs(database: Database): Promise<ReminderInputs> {
  const { reminders, lastBackupAt, disclaimerAcceptedAt } = await readSettings(database);
  const meals = await database
    .selectDistinct({ slot: mealEntries.slot })
    .from(mealEntries)
    .where(eq(mealEntries.date, getToday()));
  return {
    settings: parseReminderSettings(reminders),
    activeFast: await readActiveFast(database),
    backupReferenceAt: lastBackupAt ?? disclaimerAcceptedAt,
    loggedSlots: meals.map(({ slot }) => slot),
  };
}

export async function updateReminderSettings(
  database: Database,
  changes: Partial<ReminderSettings>,
): Promise<void> {
  const { reminders } = await readSettings(database);
  await updateSettings(database, {
    reminders: { ...parseReminderSettings(reminders), ...changes },
  });
}
