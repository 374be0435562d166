/** The import step that shows how much of the picked files has been read. */
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ProgressBar, Screen } from '../common';

interface ImportProgressProps {
  percent: number;
  onCancel?(): void;
}

export const ImportProgress = ({ percent, onCancel }: ImportProgressProps) => {
  const { t } = useTranslation();
  const title = t('transfer.import.readingTitle');
  return (
    <Screen title={t('transfer.import.title')}>
      <EmptyState icon="documents" title={title} hint={t('transfer.import.readingHint')}>
        <ProgressBar label={title} value={percent} maxValue={100} />
        <Button
          variant="link"
          label={t('common.cancel')}
          isDisabled={!onCancel}
          onPress={() => onCancel?.()}
        />
      </EmptyState>
    </Screen>
  );
};
