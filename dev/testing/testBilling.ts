import type { Billing, StoreEntitlement } from '@/shared/services/billing';

export const OWNED_ENTITLEMENT: StoreEntitlement = {
  state: 'owned',
  receipt: { store: 'play_store', token: 'test-purchase-token' },
};

export interface TestBilling extends Billing {
  /** Changes what the store reports and notifies the app, as a renewal or a refund does. */
  setEntitlement(entitlement: StoreEntitlement): void;
}

/** A store in which every purchase succeeds. */
export function createTestBilling(
  initialEntitlement: StoreEntitlement = { state: 'none' },
): TestBilling {
  let entitlement = initialEntitlement;
  const listeners = new Set<() => void>();
  return {
    getOffer: async () => ({ price: '£9.99' }),
    async purchase() {
      entitlement = OWNED_ENTITLEMENT;
      return 'purchased';
    },
    restore: async () => 'restored',
    getEntitlement: async () => entitlement,
    manage: async () => undefined,
    addListener(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
    setEntitlement(newEntitlement) {
      entitlement = newEntitlement;
      listeners.forEach((listener) => listener());
    },
  };
}
