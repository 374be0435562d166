/** The last import step: shows what arrives and what is skipped, and starts the import. */
import { useTranslation } from 'react-i18next';
import { hasChanges } from '../../domain/import/planImport';
import type { ImportSource } from '../../domain/import/types';
import { useImportPlan } from '../../hooks/transfer/useImportPlan';
import { Button, EmptyState, Screen } from '../common';
import { ImportActions } from './ImportActions';
import { ImportProgress } from './ImportProgress';
import { PreviewList } from './PreviewList';

interface ImportPreviewProps {
  source: ImportSource;
  onChooseFiles(): void;
}

export const ImportPreview = ({ source, onChooseFiles }: ImportPreviewProps) => {
  const { t } = useTranslation();
  const { planState, retryPlanning } = useImportPlan(source);
  const title = t('transfer.import.title');

  if (planState.status === 'pending') {
    return <ImportProgress percent={100} />;
  }
  if (planState.status !== 'ready') {
    return (
      <Screen title={title}>
        <EmptyState
          icon="alert-circle"
          title={t('storage.loadFailedTitle')}
          hint={t('storage.loadFailedHint')}
        >
          <Button label={t('common.retry')} onPress={retryPlanning} />
        </EmptyState>
      </Screen>
    );
  }

  const { plan } = planState;
  const canImport = hasChanges(plan);
  const chooseAction = {
    label: t('transfer.import.chooseOtherFiles'),
    icon: 'folder-open-outline',
    onPress: onChooseFiles,
  } as const;
  return (
    <Screen
      title={title}
      actions={canImport ? [chooseAction] : []}
      footer={
        canImport ? <ImportActions source={source} plan={plan} /> : <Button {...chooseAction} />
      }
    >
      <PreviewList plan={plan} />
    </Screen>
  );
};
