import type { FastifyBaseLogger } from 'fastify';

import type { AiRequest, AiResponse } from '../../../contract/ai';
import { ApiError } from '../http/apiError';
import type { QuotaLedger } from '../quota/quotaLedger';
import type { ReceiptVerifier } from '../receipts/receiptVerifier';
import { generateItems } from './generateItems';
import { type ModelClient, ModelError } from './modelClient';

export interface GenerationDependencies {
  ledger: QuotaLedger;
  modelClient: ModelClient;
  receiptVerifier: ReceiptVerifier;
}

interface RequestContext {
  log: FastifyBaseLogger;
  /** Aborts on timeout or when the client disconnects. */
  signal: AbortSignal;
}

/** Reserves quota, calls the model, and charges the quota only if the client can get the items. */
export const generateChecklist = async (
  { ledger, modelClient, receiptVerifier }: GenerationDependencies,
  request: AiRequest,
  { log, signal }: RequestContext,
): Promise<AiResponse> => {
  const { installId, requestId, receipt, renewalInfo } = request;
  const { subscription, refusalReason } = receipt
    ? await receiptVerifier.verifyReceipt(receipt, renewalInfo)
    : { subscription: null, refusalReason: 'receipt is missing' };
  const receiptStatus = request.isPro && !subscription ? { receiptRefused: true } : {};
  if (receiptStatus.receiptRefused) {
    log.info({ refusalReason }, 'Receipt refused');
  }

  const { reservation, refusal } = await ledger.reserveGeneration({
    installId,
    requestId,
    subscription,
  });
  if (refusal) {
    throw new ApiError({ ...refusal, ...receiptStatus });
  }

  try {
    const items = await generateItems(modelClient, request, signal);
    await reservation.confirm();
    const freeQuota = subscription ? {} : await ledger.getFreeQuota(installId);
    signal.throwIfAborted();
    return { items, ...freeQuota, ...receiptStatus };
  } catch (error) {
    const wasBilled = !(error instanceof ModelError && error.reason === 'request_failed');
    await reservation.cancel({ wasBilled });
    throw signal.aborted ? new ModelError('aborted') : error;
  }
};
