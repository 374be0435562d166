import { noop } from 'es-toolkit';
import {
  DEFAULT_SUBSCRIPTION_DETAILS,
  splitStoreEntitlement,
  subscriptionDetailsSchema,
  type SubscriptionDetails,
} from '../../domain/pro/subscription';
import type { Services } from '../../services';
import type { DataStores, ReadonlyStore } from '../types';

/** `unconfirmed`: the store accepted the purchase but does not report the entitlement yet. */
export type PurchaseResult =
  'purchased' | 'unconfirmed' | 'pending' | 'purchaseCancelled' | 'purchaseFailed';

export type RestoreResult = 'restored' | 'nothingToRestore' | 'restoreCancelled' | 'restoreFailed';

/** Keeps `entitlement` in step with the App Store. No method rejects. */
export interface SubscriptionStore extends ReadonlyStore<SubscriptionDetails> {
  /** Resolves to false, leaving the cache unchanged, if the store gives no answer. */
  refreshEntitlement(): Promise<boolean>;
  purchaseProduct(productId: string): Promise<PurchaseResult>;
  restorePurchases(): Promise<RestoreResult>;
  /** Refreshes now, and on foreground, reconnect and store updates. Returns a stop function. */
  startRefreshing(): () => void;
}

type SubscriptionContext = Pick<Services, 'billing' | 'clock' | 'connectivity' | 'lifecycle'> &
  Pick<DataStores, 'entitlement' | 'persistence'>;

export const createSubscriptionStore = (context: SubscriptionContext): SubscriptionStore => {
  const { billing, clock, connectivity, lifecycle, entitlement, persistence } = context;
  const { updateState: updateDetails, ...details } = persistence.createDocumentStore(
    'subscription',
    subscriptionDetailsSchema,
    DEFAULT_SUBSCRIPTION_DETAILS,
  );
  let lastStartedSequence = 0;
  let lastAppliedSequence = 0;

  const refreshEntitlement = async () => {
    lastStartedSequence += 1;
    const sequence = lastStartedSequence;
    const storeEntitlement = await billing?.getEntitlement().catch(() => null);
    if (!storeEntitlement) {
      return false;
    }
    // Answers can arrive out of order; the most recently requested one wins.
    if (sequence > lastAppliedSequence) {
      lastAppliedSequence = sequence;
      const update = splitStoreEntitlement(
        storeEntitlement,
        entitlement.getState(),
        clock.getTime(),
      );
      updateDetails(update.details);
      entitlement.updateState(update.entitlement);
    }
    return true;
  };

  const purchaseProduct = async (productId: string): Promise<PurchaseResult> => {
    const outcome = await billing?.purchase(productId).catch(() => null);
    switch (outcome) {
      case 'purchased':
        await refreshEntitlement();
        return entitlement.getState().isPro ? 'purchased' : 'unconfirmed';
      case 'pending':
        return 'pending';
      case 'cancelled':
        return 'purchaseCancelled';
      default:
        return 'purchaseFailed';
    }
  };

  const restorePurchases = async (): Promise<RestoreResult> => {
    const outcome = await billing?.restore().catch(() => null);
    if (outcome === 'cancelled') {
      return 'restoreCancelled';
    }
    if (!outcome || !(await refreshEntitlement())) {
      return 'restoreFailed';
    }
    return entitlement.getState().isPro ? 'restored' : 'nothingToRestore';
  };

  const startRefreshing = () => {
    if (!billing) {
      return noop;
    }
    const stopFunctions = [
      billing.subscribe(refreshEntitlement),
      lifecycle.subscribe(isForeground => isForeground && refreshEntitlement()),
      connectivity.subscribe(isOnline => isOnline && refreshEntitlement()),
    ];
    void refreshEntitlement();
    return () => stopFunctions.forEach(stop => stop());
  };

  return { ...details, refreshEntitlement, purchaseProduct, restorePurchases, startRefreshing };
};
