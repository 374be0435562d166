import type { Plan } from '../../contract/products';
import type { Timestamp } from './records';

export interface Entitlement {
  isPro: boolean;
  productId: string | null;
  expiresAt: Timestamp | null;
  lastVerifiedAt: Timestamp;
}

export interface Product {
  id: string;
  plan: Plan;
  /** Localised price as formatted by the store. */
  displayPrice: string;
}

/** The store's current subscription state. */
export interface StoreEntitlement extends Omit<Entitlement, 'lastVerifiedAt'> {
  willRenew: boolean;
  isInGracePeriod: boolean;
  /** Signed transaction (JWS), verified by the server. */
  receipt: string | null;
  /** Signed renewal info (JWS), which proves a grace period. */
  renewalInfo: string | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';
export type RestoreOutcome = 'completed' | 'cancelled';

/** The free-tier cap that blocked an action. */
export type FreeLimit = 'lists' | 'items';
