/** A full-window error with a retry button, for failures that prevent any screen from showing. */
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Button, EmptyState } from '../common';

interface FailurePageProps {
  title: string;
  hint: string;
  onRetry(): void;
}

export const FailurePage = ({ title, hint, onRetry }: FailurePageProps) => {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <EmptyState icon="alert-circle-outline" title={title} hint={hint}>
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </SafeAreaView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));
