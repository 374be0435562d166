/** The plans at the store's prices with their renewal terms, or their loading or error state. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import type { ProductSelection } from '../../hooks/pro/useProducts';
import { AppText, Notice, OptionCard, RadioGroup, Spinner } from '../common';

export const PlanPicker = ({
  products,
  selectedProduct,
  selectPlan,
  reloadProducts,
}: ProductSelection) => {
  const { t } = useTranslation();

  if (products === null) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
      </View>
    );
  }
  if (products.length === 0) {
    return (
      <Notice
        tone="error"
        message={t('pro.productsUnavailable')}
        action={{ label: t('common.retry'), onPress: reloadProducts }}
      />
    );
  }
  return (
    <View style={styles.plans}>
      <RadioGroup label={t('pro.plan')}>
        {products.map(({ id, plan, displayPrice }) => (
          <OptionCard
            key={id}
            title={t(`pro.plans.${plan}.title`)}
            value={t(`pro.plans.${plan}.price`, { displayPrice })}
            isSelected={id === selectedProduct?.id}
            onSelect={() => selectPlan(plan)}
          />
        ))}
      </RadioGroup>
      <AppText variant="caption" color="secondary">
        {t('pro.renewalTerms')}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { paddingVertical: Spacing.xxl },
  plans: { gap: Spacing.sm },
});
