import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { createSqlJsConnection, createTestJournal } from '@dev/testing/sqlJsConnection';

import { applyMigrations, NewerSchemaError } from './applyMigrations';
import { MIGRATIONS } from './migrations';
import * as schema from './schema';

const WATER = { id: '1', date: '2027-01-10', ml: 250, at: 'now', updatedAt: 'now' };

test.each(Object.entries(schema))(
  'the migrations create every column of %s',
  async (_name, table) => {
    const connection = await createSqlJsConnection();
    await applyMigrations(connection, MIGRATIONS);

    const rows = await connection.executeStatement('SELECT name FROM pragma_table_info(?)', [
      getTableName(table),
    ]);

    expect(rows.flat()).toEqual(Object.keys(getTableColumns(table)).map(toSnakeCase));
  },
);

test('a query does not see the writes of a transaction that fails', async () => {
  const journal = await createTestJournal();

  const transaction = journal.runTransaction(async (database) => {
    await database.insert(schema.waterLogs).values(WATER);
    throw new Error('injected failure');
  });
  const query = journal.runQuery((database) => database.select().from(schema.waterLogs));

  await expect(transaction).rejects.toThrow('injected failure');
  expect(await query).toEqual([]);
});

test('a failed migration leaves the database unchanged', async () => {
  const connection = await createSqlJsConnection();
  const firstMigration = 'CREATE TABLE items (id); INSERT INTO items VALUES (1);';
  await applyMigrations(connection, [firstMigration]);

  await expect(
    applyMigrations(connection, [firstMigration, 'DELETE FROM items;', 'INVALID SQL']),
  ).rejects.toThrow();

  expect(await connection.executeStatement('SELECT id FROM items', [])).toEqual([[1]]);
  expect(await connection.executeStatement('PRAGMA user_version', [])).toEqual([[1]]);
});

test('refuses a database from a newer release', async () => {
  const connection = await createSqlJsConnection();
  await connection.executeScript('PRAGMA user_version = 2');

  await expect(applyMigrations(connection, [''])).rejects.toThrow(NewerSchemaError);
});
