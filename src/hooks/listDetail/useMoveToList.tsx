import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common';
import { MoveToListMenu } from '../../components/listDetail/MoveToListMenu';
import type { Checklist } from '../../types/records';
import { useSheet } from '../useSheet';
import { useStores } from '../useStores';
import { useItemEditing } from './useItemEditing';
import { useListView } from './useListView';

/** Returns a function that saves the edit of `itemId` and asks which list to move it to. */
export const useMoveToList = (itemId: string): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = useStores();
  const { openSheet, closeSheet } = useSheet();
  const { listId } = useListView();
  const { finishEdit } = useItemEditing();

  const moveItem = ({ id: targetListId, title }: Checklist) => {
    closeSheet();
    items.moveItemToList(listId, itemId, targetListId).then(
      result =>
        result.blockedBy
          ? navigation.navigate('Paywall', { reason: result.blockedBy, listId: targetListId })
          : showToast(t('listDetail.moveToList.moved', { title }), result.undo),
      () => showToast(t('listDetail.moveToList.failed')),
    );
  };

  return () => {
    if (finishEdit()) {
      openSheet({
        title: t('listDetail.moveToList.title'),
        content: <MoveToListMenu listId={listId} onSelect={moveItem} />,
      });
    }
  };
};
