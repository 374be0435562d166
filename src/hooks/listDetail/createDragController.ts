import {
  findDropIndex,
  getAutoScrollVelocity,
  getDropY,
  type RowDrag,
} from '../../domain/listDetail/rowGeometry';
import { findRowAt, getRowExtent, getViewport, scrollViewportTo } from './listLayout';
import type { ListView } from './useListView';

/** Bounds one auto-scroll step, so that a slow frame cannot skip past the rendered rows. */
const MAX_FRAME_MS = 50;

/**
 * Tracks one drag: scrolls near the edges and keeps `viewState.drag` on the row under the pointer.
 * Pointer positions are measured from the top of the viewport. Returns null unless a movable row is
 * at `startY`.
 */
export const createDragController = (
  { listRef, rowOrder, viewState }: ListView,
  startY: number,
) => {
  const list = listRef.current;
  const row = list && findRowAt(list, startY);
  if (!row || row.index >= rowOrder.getState().movableCount || viewState.getState().edit) {
    return null;
  }
  const { itemId } = row;
  const getExtent = (index: number) => getRowExtent(list, index);
  // Scroll events lag behind auto-scroll, so the offset last requested is the one to trust.
  let viewportY = getViewport(list).y;
  const startTop = row.y - viewportY;
  let drag: RowDrag = { itemId, fromIndex: row.index, toIndex: row.index, rowHeight: row.height };
  let pointerY = startY;
  let scrollElapsedMs = 0;
  let lastFrameTime: number | null = null;
  let frameId = 0;

  const updateDropIndex = () => {
    const { rowIds, movableCount } = rowOrder.getState();
    // Sync can move, sink or delete the row during the drag.
    const fromIndex = rowIds.indexOf(itemId);
    const draggedY = viewportY + startTop + pointerY - startY;
    const toIndex =
      fromIndex === -1 || fromIndex >= movableCount
        ? fromIndex
        : findDropIndex({ ...drag, fromIndex }, draggedY, movableCount, getExtent);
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
      viewportHeight: getViewport(list).height,
      elapsedMs: scrollElapsedMs,
    });
    lastFrameTime = frameTime;
    scrollElapsedMs = velocity === 0 ? 0 : scrollElapsedMs + frameMs;
    if (velocity !== 0) {
      viewportY = scrollViewportTo(list, viewportY + velocity * frameMs);
    }
    updateDropIndex();
    frameId = requestAnimationFrame(handleFrame);
  };

  const stopTracking = () => {
    cancelAnimationFrame(frameId);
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
      frameId = requestAnimationFrame(handleFrame);
    },
    movePointer: (y: number) => {
      pointerY = y;
    },
    /** Returns the final drag, and the top in the viewport at which the row lands. */
    dropRow: (y: number) => {
      pointerY = y;
      updateDropIndex();
      stopTracking();
      return { drag, dropTop: getDropY(drag, getExtent) - viewportY };
    },
  };
};

export type DragController = NonNullable<ReturnType<typeof createDragController>>;
