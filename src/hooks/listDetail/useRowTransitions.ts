import { noop } from 'es-toolkit';
import { useCallback, useEffect } from 'react';
import { useServices } from '../useServices';
import { useListView } from './useListView';

export const ROW_TRANSITION_MS = 200;

/**
 * Lets rows slide when one sinks, moves or is deleted. Returns the list's `onScroll`, which ends the
 * transition, because a cell that scrolling recycles must not slide to its new position.
 */
export const useRowTransitions = (): (() => void) => {
  const { clock } = useServices();
  const { listRef, rowOrder, viewState } = useListView();

  const endTransition = useCallback(() => {
    if (viewState.getState().rowTransition === 'order') {
      viewState.setState({ rowTransition: null });
    }
  }, [viewState]);

  useEffect(() => {
    let cancelTimer: () => void = noop;
    const unsubscribe = rowOrder.subscribe(({ rowIds }, { rowIds: previousIds }) => {
      const list = listRef.current;
      if (!list || rowIds === previousIds || previousIds.length === 0) {
        return;
      }
      const isInsertion = rowIds.length > previousIds.length;
      const firstVisibleIndex = list.getFirstVisibleIndex();
      if (!isInsertion || rowIds[firstVisibleIndex] !== previousIds[firstVisibleIndex]) {
        // Also stops the list from scrolling to follow its first visible row.
        list.prepareForLayoutAnimationRender();
      }
      cancelTimer();
      if (isInsertion || viewState.getState().drag) {
        endTransition();
      } else {
        viewState.setState({ rowTransition: 'order' });
        cancelTimer = clock.setTimer(endTransition, 2 * ROW_TRANSITION_MS);
      }
    });
    return () => {
      unsubscribe();
      cancelTimer();
    };
  }, [clock, endTransition, listRef, rowOrder, viewState]);

  return endTransition;
};
