import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { findTextError } from '../domain/textFields';
import type { ScreenProps } from '../navigation/routes';
import type { ListFields } from '../types/records';
import { useLeaveGuard } from './useLeaveGuard';
import { useLibrary, useSetting, useStores } from './useStores';

/** State and save action of the list form. */
export const useListForm = ({ navigation, route }: ScreenProps<'ListForm'>) => {
  const { listId, categoryId = null } = route.params;
  const { lists } = useStores();
  const defaultStyle = useSetting('defaultStyle');
  const storedList = useLibrary(state => (listId ? state.lists.get(listId) : undefined));
  // Only edited fields are saved, so a change that sync delivers meanwhile is not overwritten.
  const [editedFields, setEditedFields] = useState<Partial<ListFields>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const baseFields: ListFields = storedList ?? {
    title: '',
    note: '',
    categoryId,
    style: defaultStyle,
    sinkCompleted: true,
  };
  const fields = { ...baseFields, ...editedFields };
  const disableLeaveGuard = useLeaveGuard(!isEqual(fields, baseFields));

  const saveList = () => {
    setIsSubmitted(true);
    // The screen loses focus on the first save, so a double tap creates one list.
    if (
      !navigation.isFocused() ||
      findTextError('title', fields.title) ||
      findTextError('note', fields.note)
    ) {
      return;
    }
    if (storedList) {
      lists.updateList(storedList.id, editedFields);
      disableLeaveGuard();
      navigation.goBack();
      return;
    }
    const result = lists.createList(fields);
    if (result.blockedBy) {
      navigation.navigate('Paywall', { reason: result.blockedBy });
      return;
    }
    disableLeaveGuard();
    navigation.replace('ListDetail', { listId: result.listId, isNew: true });
  };

  const updateFields = (patch: Partial<ListFields>) =>
    setEditedFields(current => ({ ...current, ...patch }));

  return { fields, isNew: !storedList, isSubmitted, updateFields, saveList };
};
