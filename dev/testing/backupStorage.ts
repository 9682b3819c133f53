import type { BackupContent } from '@/features/backup/domain/backupContent';
import type { ReportProgress } from '@/features/backup/domain/backupProgress';
import { parseJournalTables, type JournalTables } from '@/features/backup/domain/journalTables';
import type { JournalStorage } from '@/features/backup/infrastructure/createBackup';
import { readRows, replaceRecords } from '@/features/backup/infrastructure/tableQueries';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { PickedFile } from '@/shared/services/files';

import { createMemoryPhotoStorage } from './memoryPhotoStorage';
import { createTestJournal } from './sqlJsConnection';
import { SETTINGS } from '../fixtures/fixtureJournal';

export type JournalState = Pick<BackupContent, 'tables' | 'photos'>;

export const ignoreProgress: ReportProgress = async () => undefined;

/** An onboarded journal with only the given rows, and photos given as their byte values. */
export function createContent(
  tables: Partial<JournalTables> = {},
  photos: Record<string, number[]> = {},
): BackupContent {
  return {
    createdAt: '2027-01-10T09:00:00.000Z',
    tables: {
      settings: [SETTINGS],
      targetVersions: [],
      mealEntries: [],
      foodItems: [],
      savedMeals: [],
      loggedFoods: [],
      userProducts: [],
      waterLogs: [],
      fasts: [],
      weightEntries: [],
      reflections: [],
      askMessages: [],
      ...tables,
    },
    photos: new Map(Object.entries(photos).map(([name, bytes]) => [name, Uint8Array.from(bytes)])),
  };
}

export async function writeState(storage: JournalStorage, state: JournalState): Promise<void> {
  await storage.journal.runTransaction(async (database) => {
    await replaceRecords(database, state.tables);
    await updateSettings(database, { ...state.tables.settings[0] });
  });
  for (const [name, bytes] of state.photos) await storage.photos.writePhoto(name, bytes);
}

/** Without `state`, the storage of a fresh install. */
export async function createStorage(state?: JournalState): Promise<JournalStorage> {
  const storage = { journal: await createTestJournal(), photos: createMemoryPhotoStorage() };
  if (state) await writeState(storage, state);
  return storage;
}

/** Includes photos that no record refers to. */
export async function readState(storage: JournalStorage): Promise<JournalState> {
  const tables = await storage.journal.runQuery((database) =>
    parseJournalTables((name) => readRows(database, name)),
  );
  const photos: JournalState['photos'] = new Map();
  for (const name of await storage.photos.listPhotos()) {
    photos.set(name, await storage.photos.readPhoto(name));
  }
  return { tables, photos };
}

export function createPickedFile(bytes: Uint8Array, name = 'journal.platenote'): PickedFile {
  return { name, size: bytes.length, readBytes: async () => new Uint8Array(bytes) };
}
