const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space/i;

/** Drizzle and the native modules wrap the original error, so the whole cause chain is checked. */
export function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return DISK_FULL_PATTERN.test(error.message) || isDiskFullError(error.cause);
}

export function getSaveErrorMessage(error: unknown): string {
  return isDiskFullError(error)
    ? 'Your phone is out of storage, so that wasn’t saved. Free some space and try again.'
    : 'That wasn’t saved. Please try again.';
}
