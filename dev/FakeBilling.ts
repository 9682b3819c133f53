import type { Billing, StoreEntitlement } from '@/shared/services/billing';
import { showToast } from '@/shared/ui/Toast';
// Not AsyncStorage: "Delete all data" clears that, and a store subscription outlives it.
import storeAccount from 'expo-sqlite/kv-store';

const PURCHASE_TOKEN_KEY = 'fakeBillingPurchaseToken';

/** Buys from the mock server's Play Store, so that the real server verifies each receipt. */
export class FakeBilling implements Billing {
  constructor(private readonly mockServerUrl: string) {}

  async getOffer() {
    return { price: '£9.99' };
  }

  async purchase() {
    const response = await this.sendCommand('/dev/subscriptions');
    const { purchaseToken }: { purchaseToken: string } = await response.json();
    await storeAccount.setItemAsync(PURCHASE_TOKEN_KEY, purchaseToken);
    return 'purchased' as const;
  }

  async restore() {
    return 'restored' as const;
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    const token = await storeAccount.getItemAsync(PURCHASE_TOKEN_KEY);
    return token ? { state: 'owned', receipt: { store: 'play_store', token } } : { state: 'none' };
  }

  async manage() {
    showToast('A release build opens the store here. Use the developer panel instead.');
  }

  addListener() {
    return () => undefined;
  }

  /** Keeps the receipt, so that it is the server that refuses it. */
  async expireSubscription(): Promise<void> {
    const token = await storeAccount.getItemAsync(PURCHASE_TOKEN_KEY);
    if (!token) throw new Error('There is no subscription to expire');
    await this.sendCommand(`/dev/subscriptions/${token}/expire`);
  }

  private async sendCommand(path: string): Promise<Response> {
    const response = await fetch(this.mockServerUrl + path, { method: 'POST' });
    if (!response.ok) throw new Error(`POST ${path} failed with status ${response.status}`);
    return response;
  }
}

export function createFakeBilling(mockServerUrl: string): Billing {
  return new FakeBilling(mockServerUrl);
}
