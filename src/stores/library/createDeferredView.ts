import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../services/clock';
import type { ReadonlyStore } from '../types';

/**
 * Returns a view of `source` that reads its current state but notifies subscribers in a later task.
 * Components that show totals use it, so that they do not delay the frame that shows an edit.
 */
export const createDeferredView = <State>(
  source: ReadonlyStore<State>,
  clock: Clock,
): ReadonlyStore<State> => {
  const { subscribe, setState } = createStore(source.getState);
  let cancelTimer: () => void = noop;
  source.subscribe(state => {
    cancelTimer();
    cancelTimer = clock.setTimer(() => setState(state, true), 0);
  });
  return { subscribe, getState: source.getState, getInitialState: source.getInitialState };
};
