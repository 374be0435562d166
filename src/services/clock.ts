export interface Clock {
  /** Returns the current time in epoch milliseconds. */
  getTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

export const systemClock: Clock = {
  getTime: () => Date.now(),
  setTimer: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
