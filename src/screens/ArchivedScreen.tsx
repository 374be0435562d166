/** Archived lists. */
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../components/common';
import { ListCards } from '../components/lists/ListCards';
import { getArchivedLists } from '../domain/lists';
import { useLibrary } from '../hooks/useStores';

export const ArchivedScreen = () => {
  const { t } = useTranslation();
  const lists = useLibrary(state => state.lists);
  const cards = useMemo(() => getArchivedLists(lists).map(list => ({ list })), [lists]);

  return (
    <Screen title={t('lists.archiveScreen.title')}>
      {cards.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t('lists.archiveScreen.emptyTitle')}
          hint={t('lists.archiveScreen.emptyHint')}
        />
      ) : (
        <ListCards cards={cards} />
      )}
    </Screen>
  );
};
