import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/shared/services/services';

import { useApiSession } from './useApiSession';

const REFRESH_KEY = ['refreshEntitlement'];

/** `isRefreshing` is true during any caller's refresh. A failed one keeps the cached entitlement. */
export function useRefreshEntitlement() {
  const { mutate } = useMutation({
    mutationKey: REFRESH_KEY,
    mutationFn: useApiSession().refreshEntitlement,
    meta: { errorToast: false },
  });
  const isRefreshing = useIsMutating({ mutationKey: REFRESH_KEY }) > 0;
  return { refreshEntitlement: mutate, isRefreshing };
}

/** Loads the cached entitlement; refreshes it at start and on resume, reconnect or billing change. */
export function useEntitlementRefresh(): void {
  const { billing, network } = useServices();
  const { accessStore } = useApiSession();
  const { refreshEntitlement } = useRefreshEntitlement();

  useEffect(() => {
    const hydration = accessStore.persist.rehydrate();
    const refreshIfOnline = async () => {
      await hydration;
      // Offline, the store cannot know of a renewal and would report the subscription as ended.
      if (network.isOnline()) refreshEntitlement();
    };
    let wasOnline = network.isOnline();
    const removeNetworkListener = network.addListener(() => {
      if (!wasOnline) void refreshIfOnline();
      wasOnline = network.isOnline();
    });
    const removeBillingListener = billing.addListener(refreshIfOnline);
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshIfOnline();
    });
    void refreshIfOnline();
    return () => {
      removeNetworkListener();
      removeBillingListener();
      appStateSubscription.remove();
    };
  }, [accessStore, billing, network, refreshEntitlement]);
}
