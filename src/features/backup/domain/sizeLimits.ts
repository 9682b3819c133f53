import { BackupError } from './backupError';

export const BYTES_PER_MB = 1_000_000;

/** The cipher needs the whole file in memory, and several copies of it exist at the peak. */
export const MAX_FILE_BYTES = 100 * BYTES_PER_MB;
/** Uncompressed sizes of one zip entry, and of all entries together. */
const MAX_ENTRY_BYTES = 64 * BYTES_PER_MB;
const MAX_CONTENT_BYTES = 160 * BYTES_PER_MB;

export function assertSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new BackupError('tooLarge', `${subject} exceeds the limit of ${maxByteCount} bytes`);
  }
}

type CountEntryBytes = (entryName: string, byteCount: number) => void;

/** Accumulates uncompressed sizes and throws past a limit. Writing and reading share it. */
export function createContentCounter(): CountEntryBytes {
  const entryByteCounts = new Map<string, number>();
  let totalByteCount = 0;
  return (entryName, byteCount) => {
    const entryByteCount = (entryByteCounts.get(entryName) ?? 0) + byteCount;
    entryByteCounts.set(entryName, entryByteCount);
    totalByteCount += byteCount;
    assertSize(`entry ${entryName}`, entryByteCount, MAX_ENTRY_BYTES);
    assertSize('the archive content', totalByteCount, MAX_CONTENT_BYTES);
  };
}
