/** A list's card: category tile, title, progress and a menu button. */
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Shadow, Spacing } from '../../constants/theme';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { useProgress } from '../../hooks/useProgress';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import type { Category, Checklist, Item } from '../../types/records';
import { AppText, Badge, Icon, IconButton, IconTile, ProgressBar, Touchable } from '../common';

interface ListCardProps {
  list: Checklist;
  category: Category | null;
  /** The item that matched a search. */
  matchedItem?: Item | null;
  badge?: string;
  onOpenMenu(list: Checklist): void;
}

export const ListCard = memo(
  ({ list, category, matchedItem, badge, onOpenMenu }: ListCardProps) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const styles = useStyles();
    const glyph = getCategoryGlyph(category, useTheme());
    const { doneCount, totalCount } = useProgress(list.id);
    const categoryName = category?.name ?? t('categories.uncategorized');
    const progressLabel = t('lists.progress', { doneCount, totalCount });

    return (
      <View style={styles.card}>
        <Touchable
          label={[list.title, categoryName, progressLabel, badge, matchedItem?.text]
            .filter(Boolean)
            .join(', ')}
          onPress={() =>
            navigation.navigate('ListDetail', { listId: list.id, itemId: matchedItem?.id })
          }
          onLongPress={() => onOpenMenu(list)}
          style={styles.body}
        >
          <IconTile size="card" {...glyph} />
          <View style={styles.text}>
            <AppText variant="title" numberOfLines={3}>
              {list.title}
            </AppText>
            <View style={styles.detailLine}>
              <AppText
                variant="detail"
                color="secondary"
                numberOfLines={1}
                style={styles.categoryName}
              >
                {categoryName}
              </AppText>
              {badge ? <Badge label={badge} /> : null}
              <AppText variant="detail" color="secondary" style={styles.count}>
                {t('common.fraction', { value: doneCount, total: totalCount })}
              </AppText>
            </View>
            {totalCount > 0 && (
              <ProgressBar
                label={progressLabel}
                value={doneCount}
                maxValue={totalCount}
                color={glyph.color}
              />
            )}
            {matchedItem ? (
              <View style={styles.match}>
                <Icon name="return-down-forward" color={glyph.color} size={16} />
                <AppText variant="detail" numberOfLines={2} style={styles.matchedText}>
                  {matchedItem.text}
                </AppText>
              </View>
            ) : null}
          </View>
        </Touchable>
        <IconButton
          label={t('lists.cardMenu', { title: list.title })}
          icon="ellipsis-vertical"
          iconSize={18}
          onPress={() => onOpenMenu(list)}
        />
      </View>
    );
  },
);

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    marginHorizontal: Spacing.md,
    marginBottom: Spacing.smd,
    borderRadius: Radius.md,
    backgroundColor: colors.surface,
    ...Shadow.small,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.smd,
    paddingLeft: Spacing.md,
    paddingVertical: Spacing.md,
  },
  text: { flex: 1, gap: Spacing.xs },
  detailLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: Spacing.sm,
  },
  categoryName: { flex: 1, minWidth: '40%' },
  count: { marginLeft: 'auto' },
  match: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm, marginTop: Spacing.xs },
  matchedText: { flex: 1 },
}));
