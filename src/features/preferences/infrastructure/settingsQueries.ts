import type { Database } from '@/shared/database/journalDatabase';
import { settings } from '@/shared/database/schema';
import { getTimestamp } from '@/shared/utils/dates';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

export async function readSettings(database: Database): Promise<Settings> {
  return (await database.select().from(settings).get()) ?? DEFAULT_SETTINGS;
}

export async function updateSettings(
  database: Database,
  changes: Partial<Settings>,
): Promise<void> {
  const values = { ...changes, updatedAt: getTimestamp() };
  await database
    .insert(settings)
    .values({ id: 1, ...DEFAULT_SETTINGS, ...values })
    .onConflictDoUpdate({ target: settings.id, set: values });
}
