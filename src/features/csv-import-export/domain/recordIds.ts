import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

type RecordContent = (string | number | null)[];

/** The same content always gives the same id, in any letter case. */
export function deriveId(content: RecordContent): string {
  const hex = bytesToHex(
    sha256(utf8ToBytes(JSON.stringify(content).toLowerCase())).subarray(0, 16),
  );
  return hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** Returns a function like `deriveId` that gives each repetition of the same content its own id. */
export function createOccurrenceIdGenerator(): (content: RecordContent) => string {
  const occurrenceCounts = new Map<string, number>();
  return (content) => {
    const key = JSON.stringify(content).toLowerCase();
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return deriveId([...content, occurrenceIndex]);
  };
}

/** The id in a Platenote export's id column, or null when the cell holds none. */
export function parseExportedId(text = ''): string | null {
  return /^[\w-]{1,64}$/.test(text) ? text.toLowerCase() : null;
}
