import { noop } from 'es-toolkit';
import { EVENT_LIMITS, type AnalyticsEvent } from '../../../contract/events';
import type { Services } from '../../services';

export const BATCH_DELAY_MS = 10_000;

export type EventQueueServices = Pick<Services, 'analytics' | 'clock' | 'connectivity'>;

/** Sends events in batches. A batch that cannot be delivered is dropped. */
export const createEventQueue = ({ analytics, clock, connectivity }: EventQueueServices) => {
  const queuedEvents: AnalyticsEvent[] = [];
  let cancelTimer: (() => void) | null = null;
  let abortController = new AbortController();

  const drainQueue = () => {
    cancelTimer?.();
    cancelTimer = null;
    return queuedEvents.splice(0);
  };

  const flushEvents = () => {
    const events = drainQueue();
    if (events.length > 0 && connectivity.isOnline()) {
      analytics.sendEvents(events, abortController.signal).catch(noop);
    }
  };

  const enqueueEvent = (event: AnalyticsEvent) => {
    queuedEvents.push(event);
    if (queuedEvents.length === EVENT_LIMITS.maxBatchSize) {
      flushEvents();
    } else {
      cancelTimer ??= clock.setTimer(flushEvents, BATCH_DELAY_MS);
    }
  };

  /** Drops the queued events and aborts the requests in progress. */
  const discardEvents = () => {
    drainQueue();
    abortController.abort();
    abortController = new AbortController();
  };

  return { enqueueEvent, flushEvents, discardEvents };
};
