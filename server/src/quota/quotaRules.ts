import type { ErrorResponse } from '../../../contract/ai';
import { FREE_LIMITS, PRO_GENERATIONS_PER_DAY } from '../../../contract/limits';
import { getDayPeriod, getMonthPeriod, type QuotaPeriod } from '../../../contract/quotaPeriod';

/** One charge covers a request and two retries with the same requestId. Failures do not count. */
const MAX_ATTEMPTS_PER_CHARGE = 3;

export interface Quota extends QuotaPeriod {
  limit: number;
  errorCode: 'quota' | 'daily';
}

/** A generation that is in progress or has succeeded, compared with the current request. */
export interface Attempt {
  chargeId: string;
  isConfirmed: boolean;
  isSameInstall: boolean;
  isSameSubscription: boolean;
  isSameRequest: boolean;
}

export const getQuota = (tier: 'free' | 'pro', time: number): Quota =>
  tier === 'pro'
    ? { ...getDayPeriod(time), limit: PRO_GENERATIONS_PER_DAY, errorCode: 'daily' }
    : { ...getMonthPeriod(time), limit: FREE_LIMITS.generationsPerMonth, errorCode: 'quota' };

export const createLimitRefusal = ({ errorCode, limit, resetsAt }: Quota): ErrorResponse => ({
  code: errorCode,
  message: `The limit of ${limit} generations is reached.`,
  resetsAt,
});

export const getConfirmedChargeIds = (attempts: Attempt[]): Set<string> =>
  new Set(attempts.filter(attempt => attempt.isConfirmed).map(attempt => attempt.chargeId));

/** Returns the id of an earlier charge that still covers a retry of the current request. */
export const findRetryChargeId = (attempts: Attempt[]): string | undefined => {
  const chargeIds = attempts
    .filter(attempt => attempt.isSameRequest)
    .map(attempt => attempt.chargeId);
  return chargeIds.find(
    chargeId => chargeIds.filter(id => id === chargeId).length < MAX_ATTEMPTS_PER_CHARGE,
  );
};

/** Returns why a new attempt under `chargeId` exceeds `quota`, or undefined if it is allowed. */
export const findRefusal = (
  quota: Quota,
  attempts: Attempt[],
  chargeId: string,
): ErrorResponse | undefined => {
  const confirmedChargeIds = getConfirmedChargeIds(attempts);
  if (confirmedChargeIds.has(chargeId)) {
    return undefined;
  }
  const usages = [
    attempts.filter(attempt => attempt.isSameInstall),
    attempts.filter(attempt => attempt.isSameSubscription),
  ].map(scope => ({
    chargedCount: getConfirmedChargeIds(scope).size,
    pendingCount: scope.filter(attempt => !confirmedChargeIds.has(attempt.chargeId)).length,
  }));
  if (usages.some(usage => usage.chargedCount >= quota.limit)) {
    return createLimitRefusal(quota);
  }
  // Pending attempts can still fail, so this refusal must not report the quota as used up.
  if (usages.some(usage => usage.chargedCount + usage.pendingCount >= quota.limit)) {
    return { code: 'rate_limited', message: 'Generations in progress hold the remaining quota.' };
  }
  return undefined;
};
