import { openJournalDatabase, type JournalDatabase } from '@/shared/database/journalDatabase';
import type { SqlConnection } from '@/shared/database/sqlConnection';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

export interface SqlJsConnection extends SqlConnection {
  database: SqlJsDatabase;
}

/** Opens SQLite's WebAssembly build in memory, empty or from the bytes of a database file. */
export async function createSqlJsConnection(fileBytes?: Uint8Array): Promise<SqlJsConnection> {
  const database = new (await initSqlJs()).Database(fileBytes);
  return {
    database,
    async executeScript(sql) {
      database.exec(sql);
    },
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export async function createTestJournal(): Promise<JournalDatabase> {
  return openJournalDatabase(await createSqlJsConnection());
}
