/** The totals of an import, with notices about the free limits and restored settings. */
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { FREE_LIMITS } from '../../../contract/limits';
import {
  hasChanges,
  isBlockedByLimit,
  isLimitWarning,
  type ImportPlan,
} from '../../domain/import/planImport';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../common';
import { ImportHeading } from './ImportHeading';
import { joinDetails } from './joinDetails';

interface PreviewSummaryProps {
  plan: ImportPlan;
}

export const PreviewSummary = ({ plan }: PreviewSummaryProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { previews, records, skippedFiles, settingsPatch } = plan;
  const isBlocked = previews.some(isBlockedByLimit);

  const title = t(`transfer.import.${hasChanges(plan) ? 'previewTitle' : 'nothingTitle'}`);
  const hint = hasChanges(plan)
    ? joinDetails(
        t('transfer.lists', { count: previews.length }),
        t('transfer.items', { count: sumBy(previews, preview => preview.items.length) }),
        records.categories.length > 0 &&
          t('transfer.import.categories', { count: records.categories.length }),
        skippedFiles.length > 0 &&
          t('transfer.import.skippedFiles', { count: skippedFiles.length }),
      )
    : t('transfer.import.nothingHint');
  useAnnouncement(`${title}. ${hint}`);

  return (
    <ImportHeading title={title} hint={hint}>
      {previews.some(preview => preview.warnings.some(isLimitWarning)) && (
        <Notice
          message={t(
            `transfer.import.${isBlocked ? 'overLimits' : 'backupOverLimits'}`,
            FREE_LIMITS,
          )}
          action={{
            label: t('transfer.import.seePro'),
            onPress: () => navigation.navigate('Paywall', { reason: 'import' }),
          }}
        />
      )}
      {Object.keys(settingsPatch).length > 0 && (
        <Notice icon="color-palette" message={t('transfer.import.settingsRestored')} />
      )}
    </ImportHeading>
  );
};
