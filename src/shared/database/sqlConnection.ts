export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes any number of statements without parameters. */
  executeScript(sql: string): Promise<void>;
  /** Executes one statement and returns its rows as arrays of column values. */
  executeStatement(sql: string, parameters: SqlValue[]): Promise<unknown[][]>;
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK's error would then hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
