import { createStoreBilling } from './storeBilling';
import type { StoreBillingModule } from '../../../modules/store-billing';

const MONTHLY_PLAN = { displayPrice: '£3.99', period: 'P1M', offerToken: 'monthly' };
const THREE_MONTH_PLAN = { displayPrice: '£9.99', period: 'P3M', offerToken: 'three-month' };

function createBilling(overrides: Partial<StoreBillingModule>) {
  return createStoreBilling({
    store: 'play_store',
    getProducts: async () => [MONTHLY_PLAN, THREE_MONTH_PLAN],
    purchase: async () => 'purchased',
    synchronizePurchases: async () => true,
    getPurchases: async () => [],
    showManageSubscription: async () => undefined,
    addListener: () => ({ remove: () => undefined }),
    ...overrides,
  });
}

test('offers the price of the three-month plan', async () => {
  expect(await createBilling({}).getOffer()).toEqual({ price: '£9.99' });
});

test('offers nothing when the store has only a plan of another period', async () => {
  const billing = createBilling({ getProducts: async () => [MONTHLY_PLAN] });

  expect(await billing.getOffer()).toBeNull();
});

test('buys the three-month plan with its offer token', async () => {
  const purchase = jest.fn(async () => 'purchased' as const);

  await createBilling({ purchase }).purchase();

  expect(purchase).toHaveBeenCalledWith('full_access_3_months', 'three-month');
});

test('refuses to buy when the store has no three-month plan', async () => {
  const billing = createBilling({ getProducts: async () => [MONTHLY_PLAN] });

  await expect(billing.purchase()).rejects.toThrow('has no plan of period P3M');
});

test('includes the renewal info in an App Store receipt', async () => {
  const billing = createBilling({
    store: 'app_store',
    getPurchases: async () => [{ isPending: false, token: 'transaction', renewalInfo: 'renewal' }],
  });

  expect(await billing.getEntitlement()).toEqual({
    state: 'owned',
    receipt: { store: 'app_store', token: 'transaction', renewalInfo: 'renewal' },
  });
});

test('reports no receipt for a pending purchase', async () => {
  const billing = createBilling({ getPurchases: async () => [{ isPending: true, token: 'a' }] });

  expect(await billing.getEntitlement()).toEqual({ state: 'pending' });
});

test('prefers a paid purchase to a pending one', async () => {
  const billing = createBilling({
    getPurchases: async () => [
      { isPending: true, token: 'pending' },
      { isPending: false, token: 'paid' },
    ],
  });

  expect(await billing.getEntitlement()).toMatchObject({ receipt: { token: 'paid' } });
});

test('reports a cancelled sign-in as a cancelled restore', async () => {
  const billing = createBilling({ synchronizePurchases: async () => false });

  expect(await billing.restore()).toBe('cancelled');
});
