import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FREE_LIMITS } from '../../../contract/limits';
import { getQuotaStatus } from '../../domain/ai/quota';
import { useCurrentTime } from '../useCurrentTime';
import { useStores } from '../useStores';

/** Describes the free monthly quota. `resetText` is null while generations remain. */
export const useQuotaTexts = () => {
  const { t } = useTranslation();
  const { remaining, resetsAt } = getQuotaStatus(useStore(useStores().aiQuota), useCurrentTime());
  return {
    remainingText: t('ai.quota', { remaining, limit: FREE_LIMITS.generationsPerMonth }),
    resetText: remaining === 0 ? t('ai.quotaReset', { resetsAt: new Date(resetsAt) }) : null,
  };
};
