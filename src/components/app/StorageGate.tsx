/** Loads stored data, and renders nothing until then, so that the first frame has the saved theme. */
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../hooks/useStores';
import { FailurePage } from './FailurePage';

interface StorageGateProps {
  children: ReactNode;
}

export const StorageGate = ({ children }: StorageGateProps) => {
  const { t } = useTranslation();
  const stores = useStores();
  const loadPhase = useStore(stores.persistence, status => status.loadPhase);

  useEffect(() => {
    void stores.loadData();
  }, [stores]);

  useEffect(
    () => (loadPhase === 'ready' ? stores.startBackgroundTasks() : undefined),
    [loadPhase, stores],
  );

  if (loadPhase === 'failed') {
    return (
      <FailurePage
        title={t('storage.loadFailedTitle')}
        hint={t('storage.loadFailedHint')}
        onRetry={stores.loadData}
      />
    );
  }
  return loadPhase === 'ready' ? children : null;
};
