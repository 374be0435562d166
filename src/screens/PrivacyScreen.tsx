/** States where the user's data is stored, what leaves the device, and what the server keeps. */
import { useTranslation } from 'react-i18next';
import { AI_LIMITS } from '../../contract/ai';
import { Headline, Screen, ScrollBody } from '../components/common';
import { PrivacySection } from '../components/pro/PrivacySection';
import { useProviderName } from '../hooks/ai/useProviderName';

const SECTIONS = [
  { key: 'device', icon: 'phone-portrait' },
  { key: 'cloud', icon: 'cloud' },
  { key: 'ai', icon: 'sparkles' },
  { key: 'server', icon: 'server' },
  { key: 'analytics', icon: 'stats-chart' },
  { key: 'purchases', icon: 'card' },
] as const;

export const PrivacyScreen = () => {
  const { t } = useTranslation();
  const provider = useProviderName();
  return (
    <Screen title={t('privacy.title')}>
      <ScrollBody>
        <Headline title={t('privacy.headline')} message={t('privacy.summary')} />
        {SECTIONS.map(({ key, icon }) => (
          <PrivacySection
            key={key}
            icon={icon}
            title={t(`privacy.sections.${key}.title`)}
            paragraphs={t(`privacy.sections.${key}.paragraphs`, {
              returnObjects: true,
              provider,
              maxExistingItems: AI_LIMITS.maxExistingItems,
            })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
};
