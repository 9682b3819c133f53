import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** Applies SQLx's defaults (local socket, current user), which differ from node-postgres's. */
async function runQuery(databaseUrl: URL, text: string, values: string[] = []): Promise<number> {
  const url = new URL(databaseUrl);
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.5432`),
  );
  if (!url.host && !url.searchParams.has('host') && socketDirectory) {
    url.searchParams.set('host', socketDirectory);
  }
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER ?? userInfo().username);
  }
  const client = new Client({ connectionString: url.href, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rowCount ?? 0;
  } finally {
    await client.end();
  }
}

function getDatabaseName(databaseUrl: URL): string {
  return decodeURIComponent(databaseUrl.pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: URL, name: string): URL {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url;
}

export async function createDatabaseIfMissing(databaseUrl: URL): Promise<void> {
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  if ((await runQuery(adminUrl, 'SELECT FROM pg_database WHERE datname = $1', [name])) === 0) {
    await runQuery(adminUrl, `CREATE DATABASE ${escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: URL): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runQuery(adminUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}

export async function hasFoods(databaseUrl: URL): Promise<boolean> {
  const tableCount = await runQuery(databaseUrl, "SELECT FROM pg_tables WHERE tablename = 'foods'");
  return tableCount > 0 && (await runQuery(databaseUrl, 'SELECT FROM foods LIMIT 1')) > 0;
}
