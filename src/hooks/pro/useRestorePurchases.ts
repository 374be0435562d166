import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { useStores } from '../useStores';
import { useExclusiveTask } from '../useExclusiveTask';

/** Restores purchases outside the Paywall, and reports the result in a toast. */
export const useRestorePurchases = (onRestored?: () => void) => {
  const { t } = useTranslation();
  const { subscription } = useStores();
  const { isRunning, runTask } = useExclusiveTask();

  const restorePurchases = () =>
    runTask(async () => {
      const result = await subscription.restorePurchases();
      showToast(t(`pro.results.${result}`));
      if (result === 'restored') {
        onRestored?.();
      }
    });

  return { isRestoring: isRunning, restorePurchases };
};
