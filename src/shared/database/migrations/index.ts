import { initialMigration } from './0001_initial';

/** Append only: `PRAGMA user_version` stores how many of these a database has applied. */
export const MIGRATIONS = [initialMigration];
