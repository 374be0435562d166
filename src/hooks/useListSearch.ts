import { useEffect, useMemo, useState } from 'react';
import { useLibrary, useStores } from './useStores';

/** Returns null results for a blank `query`. `isLoading` is true until all items are searchable. */
export const useListSearch = (query: string) => {
  const { library } = useStores();
  const isSearching = query.trim() !== '';
  const [hasLoadEnded, setHasLoadEnded] = useState(false);
  // Subscribes only during a search, so that a tick elsewhere does not re-render the caller.
  const searchedState = useLibrary(state => (isSearching ? state : null));

  useEffect(() => {
    if (isSearching) {
      // After a failed read, the lists that did load are still searched.
      const markLoadEnded = () => setHasLoadEnded(true);
      library.loadAllItems().then(markLoadEnded, markLoadEnded);
    }
  }, [isSearching, library]);

  const results = useMemo(
    () => searchedState && library.searchLists(query),
    [searchedState, library, query],
  );
  return { results, isLoading: isSearching && !hasLoadEnded };
};
