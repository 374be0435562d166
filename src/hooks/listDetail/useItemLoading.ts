import { useCallback, useEffect, useState } from 'react';
import { useLibrary, useStores } from '../useStores';

/** Loads the items of `listId` unless they are already in memory. */
export const useItemLoading = (listId: string) => {
  const { library } = useStores();
  const isLoaded = useLibrary(state => state.itemsByListId.has(listId));
  const [hasFailed, setHasFailed] = useState(false);

  const loadItems = useCallback(() => {
    setHasFailed(false);
    library.loadItems(listId).catch(() => setHasFailed(true));
  }, [library, listId]);

  useEffect(loadItems, [loadItems]);

  return { isLoaded, hasFailed, retryLoad: loadItems };
};
