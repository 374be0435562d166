import type { Clock } from '../../services/clock';

const SLICE_DURATION_MS = 4;

/** Awaited between units of long work: yields to the event loop once a time slice is used up. */
export type YieldIfDue = () => Promise<void>;

export const createTimeSlicer = (clock: Clock): YieldIfDue => {
  let sliceStart = clock.getTime();
  return async () => {
    // The absolute value keeps slices short if the clock is set back.
    if (Math.abs(clock.getTime() - sliceStart) >= SLICE_DURATION_MS) {
      await new Promise<void>(resolve => clock.setTimer(resolve, 0));
      sliceStart = clock.getTime();
    }
  };
};
