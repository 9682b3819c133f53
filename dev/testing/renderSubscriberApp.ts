import { updateSettings } from '@/features/preferences/infrastructure/settingsQueries';
import type { MeteredFeature, Usage } from '@/features/subscription/domain/usage';
import type { NetworkStatus } from '@/shared/services/services';
import { act } from '@testing-library/react-native';

import { advanceTime, renderApp } from './renderApp';
import { createTestAccessServer, type RequestHandler } from './testAccessServer';
import { createTestBilling, OWNED_ENTITLEMENT } from './testBilling';

type SubscriberOptions = Parameters<typeof renderApp>[0] & {
  /** Answers every request except those for the token and the entitlement. */
  handleRequest?: RequestHandler;
  isAiEnabled?: boolean;
  usage?: Partial<Record<MeteredFeature, Usage>>;
};

function createTestNetwork() {
  let isOnline = true;
  const listeners = new Set<() => void>();
  const network: NetworkStatus = {
    isOnline: () => isOnline,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  async function setOnline(value: boolean): Promise<void> {
    isOnline = value;
    act(() => listeners.forEach((listener) => listener()));
    await advanceTime();
  }
  return { network, setOnline };
}

/** Renders the app online, with verified Full Access and, by default, AI turned on. */
export async function renderSubscriberApp({
  handleRequest,
  isAiEnabled = true,
  usage,
  services,
  seedJournal,
  ...options
}: SubscriberOptions = {}) {
  const billing = createTestBilling(OWNED_ENTITLEMENT);
  const server = createTestAccessServer(handleRequest);
  server.entitlement = { ...server.entitlement, usage: { ...server.entitlement.usage, ...usage } };
  const { network, setOnline } = createTestNetwork();
  const app = await renderApp({
    ...options,
    services: { billing, network, api: server.api, ...services },
    async seedJournal(database) {
      await updateSettings(database, { aiEnabled: isAiEnabled });
      await seedJournal?.(database);
    },
  });
  await advanceTime();
  return { ...app, billing, server, setOnline };
}
