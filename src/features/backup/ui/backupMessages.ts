import { isDiskFullError } from '@/shared/database/storageErrors';
import { formatNumber } from '@/shared/utils/formatNumber';

import { getBackupErrorCode } from '../domain/backupError';
import { BYTES_PER_MB, MAX_FILE_BYTES } from '../domain/sizeLimits';

export interface ErrorMessage {
  title: string;
  message: string;
}

export const SIZE_LIMIT_TEXT = `${MAX_FILE_BYTES / BYTES_PER_MB} MB`;

/** `48 KB` or `3.2 MB`. */
export function formatFileSize(byteCount: number): string {
  return byteCount < BYTES_PER_MB
    ? `${formatNumber(Math.ceil(byteCount / 1000))} KB`
    : `${formatNumber(byteCount / BYTES_PER_MB, 1)} MB`;
}

function getRetryAdvice(error: unknown): string {
  return isDiskFullError(error)
    ? 'Your phone is out of storage. Free some space and try again.'
    : 'Please try again.';
}

export function getCreateErrorMessage(error: unknown, includePhotos: boolean): ErrorMessage {
  const title = 'Couldn’t create the backup';
  switch (getBackupErrorCode(error)) {
    case 'tooLarge':
      return {
        title: 'Too large for one backup',
        message: includePhotos
          ? `A backup can be up to ${SIZE_LIMIT_TEXT}. Turn off “Include photos” and try again.`
          : 'Your journal has more entries than a backup can hold. You can still export it as CSV.',
      };
    case 'invalidContent':
      return {
        title,
        message: 'One of your entries can’t be read. You can still export your journal as CSV.',
      };
    default:
      return { title, message: getRetryAdvice(error) };
  }
}

export function getShareErrorMessage(error: unknown): ErrorMessage {
  return { title: 'Couldn’t share the file', message: getRetryAdvice(error) };
}

export function getOpenErrorMessage(error: unknown): ErrorMessage {
  switch (getBackupErrorCode(error)) {
    case 'notBackup':
      return {
        title: 'Not a Platenote backup',
        message: 'Choose the file whose name ends in .platenote.',
      };
    case 'newerVersion':
      return {
        title: 'Update Platenote to restore this',
        message: 'This backup was made by a newer version of the app.',
      };
    case 'undecryptable':
      return {
        title: 'Could not decrypt',
        message: 'The passphrase is wrong, or the file is damaged or incomplete.',
      };
    case 'tooLarge':
      return {
        title: 'This file is too large',
        message: `A Platenote backup is at most ${SIZE_LIMIT_TEXT}. Nothing on this phone has changed.`,
      };
    case 'invalidContent':
      return {
        title: 'This backup is damaged',
        message: 'Nothing on this phone has changed. Try another backup.',
      };
    default:
      return {
        title: 'Couldn’t open the file',
        message: 'If it is in a cloud drive, download it first. Then try again.',
      };
  }
}

export function getRestoreErrorMessage(error: unknown): ErrorMessage {
  return {
    title: 'Couldn’t restore',
    message: `Your journal is as it was. ${getRetryAdvice(error)}`,
  };
}

export function getDeleteErrorMessage(error: unknown): ErrorMessage {
  return { title: 'Not everything was deleted', message: getRetryAdvice(error) };
}
