import { useCallback, useRef } from 'react';
import { getRevealDistance } from '../../domain/listDetail/rowGeometry';
import { useListView, useViewState } from './useListView';

/**
 * Returns the list's `onCommitLayoutEffect`. It scrolls the requested row into view, and again when
 * the keyboard, the suggestion bar or the row's own growth changes the room for it.
 */
export const useRowReveal = (): (() => void) => {
  const { layout, listRef } = useListView();
  const request = useViewState(state => state.revealRequest);
  const lastRevealRef = useRef<{ request: object; freeHeight: number } | null>(null);

  return useCallback(() => {
    const list = listRef.current;
    const index = request ? (list?.props.data?.lastIndexOf(request.itemId) ?? -1) : -1;
    if (!list || !request || index === -1) {
      return;
    }
    const row = layout.getRowExtent(index);
    const viewport = layout.getViewport();
    const freeHeight = viewport.height - row.height;
    const lastReveal = lastRevealRef.current;
    lastRevealRef.current = { request, freeHeight };
    if (lastReveal?.request === request && lastReveal.freeHeight === freeHeight) {
      return;
    }

    const distance = getRevealDistance(row, viewport);
    if (!list.getLayout(index)?.isHeightMeasured || Math.abs(distance) > viewport.height) {
      // The extent of a distant row is an estimate, which `scrollToIndex` refines as it approaches.
      void list.scrollToIndex({ index, viewPosition: distance > 0 ? 1 : 0, animated: false });
    } else if (distance !== 0) {
      layout.scrollViewportTo(viewport.y + distance);
    }
  }, [layout, listRef, request]);
};
