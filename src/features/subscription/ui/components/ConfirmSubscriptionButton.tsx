import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/Toast';

import { useRefreshEntitlement } from '../../application/useEntitlementRefresh';

/** Retries the server's verification of a subscription that the store reports. */
export function ConfirmSubscriptionButton() {
  const { refreshEntitlement, isRefreshing } = useRefreshEntitlement();
  const showFailure = () => showToast('Still can’t confirm it. Try again in a little while.');
  return (
    <Button
      label={isRefreshing ? 'Confirming…' : 'Try again'}
      isLoading={isRefreshing}
      onPress={() => refreshEntitlement(undefined, { onError: showFailure })}
    />
  );
}
