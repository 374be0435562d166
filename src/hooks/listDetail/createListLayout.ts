import type { FlashListRef } from '@shopify/flash-list';
import { clamp } from 'es-toolkit';
import type { RefObject } from 'react';
import type { Extent } from '../../domain/listDetail/rowGeometry';

/** Lets the last row scroll clear of a toast. */
export const LIST_BOTTOM_PADDING = 80;

/** Reads the geometry of the rendered list, with `y` measured from the top of its first row. */
export const createListLayout = (listRef: RefObject<FlashListRef<string> | null>) => {
  let scrollOffset = 0;

  const getHeaderHeight = () => listRef.current?.getFirstItemOffset() ?? 0;

  const getRowExtent = (index: number): Extent => {
    const { y = 0, height = 0 } = listRef.current?.getLayout(index) ?? {};
    return { y, height };
  };

  const getViewport = (): Extent => ({
    y: scrollOffset - getHeaderHeight(),
    height: listRef.current?.getWindowSize().height ?? 0,
  });

  return {
    getRowExtent,
    getViewport,
    setScrollOffset: (offset: number) => {
      scrollOffset = offset;
    },
    /** Scrolls the viewport to `y`, or as near as the content allows. Returns the resulting `y`. */
    scrollViewportTo: (y: number): number => {
      const rowsHeight = listRef.current?.getChildContainerDimensions().height ?? 0;
      const minY = -getHeaderHeight();
      const maxY = Math.max(minY, rowsHeight + LIST_BOTTOM_PADDING - getViewport().height);
      const clampedY = clamp(y, minY, maxY);
      listRef.current?.scrollToOffset({ offset: clampedY - minY, animated: false });
      return clampedY;
    },
    /** Returns the row at `pointerY`, which is measured from the top of the viewport. */
    findRowAt: (pointerY: number) => {
      const rowIds = listRef.current?.props.data ?? [];
      const y = getViewport().y + pointerY;
      // Only the rows near the viewport have measured extents, so the search starts there.
      let index = Math.max(0, listRef.current?.getFirstVisibleIndex() ?? 0);
      while (index < rowIds.length && y >= getRowExtent(index).y + getRowExtent(index).height) {
        index += 1;
      }
      while (index >= 0 && y < getRowExtent(index).y) {
        index -= 1;
      }
      const itemId = rowIds[index];
      return itemId ? { itemId, index, ...getRowExtent(index) } : null;
    },
  };
};

export type ListLayout = ReturnType<typeof createListLayout>;
