import type { AiQuotaResponse, ErrorResponse } from '../../../contract/ai';
import type { Subscription } from '../receipts/receiptVerifier';

export interface ReservationRequest {
  installId: string;
  requestId: string | undefined;
  /** Null for the free tier. */
  subscription: Subscription | null;
}

/** Holds one generation of a quota. If neither method completes, it expires uncharged. */
export interface Reservation {
  confirm(): Promise<void>;
  /** Refunds the quota, also after `confirm`. The unpaid budget is refunded unless `wasBilled`. */
  cancel(outcome: { wasBilled: boolean }): Promise<void>;
}

type ReservationResult =
  | { reservation: Reservation; refusal?: undefined }
  | { reservation?: undefined; refusal: ErrorResponse };

export interface QuotaLedger {
  reserveGeneration(request: ReservationRequest): Promise<ReservationResult>;
  getFreeQuota(installId: string): Promise<AiQuotaResponse>;
}
