import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { arrangeRows, type RowOrder } from '../../domain/listDetail/rowOrder';
import type { Clock } from '../../services/clock';
import type { LibraryState, ReadonlyStore } from '../../stores/types';

/** Longer than the pause between two quick ticks. */
export const SINK_DELAY_MS = 900;

type Interaction = 'touch' | 'scroll' | 'drag';

/** The display order of one list. `rowIds` keeps its identity until a row moves. */
export interface RowOrderStore extends ReadonlyStore<RowOrder> {
  /** Follows the library. Returns an unsubscribe function. */
  subscribeToLibrary(): () => void;
  /** Calls `toggleItem`, and keeps the item's row at its index until the sink delay has passed. */
  toggleInPlace(itemId: string, toggleItem: () => void): void;
  /** Suspends the sink delay while any interaction is active, and restarts it afterwards. */
  setInteraction(interaction: Interaction, isActive: boolean): void;
}

const areIdsEqual = (left: readonly string[], right: readonly string[]): boolean =>
  left.length === right.length && left.every((id, index) => id === right[index]);

export const createRowOrderStore = (
  library: ReadonlyStore<LibraryState>,
  clock: Clock,
  listId: string,
): RowOrderStore => {
  /** The `done` value that each pinned row is positioned by. */
  const pinnedDoneById = new Map<string, boolean>();
  const activeInteractions = new Set<Interaction>();
  let cancelSinkTimer: () => void = noop;
  let isTogglingInPlace = false;

  const getItems = (state: LibraryState) => state.itemsByListId.get(listId);
  const getList = (state: LibraryState) => state.lists.get(listId);

  const computeOrder = () => {
    const state = library.getState();
    const isSinking = getList(state)?.sinkCompleted ?? false;
    return arrangeRows(
      getItems(state) ?? new Map(),
      item => isSinking && (pinnedDoneById.get(item.id) ?? item.done),
    );
  };

  const { setState, ...store } = createStore<RowOrder>(computeOrder);

  const refreshOrder = () => {
    const { rowIds } = store.getState();
    const order = computeOrder();
    setState(areIdsEqual(order.rowIds, rowIds) ? { ...order, rowIds } : order);
  };

  const unpinRows = () => {
    pinnedDoneById.clear();
    refreshOrder();
  };

  const restartSinkTimer = () => {
    cancelSinkTimer();
    if (pinnedDoneById.size > 0 && activeInteractions.size === 0) {
      cancelSinkTimer = clock.setTimer(unpinRows, SINK_DELAY_MS);
    }
  };

  return {
    ...store,
    subscribeToLibrary: () => {
      refreshOrder();
      const unsubscribe = library.subscribe((state, previous) => {
        const hasChanged =
          getItems(state) !== getItems(previous) || getList(state) !== getList(previous);
        if (hasChanged && !isTogglingInPlace) {
          refreshOrder();
        }
      });
      return () => {
        unsubscribe();
        cancelSinkTimer();
      };
    },
    toggleInPlace: (itemId, toggleItem) => {
      const item = getItems(library.getState())?.get(itemId);
      if (item && !pinnedDoneById.has(itemId)) {
        pinnedDoneById.set(itemId, item.done);
      }
      // A pinned row cannot move, so this change needs no pass over the list.
      isTogglingInPlace = true;
      toggleItem();
      isTogglingInPlace = false;
      restartSinkTimer();
    },
    setInteraction: (interaction, isActive) => {
      if (isActive) {
        activeInteractions.add(interaction);
      } else {
        activeInteractions.delete(interaction);
      }
      restartSinkTimer();
    },
  };
};
