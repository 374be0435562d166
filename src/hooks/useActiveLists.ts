import { countBy } from 'es-toolkit';
import { useMemo } from 'react';
import { getListFilter } from '../domain/display/listFilter';
import { getActiveLists } from '../domain/lists';
import { useCategoryIndex } from './useCategoryIndex';
import { useLibrary } from './useStores';

/** Returns the active lists in Home order, and how many each category filter holds. */
export const useActiveLists = () => {
  const lists = useLibrary(state => state.lists);
  const { findCategory } = useCategoryIndex();
  return useMemo(() => {
    const activeLists = getActiveLists(lists);
    return {
      activeLists,
      listCountByFilter: countBy(activeLists, list => getListFilter(list, findCategory)),
    };
  }, [lists, findCategory]);
};
