import { z, type ZodType } from 'zod';
import type { Entitlement, StoreEntitlement } from '../../types/billing';
import { formatTimestamp } from '../time';

/** The fields of the store's answer that `Entitlement` does not hold. */
export type SubscriptionDetails = Omit<StoreEntitlement, keyof Entitlement>;

export const subscriptionDetailsSchema: ZodType<SubscriptionDetails> = z.object({
  willRenew: z.boolean(),
  isInGracePeriod: z.boolean(),
  receipt: z.string().nullable(),
  renewalInfo: z.string().nullable(),
});

export const DEFAULT_SUBSCRIPTION_DETAILS: SubscriptionDetails = {
  willRenew: false,
  isInGracePeriod: false,
  receipt: null,
  renewalInfo: null,
};

/**
 * Splits the store's answer into the two cached documents. The store reports no date for a lapsed
 * subscription, so the cached one is kept, capped at `now` because a refund ends Pro early.
 */
export const splitStoreEntitlement = (
  { isPro, productId, expiresAt, ...details }: StoreEntitlement,
  cached: Entitlement,
  now: number,
): { entitlement: Entitlement; details: SubscriptionDetails } => {
  const lapsedAt = cached.expiresAt && formatTimestamp(Math.min(Date.parse(cached.expiresAt), now));
  return {
    entitlement: {
      isPro,
      productId,
      expiresAt: isPro ? expiresAt : lapsedAt,
      lastVerifiedAt: formatTimestamp(now),
    },
    details,
  };
};

type SubscriptionStatus = 'free' | 'lapsed' | 'gracePeriod' | 'renewing' | 'expiring';

export const getSubscriptionStatus = (
  { isPro, expiresAt }: Entitlement,
  { isInGracePeriod, willRenew }: SubscriptionDetails,
): SubscriptionStatus => {
  if (!isPro) {
    return expiresAt ? 'lapsed' : 'free';
  }
  if (isInGracePeriod) {
    return 'gracePeriod';
  }
  return willRenew ? 'renewing' : 'expiring';
};
