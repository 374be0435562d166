/** The Paywall's Buy button with the price it charges, and the Restore, Terms and Privacy links. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { Checkout } from '../../hooks/pro/useCheckout';
import type { Product } from '../../types/billing';
import { AppText, Button, showToast } from '../common';

const APPLE_EULA_URL = 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/';

interface CheckoutActionsProps {
  checkout: Checkout;
  /** Undefined until the store's products have loaded. */
  product: Product | undefined;
}

export const CheckoutActions = ({ checkout, product }: CheckoutActionsProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const openTerms = () =>
    Linking.openURL(APPLE_EULA_URL).catch(() => showToast(t('pro.termsFailed')));

  return (
    <>
      {product && (
        <>
          <AppText variant="caption" color="secondary" style={styles.renewalSummary}>
            {t('pro.renewalSummary', {
              price: t(`pro.plans.${product.plan}.price`, { displayPrice: product.displayPrice }),
            })}
          </AppText>
          <Button
            label={t(`pro.plans.${product.plan}.buy`)}
            isBusy={checkout.isPurchasing}
            isDisabled={checkout.isRestoring}
            onPress={() => checkout.purchaseProduct(product.id)}
          />
        </>
      )}
      <View style={styles.links}>
        <Button
          variant="link"
          label={t('pro.restore')}
          isBusy={checkout.isRestoring}
          isDisabled={checkout.isPurchasing}
          onPress={checkout.restorePurchases}
        />
        <Button variant="link" label={t('pro.terms')} onPress={openTerms} />
        <Button
          variant="link"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  renewalSummary: { textAlign: 'center' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginVertical: -Spacing.xs,
  },
});
