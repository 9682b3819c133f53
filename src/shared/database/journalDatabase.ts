import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { applyMigrations } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import { runInTransaction, type SqlConnection } from './sqlConnection';
import { createTaskQueue } from '../utils/taskQueue';

export type Database = SqliteRemoteDatabase;

type Operation<Result> = (database: Database) => Promise<Result>;

/**
 * Runs operations one at a time on one connection, so a read never sees an uncommitted write.
 * An operation must use its `database` argument: a nested call would deadlock.
 */
export interface JournalDatabase {
  runQuery<Result>(operation: Operation<Result>): Promise<Result>;
  runTransaction<Result>(operation: Operation<Result>): Promise<Result>;
}

export async function openJournalDatabase(connection: SqlConnection): Promise<JournalDatabase> {
  await connection.executeScript('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await applyMigrations(connection, MIGRATIONS);

  const database = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.executeStatement(sql, parameters);
      // For `get`, Drizzle expects one row or undefined, which its callback type omits.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  const enqueueTask = createTaskQueue();
  return {
    runQuery: (operation) => enqueueTask(() => operation(database)),
    runTransaction: (operation) =>
      enqueueTask(() => runInTransaction(connection, () => operation(database))),
  };
}
