import { z, type ZodType } from 'zod';
import type { Entitlement } from '../types/billing';
import { MIN_TIMESTAMP } from './time';

export const entitlementSchema: ZodType<Entitlement> = z.object({
  isPro: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime().nullable(),
  lastVerifiedAt: z.iso.datetime(),
});

export const DEFAULT_ENTITLEMENT: Entitlement = {
  isPro: false,
  productId: null,
  expiresAt: null,
  lastVerifiedAt: MIN_TIMESTAMP,
};
