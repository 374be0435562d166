import { useStore } from 'zustand';
import { NO_PROGRESS } from '../domain/items';
import type { Progress } from '../types/records';
import { useStores } from './useStores';

/** Returns a list's progress. A change renders just after the row that caused it. */
export const useProgress = (listId: string): Progress =>
  useStore(useStores().deferredLibrary, state => state.progressByListId.get(listId) ?? NO_PROGRESS);
