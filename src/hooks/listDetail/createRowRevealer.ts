import { getRevealDistance } from '../../domain/listDetail/rowGeometry';
import type { ListView } from './useListView';

/** Scrolling renders rows whose heights were estimates, so a row must stay in view this long. */
const STABLE_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 30;

/**
 * Scrolls the row of `revealRequest` into view, and again when the keyboard, the suggestion bar or
 * the row's own growth changes the room for it. The request ends once the row leaves the viewport
 * for any other reason.
 */
export const createRowRevealer = ({ layout, listRef, viewState }: ListView) => {
  let lastCheck: { request: object; freeHeight: number } | null = null;
  let frameId: number | null = null;

  const locateRow = () => {
    const request = viewState.getState().revealRequest;
    const index = request ? (listRef.current?.props.data?.lastIndexOf(request.itemId) ?? -1) : -1;
    if (!request || index === -1) {
      return null;
    }
    const row = layout.getRowExtent(index);
    const viewport = layout.getViewport();
    const distance = Math.trunc(getRevealDistance(row, viewport));
    return { request, index, viewport, distance, freeHeight: viewport.height - row.height };
  };

  const stopScrolling = () => {
    if (frameId !== null) {
      cancelAnimationFrame(frameId);
      frameId = null;
    }
  };

  const scrollUntilStable = (frameCount: number, stableFrameCount: number) => {
    stopScrolling();
    const target = locateRow();
    if (!target || stableFrameCount === STABLE_FRAME_COUNT || frameCount === MAX_FRAME_COUNT) {
      return;
    }
    const { index, viewport, distance } = target;
    if (frameCount === 0 && Math.abs(distance) > viewport.height) {
      // Renders the destination before it jumps, so that no blank frame shows.
      void listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: false });
    } else if (distance !== 0) {
      layout.scrollViewportTo(viewport.y + distance);
    }
    frameId = requestAnimationFrame(() =>
      scrollUntilStable(frameCount + 1, distance === 0 ? stableFrameCount + 1 : 0),
    );
  };

  /** Call after each layout and each scroll. */
  const keepRowInView = () => {
    const target = locateRow();
    // A screen that another one covers can have no height.
    if (!target || target.viewport.height === 0) {
      return;
    }
    if (target.request !== lastCheck?.request || target.freeHeight !== lastCheck.freeHeight) {
      lastCheck = target;
      scrollUntilStable(0, 0);
    } else if (frameId === null && target.distance !== 0) {
      viewState.setState({ revealRequest: null });
    }
  };

  return { keepRowInView, stopScrolling };
};
