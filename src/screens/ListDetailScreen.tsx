/** One list and its items. Sync can delete or purge the list while it is open. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../components/common';
import { ListPage } from '../components/listDetail/ListPage';
import { ListViewContext, useListViewValue } from '../hooks/listDetail/useListView';
import { useLibrary } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';
import type { Checklist } from '../types/records';

export const ListDetailScreen = ({ navigation, route }: ScreenProps<'ListDetail'>) => {
  const { t } = useTranslation();
  const { listId, itemId, isNew = false } = route.params;
  const listView = useListViewValue(listId);
  const storedList = useLibrary(state => state.lists.get(listId));
  // Keeps the screen as it was while it slides away after Archive or Delete.
  const [closingList, setClosingList] = useState<Checklist>();
  const list = closingList ?? storedList;

  useEffect(() => {
    if (itemId) {
      listView.viewState.setState({ revealRequest: { itemId } });
    }
  }, [itemId, listView]);

  const closeList = () => {
    setClosingList(list);
    navigation.goBack();
  };

  if (!list) {
    return (
      <Screen title={t('common.appName')}>
        <EmptyState
          icon="trash-outline"
          title={t('listDetail.purged.title')}
          hint={t('listDetail.purged.hint')}
        >
          <Button label={t('listDetail.purged.action')} onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <ListViewContext value={listView}>
      <ListPage key={listId} list={list} isNew={isNew} onClose={closeList} />
    </ListViewContext>
  );
};
