import type { QuotaLedger } from '../../server/src/quota/quotaLedger';
import { createLimitRefusal, getQuota, type Quota } from '../../server/src/quota/quotaRules';

/** Counts generations until the process exits. It has no retry allowance and no budget. */
export const createInMemoryLedger = (): QuotaLedger => {
  const counters = new Map<string, { usedCount: number }>();

  const getCounter = (ownerId: string, quota: Quota) => {
    const key = `${ownerId} ${quota.errorCode} ${quota.periodStart}`;
    const counter = counters.get(key) ?? { usedCount: 0 };
    counters.set(key, counter);
    return counter;
  };

  return {
    reserveGeneration: async ({ installId, subscription }) => {
      const quota = getQuota(subscription ? 'pro' : 'free', Date.now());
      const counter = getCounter(subscription?.id ?? installId, quota);
      if (counter.usedCount >= quota.limit) {
        return { refusal: createLimitRefusal(quota) };
      }
      counter.usedCount += 1;
      return {
        reservation: {
          confirm: async () => {},
          cancel: async () => {
            counter.usedCount -= 1;
          },
        },
      };
    },

    getFreeQuota: async installId => {
      const quota = getQuota('free', Date.now());
      const remaining = quota.limit - getCounter(installId, quota).usedCount;
      return { remaining, resetsAt: quota.resetsAt };
    },
  };
};
