import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { showDeferredToast } from '../components/common';
import type { SyncStatus } from '../types/sync';
import { useStores } from './useStores';

const NOTIFIED_PHASES = ['offline', 'signedOut', 'cloudFull', 'needsConfirmation'] as const;

/** While the screen is focused, shows a toast when sync stops, once until it succeeds again. */
export const useSyncNotices = (): void => {
  const { t } = useTranslation();
  const { sync } = useStores();
  const lastPhaseRef = useRef<SyncStatus['phase']>('idle');

  useFocusEffect(
    useCallback(() => {
      const notifyOfStatus = ({ phase }: SyncStatus) => {
        if (phase === 'syncing' || phase === lastPhaseRef.current) {
          return;
        }
        lastPhaseRef.current = phase;
        const notifiedPhase = NOTIFIED_PHASES.find(candidate => candidate === phase);
        if (notifiedPhase) {
          showDeferredToast(t(`sync.phases.${notifiedPhase}`));
        }
      };
      notifyOfStatus(sync.getState());
      return sync.subscribe(notifyOfStatus);
    }, [sync, t]),
  );
};
