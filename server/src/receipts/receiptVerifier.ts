export interface Subscription {
  /** The same on every device and across renewals. */
  id: string;
  /** False for sandbox purchases, which count against the unpaid budget. */
  isPaid: boolean;
}

type ReceiptVerification =
  | { subscription: Subscription; refusalReason?: undefined }
  | { subscription: null; refusalReason: string };

export interface ReceiptVerifier {
  verifyReceipt(receipt: string, renewalInfo?: string | null): Promise<ReceiptVerification>;
}
