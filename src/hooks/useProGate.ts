import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { PaywallReason } from '../navigation/routes';
import { useIsPro } from './useStores';

/** For controls of Pro features: the badge that a free user sees, and a guard for the action. */
export const useProGate = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  return {
    proBadge: isPro ? undefined : t('common.pro'),
    /** Runs `action` for a subscriber; otherwise opens the Paywall. */
    runIfPro: (reason: PaywallReason, action: () => void) =>
      isPro ? action() : navigation.navigate('Paywall', { reason }),
  };
};
