/** Catches and reports render errors. The stores live above it, so a retry loses no data. */
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../hooks/useStores';
import { FailurePage } from './FailurePage';

interface CrashBoundaryProps {
  children: ReactNode;
}

const CrashPage = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  return (
    <FailurePage title={t('crash.title')} hint={t('crash.hint')} onRetry={resetErrorBoundary} />
  );
};

export const CrashBoundary = ({ children }: CrashBoundaryProps) => {
  const { analytics } = useStores();
  return (
    <ErrorBoundary
      FallbackComponent={CrashPage}
      onError={error => analytics.reportError(error, false)}
    >
      {children}
    </ErrorBoundary>
  );
};
