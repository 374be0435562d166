/** Deleted lists that can still be restored, with the days left until each is purged. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/common';
import { ListCards } from '../components/lists/ListCards';
import { getDeletedLists } from '../domain/lists';
import { useLibrary, useStores } from '../hooks/useStores';

export const RecentlyDeletedScreen = () => {
  const { t } = useTranslation();
  const { library } = useStores();
  const lists = useLibrary(state => state.lists);
  const cards = useMemo(() => getDeletedLists(lists).map(list => ({ list })), [lists]);

  return (
    <Screen title={t('lists.deletedScreen.title')}>
      {cards.length === 0 ? (
        <EmptyState
          icon="trash-outline"
          title={t('lists.deletedScreen.emptyTitle')}
          hint={t('lists.deletedScreen.emptyHint')}
        />
      ) : (
        <ListCards
          cards={cards}
          getBadge={list =>
            t('lists.deletedScreen.daysLeft', { count: library.getDaysUntilPurge(list.id) })
          }
        />
      )}
    </Screen>
  );
};
