type BackupErrorCode =
  'notBackup' | 'newerVersion' | 'undecryptable' | 'tooLarge' | 'invalidContent' | 'cancelled';

export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getBackupErrorCode(error: unknown): BackupErrorCode | undefined {
  return error instanceof BackupError ? error.code : undefined;
}
