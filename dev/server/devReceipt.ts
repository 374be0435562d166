const DEV_RECEIPT_PREFIX = 'dev-receipt:';

/** Returns a receipt that only the development API accepts. */
export const createDevReceipt = (subscriptionId: string): string =>
  DEV_RECEIPT_PREFIX + subscriptionId;

/** Returns the subscription id in `receipt`, or null if it is not a development receipt. */
export const parseDevReceipt = (receipt: string): string | null =>
  receipt.startsWith(DEV_RECEIPT_PREFIX) ? receipt.slice(DEV_RECEIPT_PREFIX.length) || null : null;
