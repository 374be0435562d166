import { getActiveLists, getArchivedLists } from '../../domain/lists';
import { isLive } from '../../domain/records';
import { findSuggestions } from '../../domain/suggestions';
import {
  buildTextIndex,
  findMatchingItems,
  foldText,
  type TextIndex,
} from '../../domain/textIndex';
import type { Checklist, Item } from '../../types/records';
import type { LibraryState, LibraryStore, ReadonlyStore, SearchResult } from '../types';

interface ListIndex {
  list: Checklist;
  foldedTitleAndNote: string;
  /** The item map that `itemIndex` was built from. */
  items: ReadonlyMap<string, Item> | undefined;
  itemIndex: TextIndex;
}

export interface LibrarySearch extends Pick<LibraryStore, 'searchLists' | 'getSuggestions'> {
  /** Builds the index of a list ahead of the first keystroke. */
  prepareIndex(listId: string): void;
}

export const createLibrarySearch = (state: ReadonlyStore<LibraryState>): LibrarySearch => {
  const indexesByListId = new Map<string, ListIndex>();
  let indexedLists: LibraryState['lists'] | null = null;
  let searchableLists: Checklist[] = [];
  let indexedState: LibraryState | null = null;
  let searchableIndexes: ListIndex[] = [];

  /** Returns the current index of `list`, rebuilding only the part that is out of date. */
  const getListIndex = (list: Checklist): ListIndex => {
    const items = state.getState().itemsByListId.get(list.id);
    const cached = indexesByListId.get(list.id);
    const isListCurrent = cached?.list === list;
    const areItemsCurrent = cached !== undefined && cached.items === items;
    if (isListCurrent && areItemsCurrent) {
      return cached;
    }
    const index = {
      list,
      items,
      foldedTitleAndNote: isListCurrent
        ? cached.foldedTitleAndNote
        : `${foldText(list.title)}\n${foldText(list.note)}`,
      itemIndex: areItemsCurrent
        ? cached.itemIndex
        : buildTextIndex(Array.from(items?.values() ?? []), cached?.itemIndex),
    };
    indexesByListId.set(list.id, index);
    return index;
  };

  const getSearchableIndexes = (): ListIndex[] => {
    const currentState = state.getState();
    if (currentState.lists !== indexedLists) {
      indexedLists = currentState.lists;
      searchableLists = [...getActiveLists(indexedLists), ...getArchivedLists(indexedLists)];
    }
    if (currentState !== indexedState) {
      indexedState = currentState;
      searchableIndexes = searchableLists.map(getListIndex);
    }
    return searchableIndexes;
  };

  const findListIndex = (listId: string) => {
    const list = state.getState().lists.get(listId);
    return list && getListIndex(list);
  };

  return {
    prepareIndex: findListIndex,
    searchLists: query => {
      const foldedQuery = foldText(query);
      const results: SearchResult[] = [];
      if (foldedQuery === '') {
        return results;
      }
      for (const { list, foldedTitleAndNote, itemIndex } of getSearchableIndexes()) {
        const matchedItem = findMatchingItems(itemIndex, foldedQuery, isLive, 1)[0] ?? null;
        if (matchedItem || foldedTitleAndNote.includes(foldedQuery)) {
          results.push({ list, matchedItem });
        }
      }
      return results;
    },
    getSuggestions: (listId, typedText) =>
      findSuggestions(
        typedText,
        findListIndex(listId)?.itemIndex ?? buildTextIndex([]),
        getSearchableIndexes().map(index => index.itemIndex),
      ),
  };
};
