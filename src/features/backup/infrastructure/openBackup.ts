import type { PickedFile } from '@/shared/services/files';

import { readArchive } from './backupArchive';
import {
  decryptArchive,
  deriveKey,
  parseBackupFile,
  type EncryptedBackup,
} from '../domain/backupCipher';
import type { BackupContent } from '../domain/backupContent';
import type { ReportProgress } from '../domain/backupProgress';
import { assertSize, MAX_FILE_BYTES } from '../domain/sizeLimits';

/** Checks the size before it reads the file, and the header before it needs a passphrase. */
export async function readBackupFile(file: PickedFile): Promise<EncryptedBackup> {
  assertSize(`file ${file.name}`, file.size, MAX_FILE_BYTES);
  return parseBackupFile(await file.readBytes());
}

/** Decrypts and validates in memory. */
export async function openBackup(
  backup: EncryptedBackup,
  passphrase: string,
  reportProgress: ReportProgress,
): Promise<BackupContent> {
  await reportProgress({ step: 'deriveKey' });
  const key = await deriveKey(passphrase, backup.salt);
  await reportProgress({ step: 'decrypt' });
  return readArchive(decryptArchive(backup, key), reportProgress);
}
