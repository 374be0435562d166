import { minBy } from 'es-toolkit';
import type { Clock } from '../../../src/services/clock';

const START_TIME = Date.parse('2027-01-15T09:00:00.000Z');

export interface ManualClock extends Clock {
  /** Lets `durationMs` elapse, firing each timer that becomes due, in order. */
  advanceTime(durationMs: number): void;
  /** Sets the clock forward or back. As on a device, pending timers are unaffected. */
  shiftTime(offsetMs: number): void;
}

/** A clock that moves only on command. A timer with no delay fires by itself, in a microtask. */
export const createManualClock = (startTime = START_TIME): ManualClock => {
  const timers = new Set<{ dueAtMs: number; callback: () => void }>();
  let baseTime = startTime;
  let elapsedMs = 0;

  const advanceTime = (durationMs: number) => {
    const endMs = elapsedMs + durationMs;
    const findNextTimer = () => minBy([...timers], timer => timer.dueAtMs);
    for (let timer = findNextTimer(); timer && timer.dueAtMs <= endMs; timer = findNextTimer()) {
      timers.delete(timer);
      elapsedMs = timer.dueAtMs;
      timer.callback();
    }
    elapsedMs = endMs;
  };

  return {
    advanceTime,
    getTime: () => baseTime + elapsedMs,
    shiftTime: offsetMs => {
      baseTime += offsetMs;
    },
    setTimer: (callback, delayMs) => {
      const timer = { dueAtMs: elapsedMs + delayMs, callback };
      timers.add(timer);
      if (delayMs === 0) {
        void Promise.resolve().then(() => advanceTime(0));
      }
      return () => timers.delete(timer);
    },
  };
};
