/** Sheet content that adds or edits a category. */
import { isEqual, pick } from 'es-toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { MAX_LENGTH } from '../../../contract/limits';
import { DEFAULT_CATEGORY_ICON } from '../../constants/categoryIcons';
import { DEFAULT_COLOR, PALETTE } from '../../constants/palette';
import { useCategoryIndex } from '../../hooks/useCategoryIndex';
import { useSheet, useSheetDismissGuard } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import type { Category, CategoryFields } from '../../types/records';
import { Button, ColorPicker, TextField } from '../common';
import { SheetBody } from '../sheet/SheetBody';
import { IconPicker } from './IconPicker';

const getDefaultFields = (existingCategories: Category[]): CategoryFields => {
  const unusedColor = PALETTE.find(({ light }) =>
    existingCategories.every(({ color }) => color !== light),
  );
  return { name: '', icon: DEFAULT_CATEGORY_ICON, color: (unusedColor ?? DEFAULT_COLOR).light };
};

interface CategoryFormProps {
  category: Category | null;
  onSaved?(categoryId: string): void;
}

export const CategoryForm = ({ category, onSaved }: CategoryFormProps) => {
  const { t } = useTranslation();
  const { categories } = useStores();
  const { closeSheet } = useSheet();
  const nameInputRef = useRef<TextInput>(null);
  const { visibleCategories } = useCategoryIndex();
  const [initialFields] = useState(() =>
    category ? pick(category, ['name', 'icon', 'color']) : getDefaultFields(visibleCategories),
  );
  const [fields, setFields] = useState(initialFields);
  const [nameError, setNameError] = useState<string | null>(null);
  useSheetDismissGuard(!isEqual(fields, initialFields));

  const handleNameChange = (name: string) => {
    setFields({ ...fields, name });
    setNameError(null);
  };

  const handleSave = () => {
    const result = categories.saveCategory(category?.id ?? null, fields);
    if (result.error === null) {
      closeSheet();
      onSaved?.(result.categoryId);
      return;
    }
    // The field reports an over-long name itself.
    setNameError(result.error === 'tooLong' ? null : t(`categories.nameErrors.${result.error}`));
    nameInputRef.current?.focus();
  };

  return (
    <SheetBody footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TextField
        ref={nameInputRef}
        label={t('categories.name')}
        value={fields.name}
        maxGraphemes={MAX_LENGTH.categoryName}
        error={nameError}
        autoFocus={!category}
        returnKeyType="done"
        onChangeText={handleNameChange}
      />
      <ColorPicker
        label={t('categories.color')}
        value={fields.color}
        onChange={color => setFields({ ...fields, color })}
      />
      <IconPicker
        value={fields.icon}
        color={fields.color}
        onChange={icon => setFields({ ...fields, icon })}
      />
    </SheetBody>
  );
};
