import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import type { SyncStatus } from '../types/sync';
import { useCurrentTime } from './useCurrentTime';
import { useSetting } from './useStores';

/** Runs with fewer records than this end too quickly for a count to be read. */
const MIN_RECORDS_FOR_PROGRESS = 100;

/** Returns the texts for the sync state and for the time of the last sync. */
export const useSyncDescription = (status: SyncStatus) => {
  const { t } = useTranslation();
  const lastSyncAt = useSetting('lastSyncAt');
  const currentTime = useCurrentTime();

  const describeLastSync = (): string => {
    if (!lastSyncAt) {
      return t('sync.neverSynced');
    }
    if (currentTime - Date.parse(lastSyncAt) < millisecondsInMinute) {
      return t('sync.lastSyncedNow');
    }
    return t('sync.lastSynced', {
      relativeTime: formatDistanceStrict(lastSyncAt, currentTime, { addSuffix: true }),
    });
  };

  const describeStatus = (): string => {
    if (status.phase !== 'syncing') {
      return status.phase === 'idle' ? describeLastSync() : t(`sync.phases.${status.phase}`);
    }
    const { processedCount, totalCount } = status;
    if ((totalCount ?? processedCount) < MIN_RECORDS_FOR_PROGRESS) {
      return t('sync.syncing');
    }
    return totalCount === null
      ? t('sync.pullProgress', { processedCount })
      : t('sync.pushProgress', { processedCount, totalCount });
  };

  return { statusText: describeStatus(), lastSyncText: describeLastSync() };
};
