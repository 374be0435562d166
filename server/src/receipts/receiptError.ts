/** Its message is a constant that quotes nothing from the receipt, so it is safe to log. */
export class ReceiptError extends Error {}

export function assertReceipt(condition: unknown, refusalReason: string): asserts condition {
  if (!condition) {
    throw new ReceiptError(refusalReason);
  }
}
