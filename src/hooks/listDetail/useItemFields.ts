/** One subscription for each field of an item, so that a change renders only what shows it. */
import { useStore } from 'zustand';
import { useLibrary } from '../useStores';
import { findItem, useListView } from './useListView';

export const useItemText = (itemId: string): string => {
  const { listId } = useListView();
  return useLibrary(state => findItem(state, listId, itemId)?.text ?? '');
};

export const useIsDone = (itemId: string): boolean => {
  const { listId } = useListView();
  return useLibrary(state => findItem(state, listId, itemId)?.done ?? false);
};

export const useIsSunk = (itemId: string): boolean =>
  useStore(useListView().rowOrder, order => order.rowIds.includes(itemId, order.movableCount));
