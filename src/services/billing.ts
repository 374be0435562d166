import type { Product, PurchaseOutcome, RestoreOutcome, StoreEntitlement } from '../types/billing';

/** Each method rejects if the store fails or is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Also rejects when the answer is inconclusive, so that the caller keeps its cached value. */
  getEntitlement(): Promise<StoreEntitlement>;
  showManageSubscriptions(): Promise<void>;
  /** Reports transaction updates from the store. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void;
}
