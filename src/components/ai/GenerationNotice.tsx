/** Reports a generation in progress, or why the last one failed. */
import { useTranslation } from 'react-i18next';
import type { GenerationState } from '../../hooks/ai/useGeneration';
import { useRestorePurchases } from '../../hooks/pro/useRestorePurchases';
import { Notice } from '../common';

export const GenerationNotice = ({ isGenerating, error, setError }: GenerationState) => {
  const { t } = useTranslation();
  const { restorePurchases } = useRestorePurchases(() => setError(null));
  const restoreAction = { label: t('pro.restore'), onPress: restorePurchases };

  if (error) {
    return (
      <Notice
        tone="error"
        icon={error === 'offline' ? 'cloud-offline' : undefined}
        message={t(`ai.errors.${error}`)}
        action={error === 'receiptRefused' ? restoreAction : undefined}
      />
    );
  }
  return isGenerating ? <Notice icon="sparkles" message={t('ai.generating')} /> : null;
};
