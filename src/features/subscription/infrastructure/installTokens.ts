import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { jwtDecode } from 'jwt-decode';
import createClient from 'openapi-fetch';

import { unwrapResponse } from '@/shared/api/apiClient';
import type { paths } from '@/shared/api/schema.generated';
import type { Services } from '@/shared/services/services';

const INSTALL_ID_KEY = 'installId';
/** Longer than the server's own timeout of 15 seconds. */
export const ACCESS_REQUEST_TIMEOUT_MS = 20_000;
/** Covers the upload of a request that starts just before the token expires. */
const EXPIRY_MARGIN_MS = 60_000;

async function getInstallId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(INSTALL_ID_KEY);
  if (storedId) return storedId;
  const installId = randomUUID();
  await AsyncStorage.setItem(INSTALL_ID_KEY, installId);
  return installId;
}

function isUnexpired(token: string): boolean {
  const { exp = 0 } = jwtDecode(token);
  return exp * 1000 - EXPIRY_MARGIN_MS > Date.now();
}

/** Obtains and stores the bearer token. Concurrent callers share one token request. */
export function createInstallTokens({
  api,
  billing,
  tokenStorage,
}: Pick<Services, 'api' | 'billing' | 'tokenStorage'>) {
  let pendingToken: Promise<string> | null = null;

  async function requestToken(): Promise<string> {
    const storeEntitlement = await billing.getEntitlement();
    const receipt = storeEntitlement.state === 'owned' ? storeEntitlement.receipt : undefined;
    const { token } = unwrapResponse(
      await createClient<paths>(api).POST('/installs/token', {
        body: { installId: await getInstallId(), receipt },
        signal: AbortSignal.timeout(ACCESS_REQUEST_TIMEOUT_MS),
      }),
    );
    await tokenStorage.writeToken(token);
    return token;
  }

  /** Makes the server verify the current receipt again. */
  function refreshToken(): Promise<string> {
    pendingToken ??= requestToken().finally(() => {
      pendingToken = null;
    });
    return pendingToken;
  }

  /** Returns the stored token, or a new one if it has expired or equals `rejectedToken`. */
  async function getToken(rejectedToken?: string): Promise<string> {
    // Android cannot decrypt the stored token after its keystore is reset; a new one replaces it.
    const token = await tokenStorage.readToken().catch(() => null);
    return token && token !== rejectedToken && isUnexpired(token) ? token : refreshToken();
  }

  return { getToken, refreshToken };
}
