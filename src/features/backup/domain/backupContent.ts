import type { Timestamp } from '@/shared/utils/dates';

import type { Bytes } from './backupCipher';
import type { JournalTables, RecordTableName } from './journalTables';

export interface BackupContent {
  createdAt: Timestamp;
  tables: JournalTables;
  /** By file name. */
  photos: Map<string, Bytes>;
}

export type RestoreMode = 'merge' | 'replace';

/** What a user would miss. Settings, targets and search suggestions do not count as records. */
export const COUNTED_TABLE_NAMES = [
  'mealEntries',
  'savedMeals',
  'waterLogs',
  'fasts',
  'weightEntries',
  'reflections',
  'userProducts',
  'askMessages',
] as const satisfies RecordTableName[];

type CountedTableName = (typeof COUNTED_TABLE_NAMES)[number];
export type RecordCounts = Record<CountedTableName | 'photos', number>;

export function hasRecords(counts: RecordCounts): boolean {
  return COUNTED_TABLE_NAMES.some((name) => counts[name] > 0);
}

export function countBackupRecords({ tables, photos }: BackupContent): RecordCounts {
  const entries = COUNTED_TABLE_NAMES.map((name) => [name, tables[name].length]);
  return { ...Object.fromEntries(entries), photos: photos.size };
}
