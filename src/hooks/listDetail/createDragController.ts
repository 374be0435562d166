import { noop } from 'es-toolkit';
import {
  findDropIndex,
  getAutoScrollVelocity,
  getDropY,
  type RowDrag,
} from '../../domain/listDetail/rowGeometry';
import type { ListView } from './useListView';

/** Bounds one auto-scroll step, so that a slow frame cannot skip past the rendered rows. */
const MAX_FRAME_MS = 50;

/**
 * Tracks one drag: scrolls near the edges and keeps `viewState.drag` on the row under the pointer.
 * Pointer positions are measured from the top of the viewport. Returns null unless a movable row is
 * at `startY`.
 */
export const createDragController = ({ layout, rowOrder, viewState }: ListView, startY: number) => {
  const row = layout.findRowAt(startY);
  if (
    !row ||
    row.index >= rowOrder.getState().movableCount ||
    row.itemId === viewState.getState().edit?.itemId
  ) {
    return null;
  }
  const { itemId } = row;
  // Scroll events lag behind auto-scroll, so the offset last requested is the one to trust.
  let viewportY = layout.getViewport().y;
  const startTop = row.y - viewportY;
  let drag: RowDrag = { itemId, fromIndex: row.index, toIndex: row.index, rowHeight: row.height };
  let pointerY = startY;
  let scrollElapsedMs = 0;
  let lastFrameTime: number | null = null;
  let frameId: number | null = null;
  let unsubscribeFromOrder: () => void = noop;

  const updateDropIndex = () => {
    const { rowIds, movableCount } = rowOrder.getState();
    // Sync can move, sink or delete the row during the drag.
    const fromIndex = rowIds.indexOf(itemId);
    const draggedY = viewportY + startTop + pointerY - startY;
    const toIndex =
      fromIndex === -1 || fromIndex >= movableCount
        ? fromIndex
        : findDropIndex({ ...drag, fromIndex }, draggedY, movableCount, layout.getRowExtent);
    if (fromIndex !== drag.fromIndex || toIndex !== drag.toIndex) {
      drag = { ...drag, fromIndex, toIndex };
      viewState.setState({ drag });
    }
  };

  const handleFrame = (frameTime: number) => {
    const frameMs = Math.min(frameTime - (lastFrameTime ?? frameTime), MAX_FRAME_MS);
    const velocity = getAutoScrollVelocity({
      pointerY,
      startY,
      viewportHeight: layout.getViewport().height,
      elapsedMs: scrollElapsedMs,
    });
    frameId = null;
    if (velocity === 0) {
      lastFrameTime = null;
      scrollElapsedMs = 0;
    } else {
      lastFrameTime = frameTime;
      scrollElapsedMs += frameMs;
      viewportY = layout.scrollViewportTo(viewportY + velocity * frameMs);
      requestFrame();
    }
    updateDropIndex();
  };

  const requestFrame = () => {
    frameId ??= requestAnimationFrame(handleFrame);
  };

  const stopTracking = () => {
    if (frameId !== null) {
      cancelAnimationFrame(frameId);
    }
    unsubscribeFromOrder();
    rowOrder.setInteraction('drag', false);
    viewState.setState({ rowTransition: null });
  };

  return {
    /** The top of the row in the viewport when the pointer went down. */
    startTop,
    stopTracking,
    startTracking: () => {
      rowOrder.setInteraction('drag', true);
      viewState.setState({ drag, revealRequest: null, rowTransition: 'dragShift' });
      unsubscribeFromOrder = rowOrder.subscribe(requestFrame);
    },
    movePointer: (y: number) => {
      pointerY = y;
      requestFrame();
    },
    /** Returns the final drag, and the top in the viewport at which the row lands. */
    dropRow: (y: number) => {
      pointerY = y;
      updateDropIndex();
      stopTracking();
      return { drag, dropTop: getDropY(drag, layout.getRowExtent) - viewportY };
    },
  };
};

export type DragController = NonNullable<ReturnType<typeof createDragController>>;
