import { useEffect, useMemo } from 'react';
import { createRowRevealer } from './createRowRevealer';
import { useListView, useViewState } from './useListView';

/** Returns a function that keeps the requested row in view. Call it after each layout and scroll. */
export const useRowReveal = (): (() => void) => {
  const listView = useListView();
  const revealer = useMemo(() => createRowRevealer(listView), [listView]);
  // A new request re-renders the list, which then measures its rows and reports a layout.
  useViewState(state => state.revealRequest);
  useEffect(() => revealer.stopScrolling, [revealer]);
  return revealer.keepRowInView;
};
