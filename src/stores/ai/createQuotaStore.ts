import type { AiQuotaResponse } from '../../../contract/ai';
import {
  aiQuotaSchema,
  createQuotaFromStatus,
  DEFAULT_AI_QUOTA,
  getQuotaStatus,
  type AiQuota,
} from '../../domain/ai/quota';
import type { Services } from '../../services';
import type { DataStores, ReadonlyStore } from '../types';

/** The persisted counter of free generations. The server's count overrides it. */
export interface QuotaStore extends ReadonlyStore<AiQuota> {
  getRemainingCount(): number;
  /** `resetsAt` defaults to the end of the current period. */
  setRemainingCount(remaining: number, resetsAt?: string): void;
  /** Adopts the server's count. Keeps the local one if the request fails. Never rejects. */
  refreshQuota(): Promise<void>;
}

type QuotaContext = Pick<Services, 'ai' | 'clock' | 'connectivity' | 'secureStorage'> &
  Pick<DataStores, 'persistence'>;

export const createQuotaStore = (context: QuotaContext): QuotaStore => {
  const { ai, clock, connectivity, secureStorage, persistence } = context;
  const { updateState, ...store } = persistence.createDocumentStore(
    'aiQuota',
    aiQuotaSchema,
    DEFAULT_AI_QUOTA,
  );
  let revision = 0;

  const getStatus = () => getQuotaStatus(store.getState(), clock.getTime());

  const setRemainingCount = (remaining: number, resetsAt = getStatus().resetsAt) => {
    revision += 1;
    updateState(createQuotaFromStatus({ remaining, resetsAt }));
  };

  const fetchStatus = async (): Promise<AiQuotaResponse> =>
    ai.fetchQuota(await secureStorage.getInstallId());

  const refreshQuota = async () => {
    const startRevision = revision;
    const status = connectivity.isOnline() ? await fetchStatus().catch(() => null) : null;
    // A generation that ended meanwhile has reported a newer count.
    if (status && revision === startRevision) {
      setRemainingCount(status.remaining, status.resetsAt);
    }
  };

  return {
    ...store,
    getRemainingCount: () => getStatus().remaining,
    setRemainingCount,
    refreshQuota,
  };
};
