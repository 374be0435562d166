/** Exports one list, or all lists, through the share sheet. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, EmptyState, Notice, Screen, ScrollBody } from '../components/common';
import { ExportSummary } from '../components/transfer/ExportSummary';
import { FormatPicker } from '../components/transfer/FormatPicker';
import { useExport } from '../hooks/transfer/useExport';
import { useLibrary } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import { selectExportedLists } from '../stores/transfer/exportLists';

export const ExportScreen = ({ route }: ScreenProps<'Export'>) => {
  const { t } = useTranslation();
  const { listId } = route.params;
  const storedLists = useLibrary(state => state.lists);
  const lists = useMemo(() => selectExportedLists(storedLists, listId), [storedLists, listId]);
  const { format, setFormat, isExporting, error, startExport } = useExport(listId);
  const title = t('transfer.export.title');

  if (lists.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="share-outline"
          title={t('transfer.export.emptyTitle')}
          hint={t('transfer.export.emptyHint')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('transfer.export.action')}
          icon="share-outline"
          isBusy={isExporting}
          onPress={startExport}
        />
      }
    >
      {/* The key resets the scroll position, which brings a new error into view. */}
      <ScrollBody key={error}>
        {error && (
          <Notice
            tone="error"
            message={t(`transfer.export.errors.${error}`)}
            action={
              error === 'unreadableData'
                ? {
                    label: t('transfer.export.exportReadable'),
                    onPress: () => startExport({ allowsIncompleteData: true }),
                  }
                : undefined
            }
          />
        )}
        <ExportSummary lists={lists} isSingleList={listId !== undefined} />
        <FormatPicker value={format} onChange={setFormat} />
        <AppText variant="detail" color="secondary">
          {t('transfer.export.hint')}
        </AppText>
      </ScrollBody>
    </Screen>
  );
};
