/** One radio chip for each category. */
import { getCategoryGlyph } from '../../domain/display/categoryGlyph';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { useTheme } from '../../hooks/useTheme';
import { Chip } from '../common';

interface CategoryChipsProps {
  selectedId: string | null;
  onSelect(categoryId: string): void;
}

export const CategoryChips = ({ selectedId, onSelect }: CategoryChipsProps) => {
  const theme = useTheme();
  const { visibleCategories } = useCategoryIndex();
  return visibleCategories.map(category => (
    <Chip
      key={category.id}
      label={category.name}
      {...getCategoryGlyph(category, theme)}
      isSelected={category.id === selectedId}
      onPress={() => onSelect(category.id)}
    />
  ));
};
