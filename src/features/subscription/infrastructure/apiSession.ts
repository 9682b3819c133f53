import createClient from 'openapi-fetch';

import { unwrapResponse, type ApiClient, type ApiSchemas } from '@/shared/api/apiClient';
import type { paths } from '@/shared/api/schema.generated';
import type { Services } from '@/shared/services/services';
import { getTimestamp } from '@/shared/utils/dates';

import { createAccessStore } from './accessStore';
import { ACCESS_REQUEST_TIMEOUT_MS, createInstallTokens } from './installTokens';
import { applyStoreState, applyUsage, revokeAccess } from '../domain/access';
import type { MeteredFeature } from '../domain/usage';

type ApiResult<Data> = Parameters<typeof unwrapResponse<Data>>[0];
/** Can be called twice, so it must build its request each time. */
type SendRequest<Data> = (client: ApiClient) => Promise<ApiResult<Data>>;
type MeteredResponse = { usage: ApiSchemas['ScanUsage'] | ApiSchemas['AskUsage'] };

export type ApiSession = ReturnType<typeof createApiSession>;

/** Sends the requests that need a token, and keeps the cached entitlement in step with them. */
export function createApiSession(services: Pick<Services, 'api' | 'billing' | 'tokenStorage'>) {
  const { api, billing, tokenStorage } = services;
  const tokens = createInstallTokens(services);
  const accessStore = createAccessStore();
  let lastRefresh = Promise.resolve();

  const createAuthorizedClient = (token: string) =>
    createClient<paths>({ ...api, headers: { Authorization: `Bearer ${token}` } });

  async function verifyEntitlement(): Promise<void> {
    const { state: storeState } = await billing.getEntitlement();
    accessStore.setState((state) => applyStoreState(state, storeState, new Date()));
    // Without a subscription the server is not contacted, so it receives no install id.
    if (storeState !== 'owned') return tokenStorage.deleteToken();
    const client = createAuthorizedClient(await tokens.refreshToken());
    const entitlement = unwrapResponse(
      await client.GET('/entitlement', { signal: AbortSignal.timeout(ACCESS_REQUEST_TIMEOUT_MS) }),
    );
    accessStore.setState({ entitlement: { ...entitlement, checkedAt: getTimestamp() } });
  }

  /**
   * Asks the store, then the server. A failure rejects and keeps the cached entitlement. Calls run
   * in order, so that an answer from before a purchase never overwrites one from after it.
   */
  function refreshEntitlement(): Promise<void> {
    lastRefresh = lastRefresh.then(verifyEntitlement, verifyEntitlement);
    return lastRefresh;
  }

  /** Repeats the request once with a new token after a 401, or a 403 that may predate a renewal. */
  async function sendRequest<Data>(send: SendRequest<Data>): Promise<ApiResult<Data>> {
    const token = await tokens.getToken();
    const result = await send(createAuthorizedClient(token));
    const { status } = result.response;
    if (status !== 401 && status !== 403) return result;

    const newToken = await tokens.getToken(token).catch((error: unknown) => {
      if (status === 403) accessStore.setState({ entitlement: null });
      throw error;
    });
    const retryResult = await send(createAuthorizedClient(newToken));
    if (retryResult.response.status === 403) {
      accessStore.setState((state) => revokeAccess(state, new Date()));
    }
    return retryResult;
  }

  /** Sends a request that counts towards fair use. Returns its body, or throws an ApiError. */
  async function sendMeteredRequest<Data extends MeteredResponse>(
    feature: MeteredFeature,
    send: SendRequest<Data>,
  ): Promise<Data> {
    const result = await sendRequest(send);
    if (result.error?.code === 'quota_exceeded') {
      const { resetsOn = null } = result.error;
      accessStore.setState((state) =>
        applyUsage(state, feature, { used: state.entitlement?.usage[feature].limit, resetsOn }),
      );
    }
    const data = unwrapResponse(result);
    const { usage } = data;
    const used = 'scansUsed' in usage ? usage.scansUsed : usage.asksUsed;
    accessStore.setState((state) => applyUsage(state, feature, { used, resetsOn: usage.resetsOn }));
    return data;
  }

  return { accessStore, refreshEntitlement, sendRequest, sendMeteredRequest };
}
