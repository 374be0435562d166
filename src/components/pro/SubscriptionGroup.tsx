/** Settings rows for the subscription: its status, and the actions that change it. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FREE_LIMITS } from '../../../contract/limits';
import { getSubscriptionStatus } from '../../domain/pro/subscription';
import { useRestorePurchases } from '../../hooks/pro/useRestorePurchases';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { ActionRow, Row, RowGroup, showToast, Spinner } from '../common';

export const SubscriptionGroup = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const stores = useStores();
  const entitlement = useStore(stores.entitlement);
  const status = getSubscriptionStatus(entitlement, useStore(stores.subscription));
  const { isRestoring, restorePurchases } = useRestorePurchases();

  if (!billing) {
    return (
      <RowGroup title={t('pro.settings.title')}>
        <Row icon="leaf" title={t('pro.settings.freePlan')} subtitle={t('pro.appleOnly')} />
      </RowGroup>
    );
  }

  const manageSubscription = () =>
    billing.showManageSubscriptions().then(
      // Cancelling a renewal creates no transaction, so the store sends no update for it.
      stores.subscription.refreshEntitlement,
      () => showToast(t('pro.settings.manageFailed')),
    );

  return (
    <RowGroup title={t('pro.settings.title')}>
      <Row
        icon={entitlement.isPro ? 'star' : 'leaf'}
        title={t(entitlement.isPro ? 'pro.title' : 'pro.settings.freePlan')}
        subtitle={t(`pro.settings.statuses.${status}`, {
          ...FREE_LIMITS,
          expiresAt: new Date(entitlement.expiresAt ?? entitlement.lastVerifiedAt),
        })}
      />
      {!entitlement.isPro && (
        <ActionRow
          icon="star"
          title={t('pro.settings.upgrade')}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      )}
      {status !== 'free' && (
        <ActionRow icon="card" title={t('pro.settings.manage')} onPress={manageSubscription} />
      )}
      <ActionRow
        icon="refresh"
        title={t('pro.restore')}
        trailing={isRestoring ? <Spinner /> : null}
        onPress={restorePurchases}
      />
    </RowGroup>
  );
};
