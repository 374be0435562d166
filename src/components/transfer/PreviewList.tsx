/** The virtualised rows of an import preview: arriving lists, then what is skipped and why. */
import { FlashList } from '@shopify/flash-list';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme';
import { MAX_FILE_SIZE_MB } from '../../domain/import/parseFile';
import type { ImportPlan } from '../../domain/import/planImport';
import type { ListPreview } from '../../domain/import/types';
import { useTheme } from '../../hooks/useTheme';
import type { IconName } from '../../types/icon';
import { Caption, Row } from '../common';
import { ListPreviewRow } from './ListPreviewRow';
import { PreviewSummary } from './PreviewSummary';
import { RowCard } from './RowCard';

type PreviewEntry =
  | { type: 'caption'; title: string }
  | { type: 'list'; preview: ListPreview }
  | { type: 'skipped'; icon: IconName; title: string; reason: string };

interface PreviewListProps {
  plan: ImportPlan;
}

const createSection = (title: string, entries: PreviewEntry[]): PreviewEntry[] =>
  entries.length > 0 ? [{ type: 'caption', title }, ...entries] : [];

const createEntries = (
  { previews, skippedFiles, unchangedListCount }: ImportPlan,
  t: TFunction,
): PreviewEntry[] => {
  const skippedEntries = skippedFiles.map(({ fileName, reason, rowNumber = '' }): PreviewEntry => ({
    type: 'skipped',
    icon: 'document-outline',
    title: fileName,
    reason: t(`transfer.import.skipReasons.${reason}`, { rowNumber, maxSizeMb: MAX_FILE_SIZE_MB }),
  }));
  if (unchangedListCount > 0) {
    skippedEntries.unshift({
      type: 'skipped',
      icon: 'checkmark-done',
      title: t('transfer.lists', { count: unchangedListCount }),
      reason: t('transfer.import.unchangedHint'),
    });
  }
  return [
    ...createSection(
      t('transfer.import.arrivingTitle'),
      previews.map(preview => ({ type: 'list', preview })),
    ),
    ...createSection(t('transfer.import.skippedTitle'), skippedEntries),
  ];
};

export const PreviewList = ({ plan }: PreviewListProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const entries = useMemo(() => createEntries(plan, t), [plan, t]);

  const renderEntry = ({ item: entry }: { item: PreviewEntry }) =>
    entry.type === 'caption' ? (
      <Caption title={entry.title} style={styles.caption} />
    ) : (
      <RowCard style={styles.card}>
        {entry.type === 'list' ? (
          <ListPreviewRow preview={entry.preview} />
        ) : (
          <Row
            icon={entry.icon}
            color={colors.secondary}
            title={entry.title}
            subtitle={entry.reason}
          />
        )}
      </RowCard>
    );

  return (
    <FlashList
      data={entries}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={<PreviewSummary plan={plan} />}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: Spacing.lg },
  caption: { paddingTop: Spacing.md },
  card: { marginHorizontal: Spacing.md, marginBottom: Spacing.sm },
});
