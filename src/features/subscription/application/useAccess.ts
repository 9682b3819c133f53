import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useApiSession } from './useApiSession';
import { getAccessStatus, type AccessStatus, type CachedEntitlement } from '../domain/access';
import { FAIR_USE_LIMITS, getCurrentUsage, type MeteredFeature, type Usage } from '../domain/usage';

const MINUTE_MS = 60_000;

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  // Timers do not run in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Lets a limit reset, or a cached entitlement expire, while its screen is open. */
function useCurrentMinute(): Date {
  const minute = useSyncExternalStore(subscribeToMinutes, () => Math.floor(Date.now() / MINUTE_MS));
  return new Date(minute * MINUTE_MS);
}

export interface Access {
  status: AccessStatus;
  entitlement: CachedEntitlement | null;
}

export function useAccess(): Access {
  const state = useStore(useApiSession().accessStore);
  return { status: getAccessStatus(state, useCurrentMinute()), entitlement: state.entitlement };
}

export function useUsage(feature: MeteredFeature): Usage {
  const usage = useStore(useApiSession().accessStore, (state) => state.entitlement?.usage[feature]);
  const now = useCurrentMinute();
  if (!usage) return { used: 0, limit: FAIR_USE_LIMITS[feature], resetsOn: null };
  return getCurrentUsage(usage, now);
}
