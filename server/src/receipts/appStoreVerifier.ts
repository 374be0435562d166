import { z } from 'zod';

import { PRODUCT_IDS } from '../../../contract/products';
import type { Clock } from '../clock';
import { assertReceipt, ReceiptError } from './receiptError';
import type { ReceiptVerifier, Subscription } from './receiptVerifier';
import { createPayloadVerifier } from './signedPayload';

interface AppStoreVerifierOptions {
  bundleId: string;
  rootFingerprint: string;
  clock: Clock;
}

/** App Review and TestFlight send sandbox purchases to the production server. */
const ACCEPTED_ENVIRONMENTS = ['Production', 'Sandbox'];
const ACCEPTED_PRODUCT_IDS: string[] = Object.values(PRODUCT_IDS);

const basePayloadSchema = z.object({
  signedDate: z.number(),
  originalTransactionId: z.string().min(1),
  environment: z.string(),
});
const transactionSchema = basePayloadSchema.extend({
  bundleId: z.string(),
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});
const renewalInfoSchema = basePayloadSchema.extend({
  gracePeriodExpiresDate: z.number().default(0),
});

type Transaction = z.infer<typeof transactionSchema>;

export const createAppStoreVerifier = ({
  bundleId,
  rootFingerprint,
  clock,
}: AppStoreVerifierOptions): ReceiptVerifier => {
  const verifyPayload = createPayloadVerifier(rootFingerprint);

  const isInGracePeriod = async (
    transaction: Transaction,
    renewalInfo: string,
  ): Promise<boolean> => {
    const renewal = await verifyPayload(renewalInfo, renewalInfoSchema);
    return (
      renewal.originalTransactionId === transaction.originalTransactionId &&
      renewal.environment === transaction.environment &&
      renewal.gracePeriodExpiresDate > clock.getTime()
    );
  };

  const getSubscription = async (
    receipt: string,
    renewalInfo?: string | null,
  ): Promise<Subscription> => {
    const transaction = await verifyPayload(receipt, transactionSchema);
    const { environment, originalTransactionId, productId, expiresDate } = transaction;
    assertReceipt(transaction.bundleId === bundleId, 'bundleId does not match');
    assertReceipt(ACCEPTED_PRODUCT_IDS.includes(productId), 'productId is unknown');
    assertReceipt(ACCEPTED_ENVIRONMENTS.includes(environment), 'environment is not accepted');
    assertReceipt(transaction.revocationDate === undefined, 'transaction is revoked');
    assertReceipt(
      expiresDate > clock.getTime() ||
        (renewalInfo && (await isInGracePeriod(transaction, renewalInfo))),
      'subscription is expired',
    );
    return { id: `${environment}:${originalTransactionId}`, isPaid: environment === 'Production' };
  };

  return {
    verifyReceipt: async (receipt, renewalInfo) => {
      try {
        return { subscription: await getSubscription(receipt, renewalInfo) };
      } catch (error) {
        // Verification does no I/O, so every error is caused by the input.
        const refusalReason = error instanceof ReceiptError ? error.message : 'JWS is invalid';
        return { subscription: null, refusalReason };
      }
    },
  };
};
