import { getRandomBytesAsync } from 'expo-crypto';

import type { JournalDatabase } from '@/shared/database/journalDatabase';
import type { PhotoStorage, SharedFile } from '@/shared/services/files';
import { toLocalDate, type Timestamp } from '@/shared/utils/dates';

import { writeArchive } from './backupArchive';
import { readRows } from './tableQueries';
import {
  deriveKey,
  encryptArchive,
  IV_BYTES,
  SALT_BYTES,
  type Bytes,
} from '../domain/backupCipher';
import type { BackupContent } from '../domain/backupContent';
import type { ReportProgress } from '../domain/backupProgress';
import { getReferencedPhotoNames, parseJournalTables, TABLE_NAMES } from '../domain/journalTables';
import { assertSize, MAX_FILE_BYTES } from '../domain/sizeLimits';

export interface JournalStorage {
  journal: JournalDatabase;
  photos: PhotoStorage;
}

export interface BackupOptions {
  passphrase: string;
  includePhotos: boolean;
}

export interface CreatedBackup {
  createdAt: Timestamp;
  file: SharedFile;
}

/** Reads one consistent snapshot: no write or photo cleanup runs during a queued operation. */
export function readBackupContent(
  { journal, photos: photoStorage }: JournalStorage,
  includePhotos: boolean,
  reportProgress: ReportProgress,
): Promise<BackupContent> {
  return journal.runQuery(async (database) => {
    const createdAt = new Date().toISOString();
    const storedNames = includePhotos ? await photoStorage.listPhotos() : [];
    let readCount = 0;
    const reportRead = () =>
      reportProgress({
        step: 'readJournal',
        fraction: readCount++ / (TABLE_NAMES.length + storedNames.length),
      });

    const tables = await parseJournalTables(async (name) => {
      await reportRead();
      return readRows(database, name);
    });

    const referencedNames = getReferencedPhotoNames(tables);
    const photos = new Map<string, Bytes>();
    let photoByteCount = 0;
    for (const name of storedNames.filter((storedName) => referencedNames.has(storedName))) {
      await reportRead();
      const bytes = await photoStorage.readPhoto(name);
      photoByteCount += bytes.length;
      assertSize('the total size of photos', photoByteCount, MAX_FILE_BYTES);
      photos.set(name, bytes);
    }
    return { createdAt, tables, photos };
  });
}

/** Works in memory only, and applies every check that opening the result will apply. */
export async function createBackup(
  storage: JournalStorage,
  { passphrase, includePhotos }: BackupOptions,
  reportProgress: ReportProgress,
): Promise<CreatedBackup> {
  const content = await readBackupContent(storage, includePhotos, reportProgress);
  const archive = await writeArchive(content, reportProgress);
  // Fails before the two slow steps; the check of the final size below adds the header and tag.
  assertSize('the archive', archive.length, MAX_FILE_BYTES);

  await reportProgress({ step: 'deriveKey' });
  const salt = await getRandomBytesAsync(SALT_BYTES);
  const iv = await getRandomBytesAsync(IV_BYTES);
  const key = await deriveKey(passphrase, salt);

  await reportProgress({ step: 'encrypt' });
  const bytes = encryptArchive(archive, key, { salt, iv });
  assertSize('the backup file', bytes.length, MAX_FILE_BYTES);

  const { createdAt } = content;
  const name = `platenote-${toLocalDate(new Date(createdAt))}.platenote`;
  return { createdAt, file: { name, mimeType: 'application/octet-stream', bytes } };
}
