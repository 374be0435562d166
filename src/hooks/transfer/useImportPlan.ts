import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ImportPlan } from '../../domain/import/planImport';
import type { ImportSource } from '../../domain/import/types';
import { previewImport } from '../../stores/transfer/importLists';
import { useServices } from '../useServices';
import { useIsPro, useStores } from '../useStores';

type PlanState = { status: 'pending' | 'failed' } | { status: 'ready'; plan: ImportPlan };

/** Plans `source` for the preview, and again after a purchase or a return to the screen. */
export const useImportPlan = (source: ImportSource) => {
  const stores = useStores();
  const services = useServices();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const [attemptCount, setAttemptCount] = useState(1);
  const [planState, setPlanState] = useState<PlanState>({ status: 'pending' });

  useEffect(() => {
    let isCurrent = true;
    previewImport(stores, services, source).then(
      plan => isCurrent && setPlanState({ status: 'ready', plan }),
      () => isCurrent && setPlanState({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [stores, services, source, isPro, isFocused, attemptCount]);

  return { planState, retryPlanning: () => setAttemptCount(count => count + 1) };
};
