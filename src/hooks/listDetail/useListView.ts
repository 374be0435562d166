import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { RowDrag } from '../../domain/listDetail/rowGeometry';
import type { LibraryState } from '../../stores/types';
import type { Item } from '../../types/records';
import { useRequiredContext } from '../useRequiredContext';
import { useServices } from '../useServices';
import { useStores } from '../useStores';
import { createListLayout, type ListLayout } from './createListLayout';
import { createRowOrderStore, type RowOrderStore } from './createRowOrderStore';

interface ItemEdit {
  itemId: string;
  text: string;
  /** False while `text` has nothing to save, so that an idle editor never overwrites a synced edit. */
  isDirty: boolean;
}

interface ViewState {
  /** Held here, not in the row, so that recycling the row cannot lose it. */
  edit: ItemEdit | null;
  drag: RowDrag | null;
  swipedItemId: string | null;
  /** The row to keep in view. Each new object is a new request. */
  revealRequest: { itemId: string } | null;
  /** Which change of position rows animate: a new order, or making way for the dragged row. */
  rowTransition: 'order' | 'dragShift' | null;
}

/** The transient state of one open list. Rows subscribe to slices of it, so few re-render. */
export interface ListView {
  listId: string;
  listRef: RefObject<FlashListRef<string> | null>;
  layout: ListLayout;
  /** Where the movable rows are in the viewport, for gestures to read on the UI thread. */
  movableRange: SharedValue<{ top: number; bottom: number }>;
  rowOrder: RowOrderStore;
  viewState: StoreApi<ViewState>;
}

const INITIAL_VIEW_STATE: ViewState = {
  edit: null,
  drag: null,
  swipedItemId: null,
  revealRequest: null,
  rowTransition: null,
};

export const ListViewContext = createContext<ListView | null>(null);

/** Returns the value for `ListViewContext`. */
export const useListViewValue = (listId: string): ListView => {
  const { library } = useStores();
  const { clock } = useServices();
  const listRef = useRef<FlashListRef<string>>(null);
  const movableRange = useSharedValue({ top: 0, bottom: 0 });
  const listView = useMemo(
    (): ListView => ({
      listId,
      listRef,
      layout: createListLayout(listRef),
      movableRange,
      rowOrder: createRowOrderStore(library, clock, listId),
      viewState: createStore(() => INITIAL_VIEW_STATE),
    }),
    [clock, library, listId, movableRange],
  );
  useLayoutEffect(() => listView.rowOrder.subscribeToLibrary(), [listView]);
  return listView;
};

export const useListView = (): ListView => useRequiredContext(ListViewContext, 'ListViewContext');

export const useViewState = <Slice>(selectSlice: (state: ViewState) => Slice): Slice =>
  useStore(useListView().viewState, selectSlice);

export const findItem = (state: LibraryState, listId: string, itemId: string): Item | undefined =>
  state.itemsByListId.get(listId)?.get(itemId);
