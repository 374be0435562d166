/** A list's progress bar and its "done/total" count. An empty list has no bar. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { useProgress } from '../../hooks/useProgress';
import { AppText, ProgressBar } from '../common';

interface ListProgressProps {
  listId: string;
}

export const ListProgress = ({ listId }: ListProgressProps) => {
  const { t } = useTranslation();
  const { doneCount, totalCount } = useProgress(listId);
  const isComplete = totalCount > 0 && doneCount === totalCount;

  return (
    <View style={styles.line}>
      {totalCount > 0 && (
        <ProgressBar
          label={t('lists.progress', { doneCount, totalCount })}
          value={doneCount}
          maxValue={totalCount}
          style={styles.bar}
        />
      )}
      {isComplete && (
        <AppText variant="detailStrong" color="accent">
          {t('listDetail.allDone')}
        </AppText>
      )}
      <AppText variant="detailStrong" color="secondary" style={styles.count}>
        {t('common.fraction', { value: doneCount, total: totalCount })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: Spacing.smd,
    padding: Spacing.md,
  },
  bar: { flex: 1 },
  count: { fontVariant: ['tabular-nums'] },
});
