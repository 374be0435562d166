import { z } from 'zod';
import type { AiQuotaResponse } from '../../../contract/ai';
import { FREE_LIMITS } from '../../../contract/limits';
import { getMonthPeriod } from '../../../contract/quotaPeriod';

/** The device's count of free generations in one UTC month. */
export const aiQuotaSchema = z.object({
  periodStart: z.iso.date(),
  usedCount: z.int().nonnegative(),
});

export type AiQuota = z.infer<typeof aiQuotaSchema>;

export const DEFAULT_AI_QUOTA: AiQuota = { periodStart: '1970-01-01', usedCount: 0 };

/** A later period than the device's stays in force: the server's clock can be ahead. */
const rollOverQuota = (quota: AiQuota, now: number): AiQuota => {
  const { periodStart } = getMonthPeriod(now);
  return quota.periodStart < periodStart ? { periodStart, usedCount: 0 } : quota;
};

export const getQuotaStatus = (quota: AiQuota, now: number): AiQuotaResponse => {
  const { periodStart, usedCount } = rollOverQuota(quota, now);
  return {
    remaining: Math.max(0, FREE_LIMITS.generationsPerMonth - usedCount),
    resetsAt: getMonthPeriod(Date.parse(periodStart)).resetsAt,
  };
};

/** The inverse of `getQuotaStatus`. */
export const createQuotaFromStatus = ({ remaining, resetsAt }: AiQuotaResponse): AiQuota => ({
  periodStart: getMonthPeriod(Date.parse(resetsAt) - 1).periodStart,
  usedCount: Math.max(0, FREE_LIMITS.generationsPerMonth - remaining),
});
