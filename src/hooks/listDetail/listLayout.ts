import type { FlashListRef } from '@shopify/flash-list';
import { clamp, range } from 'es-toolkit';
import type { Extent } from '../../domain/listDetail/rowGeometry';

type RowList = FlashListRef<string>;

/** Lets the last row scroll clear of a toast. */
export const LIST_BOTTOM_PADDING = 80;

export const getRowExtent = (list: RowList, index: number): Extent =>
  list.getLayout(index) ?? { y: 0, height: 0 };

export const getViewport = (list: RowList): Extent => ({
  y: list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset(),
  height: list.getWindowSize().height,
});

/** Scrolls the viewport to `y`, or as near as the content allows. Returns the resulting `y`. */
export const scrollViewportTo = (list: RowList, y: number): number => {
  const minY = -list.getFirstItemOffset();
  const contentBottom = list.getChildContainerDimensions().height + LIST_BOTTOM_PADDING;
  const maxY = Math.max(minY, contentBottom - list.getWindowSize().height);
  const clampedY = clamp(y, minY, maxY);
  list.scrollToOffset({ offset: clampedY - minY, animated: false });
  return clampedY;
};

/** Returns the row at `pointerY`, which is measured from the top of the viewport. */
export const findRowAt = (list: RowList, pointerY: number) => {
  const y = getViewport(list).y + pointerY;
  const { startIndex, endIndex } = list.computeVisibleIndices();
  for (const index of range(startIndex, endIndex + 1)) {
    const extent = getRowExtent(list, index);
    const itemId = list.props.data?.[index];
    if (itemId && y >= extent.y && y < extent.y + extent.height) {
      return { itemId, index, y: extent.y, height: extent.height };
    }
  }
  return null;
};
