import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import express from 'express';

import type { DevPorts } from '../ports';
import { createMockInferenceRouter, MOCK_MODEL_NAME } from './inference';
import { createMockPlayStore } from './playStore';
import { startMockSmtpServer } from './smtp';

/** Git ignores this directory. */
const KEY_DIRECTORY = path.resolve(__dirname, '../../node_modules/.cache/platenote');

/** Environment variables that configure the server for one external service. */
export type ServiceEnvironment = Record<string, string>;

/** Starts the stand-ins in this process, and returns the server's configuration for each. */
export async function startMockServer(
  host: string,
  ports: DevPorts,
): Promise<ServiceEnvironment[]> {
  const baseUrl = `http://127.0.0.1:${ports.mockServer}`;
  const playStore = createMockPlayStore(baseUrl);
  const app = express().use(playStore.router, createMockInferenceRouter());
  await once(app.listen(ports.mockServer, host), 'listening');
  await startMockSmtpServer(ports.smtp);

  const serviceAccountFile = path.join(KEY_DIRECTORY, `service-account-${ports.mockServer}.json`);
  mkdirSync(KEY_DIRECTORY, { recursive: true });
  writeFileSync(serviceAccountFile, playStore.serviceAccountKey);
  return [
    { PLAY_STORE_API_URL: baseUrl, PLAY_STORE_SERVICE_ACCOUNT_FILE: serviceAccountFile },
    { INFERENCE_URL: `${baseUrl}/v1`, INFERENCE_MODEL: MOCK_MODEL_NAME },
    {
      SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
      REPORT_SENDER: 'server@example.com',
      REPORT_RECIPIENT: 'operator@example.com',
    },
  ];
}
