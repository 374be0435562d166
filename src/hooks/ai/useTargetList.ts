import { isLive } from '../../domain/records';
import type { Checklist } from '../../types/records';
import { useLibrary } from '../useStores';

/**
 * Returns the list that suggestions are added to. It becomes undefined if sync deletes the list,
 * and the items then go to a new list.
 */
export const useTargetList = (listId: string | undefined): Checklist | undefined => {
  const list = useLibrary(state => (listId ? state.lists.get(listId) : undefined));
  return list && isLive(list) ? list : undefined;
};
