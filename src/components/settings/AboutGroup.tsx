/** Settings rows for analytics and the privacy statement. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSetting, useStores } from '../../hooks/useStores';
import { ActionRow, RowGroup, SwitchRow } from '../common';

export const AboutGroup = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useStores();
  const isAnalyticsOn = useSetting('analyticsOn');
  return (
    <RowGroup title={t('settings.about')}>
      <SwitchRow
        icon="stats-chart"
        title={t('settings.analytics')}
        subtitle={t('settings.analyticsHint')}
        value={isAnalyticsOn}
        onValueChange={analyticsOn => settings.updateState({ analyticsOn })}
      />
      <ActionRow
        icon="lock-closed"
        title={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
};
