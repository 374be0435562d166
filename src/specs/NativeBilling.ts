import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/**
 * StoreKit 2. A method rejects when its StoreKit call throws, except for a cancellation.
 *
 * Transaction: `{ id, productId, isVerified, jws, expiresAtMs, revokedAtMs, subscriptionGroupId }`.
 * `id` is a decimal string. Times are epoch milliseconds. The last three fields are nullable.
 *
 * Status: `{ state, transactionId, renewalInfo }`. `state` is a
 * `Product.SubscriptionInfo.RenewalState` member name or "unknown". `renewalInfo` is
 * `{ isVerified, jws, willAutoRenew, gracePeriodExpiresAtMs }`.
 */
export interface Spec extends TurboModule {
  /** JSON: `{ id, displayPrice }[]`. Unknown ids are omitted. */
  getProducts(productIds: string[]): Promise<string>;
  /** JSON: `{ result: "success", transaction }` or `{ result: "pending" | "userCancelled" }`. */
  purchase(productId: string): Promise<string>;
  /** Calls `AppStore.sync()`, which prompts for sign-in. JSON: `{ isCancelled }`. */
  syncPurchases(): Promise<string>;
  /** JSON: `Transaction[]`. */
  getCurrentEntitlements(): Promise<string>;
  /** JSON: `Status[]`. */
  getSubscriptionStatuses(subscriptionGroupId: string): Promise<string>;
  /** JSON: `Transaction[]`. */
  getUnfinishedTransactions(): Promise<string>;
  /** Has no effect if the transaction is already finished. */
  finishTransaction(transactionId: string): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  /** Fires for each element of `Transaction.updates`. An event without a listener is dropped. */
  readonly onTransactionUpdate: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.get<Spec>('NativeBilling');
