/** All active lists, with search and category filters. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common';
import { CreateButton } from '../components/home/CreateButton';
import { FilterChips } from '../components/home/FilterChips';
import { NoLists } from '../components/home/NoLists';
import { NoResults } from '../components/home/NoResults';
import { SearchField } from '../components/home/SearchField';
import { UnreadableDataNotice } from '../components/home/UnreadableDataNotice';
import { ListCards } from '../components/lists/ListCards';
import { ALL_LISTS } from '../domain/display/listFilter';
import { useCategoryIndex } from '../hooks/useCategoryIndex';
import { useCreateOptions } from '../hooks/useCreateOptions';
import { useHomeLists } from '../hooks/useHomeLists';
import { useStores } from '../hooks/useStores';
import { useSyncNotices } from '../hooks/useSyncNotices';
import type { ScreenProps } from '../navigation/routes';

export const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const { t } = useTranslation();
  const { lists } = useStores();
  const [query, setQuery] = useState('');
  const [selectedFilter, setSelectedFilter] = useState(ALL_LISTS);
  const {
    cards,
    filter,
    category,
    hasLists,
    hasArchivedLists,
    hasUncategorizedLists,
    isSearchLoading,
  } = useHomeLists(query, selectedFilter);
  const hasCategories = useCategoryIndex().visibleCategories.length > 0;
  const createOptions = useCreateOptions(category?.id ?? null);
  const isSearching = query.trim() !== '';
  const isEmpty = cards.length === 0;
  useSyncNotices();

  // A search could hide a list that was just created.
  useEffect(() => lists.subscribeToCreation(() => setQuery('')), [lists]);

  return (
    <Screen
      title={t('common.appName')}
      leading="none"
      actions={[
        {
          label: t('categories.title'),
          icon: 'pricetags-outline',
          onPress: () => navigation.navigate('Categories'),
        },
        {
          label: t('settings.title'),
          icon: 'settings-outline',
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <UnreadableDataNotice />
      {(hasLists || hasCategories || isSearching) && (
        <>
          <SearchField query={query} onChange={setQuery} />
          <FilterChips
            filter={filter}
            hasUncategorizedLists={hasUncategorizedLists}
            onChange={setSelectedFilter}
          />
        </>
      )}
      {!isEmpty && (
        <ListCards
          cards={cards}
          scrollResetKey={`${filter}/${query}`}
          getBadge={list =>
            list.status === 'archived' ? t('lists.archiveScreen.title') : undefined
          }
        />
      )}
      {isEmpty && isSearching && (
        <NoResults
          query={query.trim()}
          isLoading={isSearchLoading}
          onClearFilter={filter === ALL_LISTS ? undefined : () => setSelectedFilter(ALL_LISTS)}
        />
      )}
      {isEmpty && !isSearching ? (
        <NoLists
          category={category}
          hasArchivedLists={hasArchivedLists}
          createOptions={createOptions}
        />
      ) : (
        <CreateButton options={createOptions} />
      )}
    </Screen>
  );
};
