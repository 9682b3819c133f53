import type { Billing } from '@/shared/services/billing';

import { requireStoreBillingModule, type StoreBillingModule } from '../../../modules/store-billing';

const PRODUCT_ID = 'full_access_3_months';
const BILLING_PERIOD = 'P3M';

export function createStoreBilling(
  storeModule: StoreBillingModule = requireStoreBillingModule(),
): Billing {
  // The paywall says "every 3 months", so a plan with another period is never sold.
  const findProduct = async () =>
    (await storeModule.getProducts(PRODUCT_ID)).find(({ period }) => period === BILLING_PERIOD);

  return {
    async getOffer() {
      const product = await findProduct();
      return product ? { price: product.displayPrice } : null;
    },
    async purchase() {
      const product = await findProduct();
      if (!product)
        throw new Error(`Product ${PRODUCT_ID} has no plan of period ${BILLING_PERIOD}`);
      return storeModule.purchase(PRODUCT_ID, product.offerToken ?? null);
    },
    restore: async () => ((await storeModule.synchronizePurchases()) ? 'restored' : 'cancelled'),
    async getEntitlement() {
      const purchases = await storeModule.getPurchases(PRODUCT_ID);
      const paidPurchase = purchases.find(({ isPending }) => !isPending);
      if (!paidPurchase) return { state: purchases.length > 0 ? 'pending' : 'none' };
      const { token, renewalInfo } = paidPurchase;
      return { state: 'owned', receipt: { store: storeModule.store, token, renewalInfo } };
    },
    manage: () => storeModule.showManageSubscription(PRODUCT_ID),
    addListener(onChange) {
      const subscription = storeModule.addListener('onPurchasesChanged', onChange);
      return () => subscription.remove();
    },
  };
}
