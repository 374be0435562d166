import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import type { PaywallReason } from '../../navigation/routes';
import type {
  PurchaseResult,
  RestoreResult,
} from '../../stores/subscription/createSubscriptionStore';
import { useIsPro, useStores } from '../useStores';
import { useExclusiveTask } from '../useExclusiveTask';

export interface Checkout {
  /** How the last purchase or restore ended, if it did not unlock Pro. */
  result: Exclude<PurchaseResult | RestoreResult, 'purchased' | 'restored'> | null;
  isPurchasing: boolean;
  isRestoring: boolean;
  purchaseProduct(productId: string): void;
  restorePurchases(): void;
}

/** The Paywall's purchase and restore actions. Closes the screen once Pro is active by any means. */
export const useCheckout = (reason: PaywallReason): Checkout => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPro = useIsPro();
  const { subscription } = useStores();
  const purchaseTask = useExclusiveTask();
  const restoreTask = useExclusiveTask();
  const [result, setResult] = useState<PurchaseResult | RestoreResult | null>(null);

  useEffect(() => {
    if (isPro && isFocused) {
      showToast(t(reason === 'sync' ? 'pro.activatedForSync' : 'pro.activated'));
      navigation.goBack();
    }
  }, [isFocused, isPro, navigation, reason, t]);

  const trackResult = async (request: Promise<PurchaseResult | RestoreResult>) => {
    setResult(null);
    setResult(await request);
  };

  return {
    result: result === 'purchased' || result === 'restored' ? null : result,
    isPurchasing: purchaseTask.isRunning,
    isRestoring: restoreTask.isRunning,
    purchaseProduct: productId =>
      purchaseTask.runTask(() => trackResult(subscription.purchaseProduct(productId))),
    restorePurchases: () => restoreTask.runTask(() => trackResult(subscription.restorePurchases())),
  };
};
