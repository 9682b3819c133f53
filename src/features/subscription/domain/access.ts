import type { StoreEntitlement } from '@/shared/services/billing';
import type { Timestamp } from '@/shared/utils/dates';

import type { MeteredFeature, Usage } from './usage';

/** The server's latest answer. */
export interface CachedEntitlement {
  fullAccess: boolean;
  expiresAt: Timestamp | null;
  willRenew: boolean | null;
  usage: Record<MeteredFeature, Usage>;
  checkedAt: Timestamp;
}

export interface AccessState {
  storeState: StoreEntitlement['state'];
  entitlement: CachedEntitlement | null;
}

export const INITIAL_ACCESS_STATE: AccessState = { storeState: 'none', entitlement: null };

/** `unverified`: the store reports a subscription that the server has not confirmed recently. */
export type AccessStatus = 'active' | 'unverified' | 'pending' | 'expired' | 'none';

const CACHE_VALIDITY_MS = 3 * 24 * 60 * 60 * 1000;

export function getAccessStatus({ storeState, entitlement }: AccessState, now: Date): AccessStatus {
  if (storeState === 'pending') return 'pending';
  if (!entitlement?.expiresAt) return storeState === 'owned' ? 'unverified' : 'none';
  // A subscription that renews stays valid past `expiresAt`, since the renewal may be unreported.
  const hasEnded = entitlement.willRenew === false && new Date(entitlement.expiresAt) <= now;
  if (!entitlement.fullAccess || hasEnded) return 'expired';
  const cacheAgeMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return cacheAgeMs <= CACHE_VALIDITY_MS ? 'active' : 'unverified';
}

/** Ends access at `now`, unless it had ended earlier. */
export function revokeAccess(state: AccessState, now: Date): AccessState {
  const { entitlement } = state;
  if (!entitlement?.expiresAt) return state;
  const endTime = Math.min(Date.parse(entitlement.expiresAt), now.getTime());
  const expiresAt = new Date(endTime).toISOString();
  return { ...state, entitlement: { ...entitlement, fullAccess: false, expiresAt } };
}

export function applyStoreState(
  state: AccessState,
  storeState: AccessState['storeState'],
  now: Date,
): AccessState {
  if (storeState !== 'owned') return { ...revokeAccess(state, now), storeState };
  // The server's answer about an earlier subscription does not apply to a new one.
  return state.storeState === 'owned' ? state : { storeState, entitlement: null };
}

export function applyUsage(
  state: AccessState,
  feature: MeteredFeature,
  changes: Partial<Usage>,
): AccessState {
  const { entitlement } = state;
  if (!entitlement) return state;
  const usage = { ...entitlement.usage, [feature]: { ...entitlement.usage[feature], ...changes } };
  return { ...state, entitlement: { ...entitlement, usage } };
}
