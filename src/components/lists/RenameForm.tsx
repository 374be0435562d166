/** Sheet content that renames a list. */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findTextError } from '../../domain/textFields';
import { useSheet, useSheetDismissGuard } from '../../hooks/useSheet';
import { useStores } from '../../hooks/useStores';
import type { Checklist } from '../../types/records';
import { Button } from '../common';
import { SheetBody } from '../sheet/SheetBody';
import { TitleField } from './TitleField';

interface RenameFormProps {
  list: Checklist;
}

export const RenameForm = ({ list }: RenameFormProps) => {
  const { t } = useTranslation();
  const { lists } = useStores();
  const { closeSheet } = useSheet();
  const [title, setTitle] = useState(list.title);
  const [isSubmitted, setIsSubmitted] = useState(false);
  useSheetDismissGuard(title !== list.title);

  const handleSave = () => {
    setIsSubmitted(true);
    if (!findTextError('title', title)) {
      lists.updateList(list.id, { title });
      closeSheet();
    }
  };

  return (
    <SheetBody footer={<Button label={t('common.save')} onPress={handleSave} />}>
      <TitleField
        autoFocus
        value={title}
        isSubmitted={isSubmitted}
        onChangeText={setTitle}
        onSubmitEditing={handleSave}
      />
    </SheetBody>
  );
};
