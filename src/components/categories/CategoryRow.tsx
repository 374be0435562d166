/** A category with its list count. Pressing it edits; its trailing button deletes. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { useCategoryEditor } from '../../hooks/useCategoryEditor';
import { useSheet } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { Category } from '../../types/records';
import { ActionRow, IconButton } from '../common';

interface CategoryRowProps {
  category: Category;
  listCount: number;
}

export const CategoryRow = ({ category, listCount }: CategoryRowProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { categories } = useStores();
  const { openConfirmation } = useSheet();
  const openCategoryEditor = useCategoryEditor();

  const confirmDeletion = () =>
    openConfirmation({
      title: t('categories.deleteTitle', { name: category.name }),
      message: t('categories.deleteMessage', { count: listCount }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => categories.deleteCategory(category.id),
    });

  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <ActionRow
          {...getCategoryGlyph(category, theme)}
          title={category.name}
          subtitle={t('categories.listCount', { count: listCount })}
          trailing={null}
          onPress={() => openCategoryEditor(category)}
        />
      </View>
      <IconButton
        label={t('categories.deleteNamed', { name: category.name })}
        icon="trash-outline"
        iconSize={20}
        onPress={confirmDeletion}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: Spacing.sm },
  summary: { flex: 1 },
});
