import type { ReceiptVerifier } from '../../server/src/receipts/receiptVerifier';
import { parseDevReceipt } from './devReceipt';

export const standInReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: async receipt => {
    const id = parseDevReceipt(receipt);
    return id === null
      ? { subscription: null, refusalReason: 'not a development receipt' }
      : { subscription: { id, isPaid: true } };
  },
};
