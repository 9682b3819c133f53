import AsyncStorage from '@react-native-async-storage/async-storage';

import { createMemoryTokenStorage } from '@dev/memoryTokenStorage';
import { createErrorResponse, createTestAccessServer } from '@dev/testing/testAccessServer';
import { createTestBilling, OWNED_ENTITLEMENT } from '@dev/testing/testBilling';

import { createApiSession } from './apiSession';
import { getAccessStatus } from '../domain/access';

const RESETS_ON = '2027-01-14T09:00:00Z';
const createAnswer = () =>
  Response.json({ text: 'Oats', usage: { asksUsed: 7, resetsOn: RESETS_ON } });
const createUnauthorized = () => createErrorResponse(401, 'unauthorized');
const createForbidden = () => createErrorResponse(403, 'full_access_required');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') }));

/** A session that has refreshed once, and so made one token request if it has a receipt. */
async function startSession(storeEntitlement = OWNED_ENTITLEMENT) {
  const handleAsk = jest.fn<Response, [Request]>(createAnswer);
  const server = createTestAccessServer(handleAsk);
  const services = {
    api: server.api,
    billing: createTestBilling(storeEntitlement),
    tokenStorage: createMemoryTokenStorage(),
  };
  const session = createApiSession(services);
  await session.refreshEntitlement();
  return {
    ...services,
    session,
    server,
    handleAsk,
    askQuestion: () =>
      session.sendMeteredRequest('asks', (client) =>
        client.POST('/ai/ask', { body: { text: 'What has fibre?' } }),
      ),
    getStatus: () => getAccessStatus(session.accessStore.getState(), new Date()),
    getUsage: () => session.accessStore.getState().entitlement?.usage.asks,
  };
}

describe('refreshEntitlement', () => {
  test('neither sends nor creates an install id without a subscription', async () => {
    const { server } = await startSession({ state: 'none' });

    expect(server.tokenRequests).toEqual([]);
    expect(await AsyncStorage.getItem('installId')).toBeNull();
  });

  test('sends the receipt and the same install id with every token request', async () => {
    const { session, server } = await startSession();

    await session.refreshEntitlement();

    const expectedRequest = {
      installId: await AsyncStorage.getItem('installId'),
      receipt: { store: 'play_store', token: 'test-purchase-token' },
    };
    expect(server.tokenRequests).toEqual([expectedRequest, expectedRequest]);
  });

  test('keeps access during a store outage', async () => {
    const { session, server, getStatus } = await startSession();
    server.isStoreAvailable = false;

    await expect(session.refreshEntitlement()).rejects.toMatchObject({ status: 503 });

    expect(getStatus()).toBe('active');
  });

  test('succeeds after an earlier refresh failed', async () => {
    const { session, server } = await startSession();
    server.isStoreAvailable = false;
    await session.refreshEntitlement().catch(() => undefined);
    server.isStoreAvailable = true;

    await expect(session.refreshEntitlement()).resolves.toBeUndefined();
  });

  test('deletes the token when the store stops listing the subscription', async () => {
    const { session, billing, tokenStorage } = await startSession();
    billing.setEntitlement({ state: 'none' });

    await session.refreshEntitlement();

    expect(await tokenStorage.readToken()).toBeNull();
  });
});

describe('the cached entitlement', () => {
  test('is available to the next session without a request', async () => {
    const { api, billing, tokenStorage } = await startSession();
    const { accessStore } = createApiSession({ api, billing, tokenStorage });

    await accessStore.persist.rehydrate();

    expect(getAccessStatus(accessStore.getState(), new Date())).toBe('active');
  });

  test('does not outlive its storage', async () => {
    const { session, getStatus } = await startSession();
    await AsyncStorage.clear();

    await session.accessStore.persist.rehydrate();

    expect(getStatus()).toBe('none');
  });
});

describe('the token', () => {
  test('is sent as a bearer token and reused while it is valid', async () => {
    const { askQuestion, handleAsk, server, tokenStorage } = await startSession();
    jest.setSystemTime(new Date('2027-01-10T12:13:00Z'));

    await askQuestion();

    const authorization = handleAsk.mock.lastCall?.[0].headers.get('Authorization');
    expect(authorization).toBe(`Bearer ${await tokenStorage.readToken()}`);
    expect(server.tokenRequests).toHaveLength(1);
  });

  test('is replaced in the last minute before it expires', async () => {
    const { askQuestion, server } = await startSession();
    jest.setSystemTime(new Date('2027-01-10T12:14:30Z'));

    await askQuestion();

    expect(server.tokenRequests).toHaveLength(2);
  });

  test('is replaced when the keychain cannot be read', async () => {
    const { askQuestion, tokenStorage } = await startSession();
    jest.spyOn(tokenStorage, 'readToken').mockRejectedValue(new Error('decryption failed'));

    await expect(askQuestion()).resolves.toMatchObject({ text: 'Oats' });
  });
});

describe('a 401', () => {
  test('to three concurrent requests causes one token refresh', async () => {
    const { askQuestion, handleAsk, server, tokenStorage } = await startSession();
    const rejectedHeader = `Bearer ${await tokenStorage.readToken()}`;
    handleAsk.mockImplementation(({ headers }) =>
      headers.get('Authorization') === rejectedHeader ? createUnauthorized() : createAnswer(),
    );

    const answers = await Promise.all([askQuestion(), askQuestion(), askQuestion()]);

    expect(answers.map(({ text }) => text)).toEqual(['Oats', 'Oats', 'Oats']);
    expect(server.tokenRequests).toHaveLength(2);
  });

  test('is retried only once', async () => {
    const { askQuestion, handleAsk } = await startSession();
    handleAsk.mockImplementation(createUnauthorized);

    await expect(askQuestion()).rejects.toMatchObject({ status: 401 });

    expect(handleAsk).toHaveBeenCalledTimes(2);
  });
});

describe('a 403', () => {
  test('keeps access when a new token shows that the subscription renewed', async () => {
    const { askQuestion, handleAsk, getStatus } = await startSession();
    handleAsk.mockImplementationOnce(createForbidden);

    await askQuestion();

    expect(getStatus()).toBe('active');
  });

  test('ends access when it repeats with a new token', async () => {
    const { askQuestion, handleAsk, getStatus } = await startSession();
    handleAsk.mockImplementation(createForbidden);

    await expect(askQuestion()).rejects.toMatchObject({ status: 403 });

    expect(getStatus()).toBe('expired');
  });

  test('leaves access unverified during a store outage', async () => {
    const { askQuestion, handleAsk, server, getStatus } = await startSession();
    handleAsk.mockImplementation(createForbidden);
    server.isStoreAvailable = false;

    await expect(askQuestion()).rejects.toMatchObject({ status: 503 });

    expect(getStatus()).toBe('unverified');
  });
});

describe('usage', () => {
  test('mirrors a successful response', async () => {
    const { askQuestion, getUsage } = await startSession();

    await askQuestion();

    expect(getUsage()).toEqual({ used: 7, limit: 50, resetsOn: RESETS_ON });
  });

  test('reaches the limit on quota_exceeded', async () => {
    const { askQuestion, handleAsk, getUsage } = await startSession();
    handleAsk.mockReturnValue(createErrorResponse(429, 'quota_exceeded', RESETS_ON));

    await expect(askQuestion()).rejects.toMatchObject({ status: 429 });

    expect(getUsage()).toEqual({ used: 50, limit: 50, resetsOn: RESETS_ON });
  });

  test('is unchanged by rate_limited', async () => {
    const { askQuestion, handleAsk, getUsage } = await startSession();
    handleAsk.mockReturnValue(createErrorResponse(429, 'rate_limited'));

    await expect(askQuestion()).rejects.toMatchObject({ status: 429 });

    expect(getUsage()).toEqual({ used: 0, limit: 50, resetsOn: null });
  });
});
