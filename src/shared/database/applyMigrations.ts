import { runInTransaction, type SqlConnection } from './sqlConnection';

export class NewerSchemaError extends Error {}

/** Applies all pending migrations in one transaction, so a failure leaves the database unchanged. */
export async function applyMigrations(
  connection: SqlConnection,
  migrations: string[],
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new NewerSchemaError(
      `schema version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) return;

  await runInTransaction(connection, async () => {
    for (const migration of migrations.slice(version)) await connection.executeScript(migration);
    await connection.executeScript(`PRAGMA user_version = ${migrations.length}`);
  });
}
