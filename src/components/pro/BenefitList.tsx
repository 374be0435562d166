/** What a Pro subscription includes. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PRO_GENERATIONS_PER_DAY } from '../../../contract/limits';
import { Spacing } from '../../constants/theme';
import { AppText, IconTile } from '../common';

const BENEFITS = [
  { key: 'unlimited', icon: 'infinite' },
  { key: 'ai', icon: 'sparkles' },
  { key: 'sync', icon: 'cloud' },
  { key: 'export', icon: 'share-outline' },
] as const;

export const BenefitList = () => {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} role="listitem" style={styles.benefit}>
          <IconTile icon={icon} />
          <AppText variant="rowTitle" style={styles.text}>
            {t(`pro.benefits.${key}`, { generationsPerDay: PRO_GENERATIONS_PER_DAY })}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: Spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: Spacing.smd },
  text: { flex: 1 },
});
