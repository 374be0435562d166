/** Offers to make room in a full list by clearing its ticked items. Hidden if it has none. */
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLibrary, useStores } from '../../hooks/useStores';
import { Notice, showToast } from '../common';

interface ClearCompletedOfferProps {
  listId: string;
}

export const ClearCompletedOffer = ({ listId }: ClearCompletedOfferProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, library } = useStores();
  const doneCount = useLibrary(state => state.progressByListId.get(listId)?.doneCount ?? 0);

  const clearItemsAndClose = () => {
    // The screen loses focus on the first call, so a double tap goes back once.
    if (navigation.isFocused()) {
      const undo = items.clearCompletedItems(listId);
      showToast(t('listDetail.menu.cleared', { count: doneCount }), undo);
      navigation.goBack();
    }
  };

  const handlePress = () =>
    library
      .loadItems(listId)
      .then(clearItemsAndClose, () => showToast(t('listDetail.loadFailedTitle')));

  return doneCount === 0 ? null : (
    <Notice
      icon="checkmark-done"
      message={t('pro.tickedItems', { count: doneCount })}
      action={{ label: t('listDetail.menu.clearCompleted'), onPress: handlePress }}
    />
  );
};
