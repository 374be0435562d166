import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useListView } from './useListView';

/** Returns a function that refreshes `movableRange`. Call it after each scroll and layout. */
export const useMovableRange = (): (() => void) => {
  const { layout, movableRange, rowOrder } = useListView();
  const movableCount = useStore(rowOrder, order => order.movableCount);

  return useCallback(() => {
    const viewportY = layout.getViewport().y;
    const lastRow = layout.getRowExtent(movableCount - 1);
    movableRange.set({ top: -viewportY, bottom: lastRow.y + lastRow.height - viewportY });
  }, [layout, movableCount, movableRange]);
};
