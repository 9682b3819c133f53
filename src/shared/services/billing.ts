import type { ApiSchemas } from '../api/apiClient';

export interface Offer {
  /** The price of three months, formatted by the store in the buyer's currency. */
  price: string;
}

/** `pending` awaits a parent's approval or a delayed payment. */
export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** What the store reports on the device. Only the server turns a receipt into Full Access. */
export type StoreEntitlement =
  { state: 'owned'; receipt: ApiSchemas['Receipt'] } | { state: 'pending' | 'none' };

/** The three-month plan in the device's store. Every method rejects when the store fails. */
export interface Billing {
  /** Resolves to null when the store does not sell the plan to this device. */
  getOffer(): Promise<Offer | null>;
  purchase(): Promise<PurchaseResult>;
  /** Synchronizes purchases with the store, which can ask the user to sign in. */
  restore(): Promise<'restored' | 'cancelled'>;
  getEntitlement(): Promise<StoreEntitlement>;
  /** Opens the store's subscription management. */
  manage(): Promise<void>;
  /** Reports changes outside `purchase`, such as a renewal. Returns the unsubscribe function. */
  addListener(onChange: () => void): () => void;
}
