import { maxBy } from 'es-toolkit';
import { PRODUCT_IDS, type Plan } from '../../contract/products';
import type { Spec as NativeBilling } from '../specs/NativeBilling';
import type { StoreEntitlement } from '../types/billing';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import {
  parseProducts,
  parsePurchaseResult,
  parseStatuses,
  parseSyncResult,
  parseTransactions,
  type SubscriptionStatus,
  type Transaction,
} from './storeKitReplies';

type ProTransaction = Transaction & { expiresAtMs: number; subscriptionGroupId: string };

const PLANS = Object.keys(PRODUCT_IDS) as Plan[];
const PRO_PRODUCT_IDS: string[] = Object.values(PRODUCT_IDS);
const LAPSED_STATES: SubscriptionStatus['state'][] = ['expired', 'revoked', 'inBillingRetryPeriod'];

const FREE_ENTITLEMENT: StoreEntitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
  isInGracePeriod: false,
  receipt: null,
  renewalInfo: null,
};

const isProTransaction = (transaction: Transaction): transaction is ProTransaction =>
  transaction.isVerified &&
  transaction.revokedAtMs === null &&
  transaction.expiresAtMs !== null &&
  transaction.subscriptionGroupId !== null &&
  PRO_PRODUCT_IDS.includes(transaction.productId);

/** During a grace period, `expiresAt` is the end of the grace period. */
function toProEntitlement(
  transaction: ProTransaction,
  status: SubscriptionStatus | undefined,
): StoreEntitlement {
  const renewalInfo = status?.renewalInfo.isVerified ? status.renewalInfo : undefined;
  const isInGracePeriod = status?.state === 'inGracePeriod';
  const gracePeriodEndMs = isInGracePeriod ? renewalInfo?.gracePeriodExpiresAtMs : null;
  return {
    isPro: true,
    productId: transaction.productId,
    expiresAt: new Date(gracePeriodEndMs ?? transaction.expiresAtMs).toISOString(),
    willRenew: renewalInfo?.willAutoRenew ?? false,
    isInGracePeriod,
    receipt: transaction.jws,
    renewalInfo: renewalInfo?.jws ?? null,
  };
}

export function createStoreKitBilling(
  nativeModule: NativeBilling,
  { clock, connectivity }: { clock: Clock; connectivity: Connectivity },
): Billing {
  /** Finishes renewals, Ask to Buy approvals and purchases made on other devices. */
  async function finishVerifiedTransactions() {
    const transactions = parseTransactions(await nativeModule.getUnfinishedTransactions());
    for (const transaction of transactions.filter(({ isVerified }) => isVerified)) {
      await nativeModule.finishTransaction(transaction.id);
    }
  }

  /** Resolves to undefined if the lookup fails: unlike entitlements, it can need the network. */
  async function findStatus({ id, subscriptionGroupId }: ProTransaction) {
    const statuses = await nativeModule
      .getSubscriptionStatuses(subscriptionGroupId)
      .then(parseStatuses, () => []);
    return statuses.find(status => status.transactionId === id);
  }

  return {
    async getProducts() {
      const products = parseProducts(await nativeModule.getProducts(PRO_PRODUCT_IDS));
      return PLANS.flatMap(plan => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[plan]);
        return product ? [{ ...product, plan }] : [];
      });
    },

    async purchase(productId) {
      const reply = parsePurchaseResult(await nativeModule.purchase(productId));
      if (reply.result !== 'success') {
        return reply.result === 'pending' ? 'pending' : 'cancelled';
      }
      if (!reply.transaction.isVerified) {
        throw new Error(`StoreKit could not verify the transaction for ${productId}.`);
      }
      await nativeModule.finishTransaction(reply.transaction.id);
      return 'purchased';
    },

    async restore() {
      const { isCancelled } = parseSyncResult(await nativeModule.syncPurchases());
      // StoreKit also reports a cancellation when the device has no connection.
      if (isCancelled && !connectivity.isOnline()) {
        throw new Error('AppStore.sync() failed while offline.');
      }
      return isCancelled ? 'cancelled' : 'completed';
    },

    async getEntitlement() {
      await finishVerifiedTransactions();
      const transactions = parseTransactions(await nativeModule.getCurrentEntitlements());
      const transaction = maxBy(
        transactions.filter(isProTransaction),
        ({ expiresAtMs }) => expiresAtMs,
      );
      if (!transaction) {
        if (!connectivity.isOnline()) {
          throw new Error('Inconclusive entitlement: no current transaction while offline.');
        }
        return FREE_ENTITLEMENT;
      }

      const status = await findStatus(transaction);
      if (status && LAPSED_STATES.includes(status.state)) {
        return FREE_ENTITLEMENT;
      }
      // Only the status distinguishes a grace period from a stale cached transaction.
      if (!status && transaction.expiresAtMs <= clock.getTime()) {
        throw new Error('Inconclusive entitlement: expired transaction without a status.');
      }
      return toProEntitlement(transaction, status);
    },

    showManageSubscriptions: () => nativeModule.showManageSubscriptions(),

    subscribe(listener) {
      const subscription = nativeModule.onTransactionUpdate(listener);
      return () => subscription.remove();
    },
  };
}
