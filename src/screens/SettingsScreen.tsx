/** Appearance, sync, list management, subscription and privacy settings. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Screen, ScrollBody } from '../components/common';
import { SubscriptionGroup } from '../components/pro/SubscriptionGroup';
import { AboutGroup } from '../components/settings/AboutGroup';
import { AppearanceGroup } from '../components/settings/AppearanceGroup';
import { ListsGroup } from '../components/settings/ListsGroup';
import { SyncGroup } from '../components/settings/SyncGroup';
import { APP_CONFIG } from '../constants/config';
import { Spacing } from '../constants/theme';

export const SettingsScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody contentStyle={styles.content}>
        <AppearanceGroup />
        <SyncGroup />
        <ListsGroup />
        <SubscriptionGroup />
        <AboutGroup />
        <AppText variant="detail" color="secondary" style={styles.version}>
          {t('settings.version', { version: APP_CONFIG.version })}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: Spacing.lg, paddingHorizontal: 0 },
  version: { textAlign: 'center' },
});
