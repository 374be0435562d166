/** The form field that chooses a list's category, or adds a new one. */
import { useTranslation } from 'react-i18next';
import { useCategoryEditor } from '../../hooks/useCategoryEditor';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { Chip, FormField, RadioGroup } from '../common';
import { CategoryChips } from './CategoryChips';

interface CategoryPickerProps {
  value: string | null;
  onChange(categoryId: string | null): void;
}

export const CategoryPicker = ({ value, onChange }: CategoryPickerProps) => {
  const { t } = useTranslation();
  const openCategoryEditor = useCategoryEditor();
  const selectedId = useCategoryIndex().findCategory(value)?.id ?? null;
  return (
    <FormField label={t('lists.form.category')}>
      <RadioGroup label={t('lists.form.category')}>
        <Chip
          label={t('lists.form.noCategory')}
          isSelected={selectedId === null}
          onPress={() => onChange(null)}
        />
        <CategoryChips selectedId={selectedId} onSelect={onChange} />
        <Chip
          label={t('categories.add')}
          icon="add"
          onPress={() => openCategoryEditor(null, onChange)}
        />
      </RadioGroup>
    </FormField>
  );
};
