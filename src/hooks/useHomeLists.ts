import { useMemo } from 'react';
import {
  ALL_LISTS,
  getListFilter,
  resolveListFilter,
  UNCATEGORIZED_LISTS,
  type ListFilter,
} from '../domain/display/listFilter';
import { getArchivedLists } from '../domain/lists';
import { useActiveLists } from './useActiveLists';
import { useCategoryIndex } from './useCategoryIndex';
import { useListSearch } from './useListSearch';
import { useLibrary } from './useStores';

/** Returns the cards that Home shows for a search query and a category filter. */
export const useHomeLists = (query: string, selectedFilter: ListFilter) => {
  const { findCategory } = useCategoryIndex();
  const { activeLists, listCountByFilter } = useActiveLists();
  const search = useListSearch(query);
  const lists = useLibrary(state => state.lists);
  const hasArchivedLists = useMemo(() => getArchivedLists(lists).length > 0, [lists]);
  const hasUncategorizedLists = UNCATEGORIZED_LISTS in listCountByFilter;
  const filter = resolveListFilter(selectedFilter, findCategory, hasUncategorizedLists);

  const cards = useMemo(() => {
    const allCards = search.results ?? activeLists.map(list => ({ list, matchedItem: null }));
    return filter === ALL_LISTS
      ? allCards
      : allCards.filter(({ list }) => getListFilter(list, findCategory) === filter);
  }, [search.results, activeLists, filter, findCategory]);

  return {
    cards,
    filter,
    category: findCategory(filter),
    hasLists: activeLists.length > 0 || hasArchivedLists,
    hasArchivedLists,
    hasUncategorizedLists,
    isSearchLoading: search.isLoading,
  };
};
