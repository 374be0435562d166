import { clamp } from 'es-toolkit';

/** A vertical extent in points, measured from the top of the first row. */
export interface Extent {
  y: number;
  height: number;
}

export type GetRowExtent = (index: number) => Extent;

export interface RowDrag {
  itemId: string;
  fromIndex: number;
  toIndex: number;
  rowHeight: number;
}

const AUTO_SCROLL_ZONE_HEIGHT = 72;
/** In points per millisecond, with the pointer at the edge and before any acceleration. */
const AUTO_SCROLL_SPEED = 0.6;
const ACCELERATION_INTERVAL_MS = 1000;
const MAX_SPEED_FACTOR = 6;

/** Returns the `y` that the dragged row has after a drop at `toIndex`. */
export const getDropY = (
  { fromIndex, toIndex, rowHeight }: RowDrag,
  getRowExtent: GetRowExtent,
): number => {
  const { y, height } = getRowExtent(toIndex);
  return toIndex > fromIndex ? y + height - rowHeight : y;
};

/**
 * Returns the index at which the dragged row lands closest to `draggedY`. The search starts at the
 * previous `toIndex`, because only the rows near the viewport have measured extents.
 */
export const findDropIndex = (
  drag: RowDrag,
  draggedY: number,
  movableCount: number,
  getRowExtent: GetRowExtent,
): number => {
  const getDistance = (toIndex: number) =>
    toIndex >= 0 && toIndex < movableCount
      ? Math.abs(getDropY({ ...drag, toIndex }, getRowExtent) - draggedY)
      : Infinity;
  let index = Math.min(drag.toIndex, movableCount - 1);
  for (const step of [1, -1]) {
    while (getDistance(index + step) < getDistance(index)) {
      index += step;
    }
  }
  return index;
};

/** Returns how far the row at `index` moves to open the gap for the dragged row. */
export const getRowShift = ({ fromIndex, toIndex, rowHeight }: RowDrag, index: number): number => {
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
};

interface AutoScrollInput {
  /** Pointer positions, measured from the top of the viewport. */
  pointerY: number;
  startY: number;
  viewportHeight: number;
  /** How long the list has been scrolling without a pause. */
  elapsedMs: number;
}

/**
 * Returns the scroll velocity in points per millisecond. A drag that starts near an edge scrolls
 * only once it moves toward that edge.
 */
export const getAutoScrollVelocity = (input: AutoScrollInput): number => {
  const { pointerY, startY, viewportHeight, elapsedMs } = input;
  const upperBound = Math.min(AUTO_SCROLL_ZONE_HEIGHT, startY);
  const lowerBound = Math.max(viewportHeight - AUTO_SCROLL_ZONE_HEIGHT, startY);
  const overshoot = pointerY - clamp(pointerY, upperBound, lowerBound);
  const speedFactor = Math.min(1 + elapsedMs / ACCELERATION_INTERVAL_MS, MAX_SPEED_FACTOR);
  return clamp(overshoot / AUTO_SCROLL_ZONE_HEIGHT, -1, 1) * AUTO_SCROLL_SPEED * speedFactor;
};

/** Returns the shortest scroll distance that shows `row`, or its bottom if it does not fit. */
export const getRevealDistance = (row: Extent, viewport: Extent): number =>
  Math.max(row.y + row.height - (viewport.y + viewport.height), Math.min(row.y - viewport.y, 0));
