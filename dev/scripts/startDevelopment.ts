import { spawn } from 'node:child_process';
import path from 'node:path';

import { DEFAULT_BUNDLER_PORT, getDevPorts } from '../ports';
import { startBackend } from './backend';
import { createDatabaseIfMissing } from './postgres';

async function startDevelopment(): Promise<void> {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///platenote_dev');
  const ports = getDevPorts(Number(process.env.BUNDLER_PORT ?? DEFAULT_BUNDLER_PORT));
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    console.error(
      `PostgreSQL is not usable (${String(error)}): start it, or set DATABASE_URL to a server and role that can create databases.`,
    );
    process.exit(1);
  }

  // A phone on the local network must reach the server, so it listens on every interface.
  const server = await startBackend({ databaseUrl, host: '0.0.0.0', ports });
  const expoArguments = [
    'start',
    '--dev-client',
    '--port',
    String(ports.bundler),
    ...process.argv.slice(2),
  ];
  const bundler = spawn('expo', expoArguments, {
    cwd: path.resolve(__dirname, '..'),
    stdio: 'inherit',
  });

  const stopProcesses = (exitCode: number) => {
    server.kill();
    bundler.kill();
    process.exit(exitCode);
  };
  for (const child of [server, bundler]) child.on('exit', (code) => stopProcesses(code ?? 0));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => stopProcesses(0));
}

void startDevelopment();
