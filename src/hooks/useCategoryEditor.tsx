import { useTranslation } from 'react-i18next';
import { CategoryForm } from '../components/categories/CategoryForm';
import type { Category } from '../types/records';
import { useSheet } from './useSheet';

/** Returns a function that opens the sheet to edit `category`, or to add one if it is null. */
export const useCategoryEditor = () => {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  return (category: Category | null, onSaved?: (categoryId: string) => void) =>
    openSheet({
      title: t(category ? 'categories.edit' : 'categories.add'),
      content: <CategoryForm category={category} onSaved={onSaved} />,
    });
};
