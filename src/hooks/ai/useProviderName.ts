import { useTranslation } from 'react-i18next';
import { APP_CONFIG } from '../../constants/config';

/** Returns the name of the company that receives the text of AI requests. */
export const useProviderName = (): string => {
  const { t } = useTranslation();
  return APP_CONFIG.aiProviderName ?? t('ai.defaultProvider');
};
