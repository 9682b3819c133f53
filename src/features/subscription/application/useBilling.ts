import { useMutation, useQuery } from '@tanstack/react-query';

import type { PurchaseResult } from '@/shared/services/billing';
import { useServices } from '@/shared/services/services';
import { useIsOnline } from '@/shared/services/useIsOnline';

import { useApiSession } from './useApiSession';
import { useRefreshEntitlement } from './useEntitlementRefresh';

export function useOffer() {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['offer'],
    queryFn: () => billing.getOffer(),
    enabled: useIsOnline(),
    // The price can change with the store account, so an earlier one is never displayed.
    gcTime: 0,
  });
}

type BillingOutcome = PurchaseResult | 'restored' | 'notFound';

/** Buys or restores the subscription, then has the server verify it. */
export function useBillingAction() {
  const { billing } = useServices();
  const { accessStore, refreshEntitlement } = useApiSession();

  async function purchasePlan(): Promise<BillingOutcome> {
    const result = await billing.purchase();
    // The store may have charged the user, so a failed verification is not a failed purchase.
    if (result !== 'cancelled') await refreshEntitlement().catch(() => undefined);
    return result;
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    if ((await billing.restore()) === 'cancelled') return 'cancelled';
    await refreshEntitlement();
    return accessStore.getState().entitlement?.fullAccess ? 'restored' : 'notFound';
  }

  return useMutation({
    mutationFn: (action: 'purchase' | 'restore') =>
      action === 'purchase' ? purchasePlan() : restorePurchases(),
    meta: { errorToast: false },
  });
}

export function useManageSubscription() {
  const { billing } = useServices();
  const { refreshEntitlement } = useRefreshEntitlement();
  return useMutation({
    mutationFn: () => billing.manage(),
    // The App Store's sheet closes without a resume event.
    onSuccess: () => refreshEntitlement(),
    meta: { errorToast: false },
  });
}
