import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { findTextError } from '../../domain/textFields';
import type { Item } from '../../types/records';
import { useStores } from '../useStores';
import { findItem, useListView } from './useListView';

/** Returns the operations on the list's one in-place edit. */
export const useItemEditing = () => {
  const { t } = useTranslation();
  const { items, library } = useStores();
  const { listId, viewState } = useListView();

  return useMemo(() => {
    /** Stores the edited text if it is valid. The editor stays open. */
    const saveEdit = () => {
      const { edit } = viewState.getState();
      if (edit?.isDirty && !findTextError('itemText', edit.text)) {
        items.setItemText(listId, edit.itemId, edit.text);
        viewState.setState({ edit: { ...edit, isDirty: false } });
      }
    };

    const closeEditor = () => {
      saveEdit();
      viewState.setState({ edit: null, revealRequest: null });
    };

    /** Saves and closes the editor. Returns false, and shows the editor, if its text is too long. */
    const finishEdit = (): boolean => {
      const { edit } = viewState.getState();
      if (!edit) {
        return true;
      }
      const item = findItem(library.getState(), listId, edit.itemId);
      const error = item?.deletedAt === null ? findTextError('itemText', edit.text) : null;
      if (error === 'tooLong') {
        viewState.setState({ revealRequest: { itemId: edit.itemId } });
        return false;
      }
      if (item && error === 'empty') {
        showToast(t('listDetail.item.keptText', { text: item.text }));
      }
      closeEditor();
      return true;
    };

    const startEdit = ({ id: itemId, text }: Item) => {
      if (finishEdit()) {
        viewState.setState({ edit: { itemId, text, isDirty: false }, revealRequest: { itemId } });
      }
    };

    const changeEditText = (text: string) =>
      viewState.setState(({ edit }) => ({ edit: edit && { ...edit, text, isDirty: true } }));

    return { startEdit, changeEditText, saveEdit, finishEdit, closeEditor };
  }, [items, library, listId, t, viewState]);
};
