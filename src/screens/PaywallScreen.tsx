/** Says why an action needs Pro, and sells or restores the subscription. */
import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '../../contract/limits';
import { ActionScreen, Headline, Notice } from '../components/common';
import { BenefitList } from '../components/pro/BenefitList';
import { CheckoutActions } from '../components/pro/CheckoutActions';
import { ClearCompletedOffer } from '../components/pro/ClearCompletedOffer';
import { PlanPicker } from '../components/pro/PlanPicker';
import { useQuotaTexts } from '../hooks/ai/useQuotaTexts';
import { useCheckout } from '../hooks/pro/useCheckout';
import { useProducts } from '../hooks/pro/useProducts';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';

export const PaywallScreen = ({ route }: ScreenProps<'Paywall'>) => {
  const { reason, listId } = route.params;
  const { t } = useTranslation();
  const { billing } = useServices();
  const { resetText } = useQuotaTexts();
  const productSelection = useProducts();
  const checkout = useCheckout(reason);
  const { result } = checkout;
  const hasFailed = result === 'purchaseFailed' || result === 'restoreFailed';

  return (
    <ActionScreen
      title={t('pro.title')}
      leading="close"
      notice={
        result && (
          <Notice tone={hasFailed ? 'error' : 'info'} message={t(`pro.results.${result}`)} />
        )
      }
      footer={
        billing ? (
          <CheckoutActions checkout={checkout} product={productSelection.selectedProduct} />
        ) : (
          <Notice message={t('pro.appleOnly')} />
        )
      }
    >
      <Headline
        title={t(`pro.reasons.${reason}.title`)}
        message={t(`pro.reasons.${reason}.message`, { ...FREE_LIMITS })}
      />
      {reason === 'items' && listId ? <ClearCompletedOffer listId={listId} /> : null}
      {reason === 'ai' && resetText ? <Notice icon="time" message={resetText} /> : null}
      <BenefitList />
      {billing && <PlanPicker {...productSelection} />}
    </ActionScreen>
  );
};
