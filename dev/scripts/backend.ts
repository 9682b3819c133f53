import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import path from 'node:path';

import { startMockServer, type ServiceEnvironment } from '../mock-server';
import type { DevPorts } from '../ports';
import { hasFoods } from './postgres';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SAMPLE_CATALOG = path.join(ROOT_DIRECTORY, 'dev/sample-data/sample-catalog.csv');
const CARGO_RUN = ['run', '--manifest-path', 'server/Cargo.toml', '--'];
// Parallel end-to-end tests all connect from one address.
const REQUEST_LIMIT = '100000';

interface BackendOptions {
  databaseUrl: URL;
  host: string;
  ports: DevPorts;
}

/** A service is replaced whole, so that real credentials never combine with a mock's address. */
function isConfiguredByDeveloper(service: ServiceEnvironment): boolean {
  return Object.keys(service).some((name) => name in process.env);
}

/**
 * Starts the mock server, then the production server on an existing database, with the sample
 * catalog if it is empty.
 */
export async function startBackend({
  databaseUrl,
  host,
  ports,
}: BackendOptions): Promise<ChildProcess> {
  const mockServices = await startMockServer(host, ports);
  const mockVariables = mockServices
    .filter((service) => !isConfiguredByDeveloper(service))
    .flatMap((service) => Object.entries(service));
  const env = {
    TOKEN_SECRET: randomBytes(32).toString('hex'),
    FOOD_REQUESTS_PER_MINUTE: REQUEST_LIMIT,
    ACCESS_REQUESTS_PER_MINUTE: REQUEST_LIMIT,
    REPORT_REQUESTS_PER_HOUR: REQUEST_LIMIT,
    ...Object.fromEntries(mockVariables),
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    LISTEN_ADDRESS: `${host}:${ports.server}`,
    CORS_ORIGINS: `http://localhost:${ports.bundler},http://127.0.0.1:${ports.bundler}`,
  };
  const options = { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' } as const;
  if (!(await hasFoods(databaseUrl))) {
    execFileSync('cargo', [...CARGO_RUN, 'import-foods', 'csv', SAMPLE_CATALOG], options);
  }
  return spawn('cargo', [...CARGO_RUN, 'serve'], options);
}
