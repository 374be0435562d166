/** Sheet content that moves a list to an existing or a new category. */
import { useTranslation } from 'react-i18next';
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { useCategoryEditor } from '../../hooks/useCategoryEditor';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { useSheet } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import { useTheme } from '../../hooks/useTheme';
import type { Checklist } from '../../types/records';
import { SheetBody } from '../sheet/SheetBody';
import { SheetRow } from '../sheet/SheetRow';

interface MoveToCategoryMenuProps {
  list: Checklist;
}

export const MoveToCategoryMenu = ({ list }: MoveToCategoryMenuProps) => {
  const { t } = useTranslation();
  const theme = useTheme();
  const { lists } = useStores();
  const { closeSheet } = useSheet();
  const openCategoryEditor = useCategoryEditor();
  const { visibleCategories, findCategory } = useCategoryIndex();

  const moveList = (categoryId: string | null) => {
    lists.updateList(list.id, { categoryId });
    closeSheet();
  };

  return (
    <SheetBody>
      {[...visibleCategories, null].map(category => (
        <SheetRow
          key={category?.id ?? ''}
          label={category?.name ?? t('categories.uncategorized')}
          {...getCategoryGlyph(category, theme)}
          isSelected={category?.id === findCategory(list.categoryId)?.id}
          onSelect={() => moveList(category?.id ?? null)}
        />
      ))}
      <SheetRow
        label={t('categories.add')}
        icon="add"
        onSelect={() => openCategoryEditor(null, moveList)}
      />
    </SheetBody>
  );
};
