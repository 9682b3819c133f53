import path from 'node:path';

import express from 'express';

import { getDevPorts } from '../ports';
import { startBackend } from './backend';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './postgres';

/** Serves the exported browser preview on `bundlerPort`, beside a server with a new database. */
async function startTestStack(bundlerPort: number): Promise<void> {
  const databaseUrl = replaceDatabaseName(
    new URL(process.env.TEST_DATABASE_URL ?? 'postgres:///postgres'),
    `platenote_e2e_${bundlerPort}`,
  );
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);

  const host = '127.0.0.1';
  express()
    .use(express.static(path.resolve(__dirname, '../dist')))
    .listen(bundlerPort, host);
  const server = await startBackend({ databaseUrl, host, ports: getDevPorts(bundlerPort) });
  server.on('exit', (code) => process.exit(code ?? 0));
}

void startTestStack(Number(process.argv[2]));
