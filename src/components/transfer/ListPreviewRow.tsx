/** An arriving list: its counts, its first items, and how it differs from the file. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FREE_LIMITS, MAX_LENGTH } from '../../../contract/limits';
import { Size, Spacing } from '../../constants/theme';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { isBlockedByLimit, isLimitWarning } from '../../domain/import/planImport';
import type { ListPreview } from '../../domain/import/types';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { Row } from '../common';
import { DetailLine } from './DetailLine';
import { joinDetails } from './joinDetails';

const SAMPLE_ITEM_COUNT = 3;

interface ListPreviewRowProps {
  preview: ListPreview;
}

const getBadgeName = (preview: ListPreview) => {
  if (isBlockedByLimit(preview)) {
    return 'pro';
  }
  if (preview.isArchived) {
    return 'archived';
  }
  return preview.change === 'created' ? null : preview.change;
};

export const ListPreviewRow = ({ preview }: ListPreviewRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, category, items, warnings } = preview;
  const glyph = getCategoryGlyph(category, useTheme());
  const badgeName = getBadgeName(preview);
  const doneCount = items.filter(item => item.done).length;

  return (
    <>
      <Row
        {...glyph}
        title={title}
        badge={badgeName ? t(`transfer.import.badges.${badgeName}`) : undefined}
        subtitle={joinDetails(
          category?.name,
          t('transfer.items', { count: items.length }),
          doneCount > 0 && t('transfer.ticked', { count: doneCount }),
        )}
      />
      <View style={styles.details}>
        {items.slice(0, SAMPLE_ITEM_COUNT).map(({ id, text, done }) => (
          <DetailLine
            key={id}
            icon={done ? 'checkmark-circle' : 'ellipse-outline'}
            color={done ? 'secondary' : 'text'}
            text={text}
            numberOfLines={1}
          />
        ))}
        {items.length > 0 && warnings.length > 0 && <View style={styles.divider} />}
        {warnings.map(warning => (
          <DetailLine
            key={warning.code}
            icon={isLimitWarning(warning) ? 'lock-closed' : 'information-circle-outline'}
            color={isLimitWarning(warning) ? 'accent' : 'secondary'}
            text={t(`transfer.import.warnings.${warning.code}`, {
              count: warning.count,
              maxLength: MAX_LENGTH,
              ...FREE_LIMITS,
            })}
          />
        ))}
      </View>
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  details: {
    gap: Spacing.xs,
    paddingLeft: Size.rowTextInset,
    paddingRight: Spacing.md,
    paddingBottom: Spacing.smd,
  },
  divider: { height: 1, marginVertical: Spacing.xs, backgroundColor: colors.border },
}));
