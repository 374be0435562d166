/** The buttons that import everything, or only what fits the free plan. */
import { useTranslation } from 'react-i18next';
import { isBlockedByLimit, type ImportPlan } from '../../domain/import/planImport';
import type { ImportSource } from '../../domain/import/types';
import { useImportCommit } from '../../hooks/transfer/useImportCommit';
import type { ImportScope } from '../../stores/transfer/importLists';
import { Button, Notice } from '../common';

interface ImportActionsProps {
  source: ImportSource;
  plan: ImportPlan;
}

export const ImportActions = ({ source, plan }: ImportActionsProps) => {
  const { t } = useTranslation();
  const { activeScope, hasFailed, startImport } = useImportCommit(source);
  const fitsPartly = plan.previews.some(isBlockedByLimit) && plan.records.checklists.length > 0;

  const getButtonProps = (scope: ImportScope) => ({
    isBusy: activeScope === scope,
    isDisabled: activeScope !== null && activeScope !== scope,
    onPress: () => startImport(scope),
  });

  return (
    <>
      {hasFailed && <Notice tone="error" message={t('transfer.import.commitFailed')} />}
      <Button
        label={t('transfer.import.action', { count: plan.previews.length })}
        {...getButtonProps('all')}
      />
      {fitsPartly && (
        <Button
          variant="link"
          label={t('transfer.import.actionWithinLimits')}
          {...getButtonProps('withinLimits')}
        />
      )}
    </>
  );
};
