import { readReferencedPhotoNames } from '@/features/meals/infrastructure/photoCleanup';
import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { Database } from '@/shared/database/journalDatabase';
import type { PhotoStorage } from '@/shared/services/files';

import type { JournalStorage } from './createBackup';
import { readRows, replaceRecords, writeChangedRecords } from './tableQueries';
import type { BackupContent, RestoreMode } from '../domain/backupContent';
import {
  clearMissingPhotos,
  getReferencedPhotoNames,
  parseJournalTables,
  type JournalTables,
} from '../domain/journalTables';
import { mergeTables } from '../domain/mergeTables';

async function mergeJournal(database: Database, backup: JournalTables): Promise<JournalTables> {
  const phone = await parseJournalTables((name) => readRows(database, name));
  const merged = mergeTables(phone, backup);
  await writeChangedRecords(database, phone, merged);
  return merged;
}

async function replaceJournal(
  database: Database,
  backup: JournalTables,
  lastBackupAt: string,
): Promise<JournalTables> {
  await replaceRecords(database, backup);
  await updateSettings(database, { ...backup.settings[0], lastBackupAt });
  return backup;
}

async function writeContent(
  database: Database,
  photoStorage: PhotoStorage,
  { createdAt, tables, photos }: BackupContent,
  mode: RestoreMode,
): Promise<void> {
  // An unreferenced file can be a partial write of an interrupted restore, so it does not count.
  const storedNames = new Set(await photoStorage.listPhotos());
  const phonePhotoNames = new Set(
    (await readReferencedPhotoNames(database)).filter((name) => storedNames.has(name)),
  );
  const backup = clearMissingPhotos(tables, new Set([...phonePhotoNames, ...photos.keys()]));

  const restored = await (mode === 'merge'
    ? mergeJournal(database, backup)
    : replaceJournal(database, backup, createdAt));

  for (const name of getReferencedPhotoNames(restored)) {
    const bytes = photos.get(name);
    if (bytes && !phonePhotoNames.has(name)) await photoStorage.writePhoto(name, bytes);
  }
}

/** Leaves files outside `names` alone, since one can belong to an unsaved draft. */
async function removePhotosIfUnreferenced(
  database: Database,
  photoStorage: PhotoStorage,
  names: Set<string>,
): Promise<void> {
  const referencedNames = new Set(await readReferencedPhotoNames(database));
  for (const name of await photoStorage.listPhotos()) {
    if (names.has(name) && !referencedNames.has(name)) await photoStorage.deletePhoto(name);
  }
}

/**
 * The commit is the only step that changes what the user has. Before it, no photo of the journal
 * is overwritten or deleted; after it, or after a rollback, the photos left over are removed.
 */
export async function restoreBackup(
  { journal, photos }: JournalStorage,
  content: BackupContent,
  mode: RestoreMode,
): Promise<void> {
  const previousNames = await journal.runQuery(readReferencedPhotoNames);
  try {
    await journal.runTransaction((database) => writeContent(database, photos, content, mode));
  } finally {
    const names = new Set([...previousNames, ...content.photos.keys()]);
    // A failure only leaves unreferenced files, which the next start removes.
    await journal
      .runQuery((database) => removePhotosIfUnreferenced(database, photos, names))
      .catch(() => undefined);
  }
}
