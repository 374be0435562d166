import type { Clock } from '../../services/clock';

/** Awaited before a long synchronous step, so that the caller's busy state is rendered first. */
export const yieldToEventLoop = (clock: Clock): Promise<void> =>
  new Promise(resolve => clock.setTimer(resolve, 0));
