import { z } from 'zod';

const transactionSchema = z.object({
  id: z.string(),
  productId: z.string(),
  isVerified: z.boolean(),
  jws: z.string(),
  expiresAtMs: z.number().nullable(),
  revokedAtMs: z.number().nullable(),
  subscriptionGroupId: z.string().nullable(),
});

const statusSchema = z.object({
  state: z.enum([
    'subscribed',
    'inGracePeriod',
    'inBillingRetryPeriod',
    'expired',
    'revoked',
    'unknown',
  ]),
  transactionId: z.string(),
  renewalInfo: z.object({
    isVerified: z.boolean(),
    jws: z.string(),
    willAutoRenew: z.boolean(),
    gracePeriodExpiresAtMs: z.number().nullable(),
  }),
});

export type Transaction = z.infer<typeof transactionSchema>;
export type SubscriptionStatus = z.infer<typeof statusSchema>;

/** Creates a parser for one of the JSON replies that `NativeBilling` documents. */
const createParser =
  <Reply>(schema: z.ZodType<Reply>) =>
  (json: string) =>
    schema.parse(JSON.parse(json));

export const parseProducts = createParser(
  z.array(z.object({ id: z.string(), displayPrice: z.string() })),
);
export const parsePurchaseResult = createParser(
  z.discriminatedUnion('result', [
    z.object({ result: z.literal('success'), transaction: transactionSchema }),
    z.object({ result: z.enum(['pending', 'userCancelled']) }),
  ]),
);
export const parseSyncResult = createParser(z.object({ isCancelled: z.boolean() }));
export const parseTransactions = createParser(z.array(transactionSchema));
export const parseStatuses = createParser(z.array(statusSchema));
