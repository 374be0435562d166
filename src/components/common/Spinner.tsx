/** An indeterminate progress indicator. */
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ColorToken } from '../../domain/display/theme';
import { useTheme } from '../../hooks/useTheme';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
}

export const Spinner = ({ color = 'accent', size = 'small' }: SpinnerProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} size={size} />;
};
