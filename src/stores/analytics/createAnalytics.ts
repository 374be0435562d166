import { z } from 'zod';
import { analyticsEventSchema, type AnalyticsEvent } from '../../../contract/events';
import { createCrashEvent, getBundlePath } from '../../domain/analytics/crashEvent';
import type { Services } from '../../services';
import type { DataStores } from '../types';
import { createEventQueue, type EventQueueServices } from './eventQueue';

/** Anonymous usage and crash reporting. It records nothing while `analyticsOn` is false. */
export interface Analytics {
  trackEvent(event: AnalyticsEvent): void;
  /** A fatal error is stored for the next start; the promise resolves when that write ends. */
  reportError(error: unknown, isFatal: boolean): Promise<void>;
  /** Sends a stored crash and subscribes to the event sources. Returns a stop function. */
  startReporting(): () => void;
}

type AnalyticsContext = EventQueueServices &
  Pick<Services, 'crashSource' | 'lifecycle'> &
  Pick<DataStores, 'lists' | 'persistence' | 'settings'>;

const storedCrashSchema = z.object({ event: analyticsEventSchema.nullable() });

export const createAnalytics = (context: AnalyticsContext): Analytics => {
  const { crashSource, lifecycle, lists, persistence, settings } = context;
  const queue = createEventQueue(context);
  const storedCrash = persistence.createDocumentStore('crash', storedCrashSchema, { event: null });

  const isEnabled = () => settings.getState().analyticsOn;

  const trackEvent = (event: AnalyticsEvent) => {
    if (isEnabled()) {
      queue.enqueueEvent(event);
    }
  };

  const reportError = async (error: unknown, isFatal: boolean) => {
    const event = createCrashEvent(error, { isFatal, bundlePath: getBundlePath() });
    if (!isFatal) {
      trackEvent(event);
      return;
    }
    if (isEnabled()) {
      storedCrash.updateState({ event });
    }
    // Runs with analytics off too: it stores the user's last edit before the process ends.
    await persistence.flushWrites();
  };

  const sendStoredCrash = () => {
    const { event } = storedCrash.getState();
    if (event) {
      storedCrash.updateState({ event: null });
      trackEvent(event);
      queue.flushEvents();
    }
  };

  const discardIfDisabled = () => {
    if (!isEnabled()) {
      queue.discardEvents();
      storedCrash.updateState({ event: null });
    }
  };

  const startReporting = () => {
    const stopFunctions = [
      settings.subscribe(discardIfDisabled),
      crashSource.subscribe(reportError),
      lifecycle.subscribe(isForeground => !isForeground && queue.flushEvents()),
      lists.subscribeToCreation(({ source }) => trackEvent({ type: 'list_created', source })),
    ];
    sendStoredCrash();
    return () => [...stopFunctions, queue.discardEvents].forEach(stop => stop());
  };

  return { trackEvent, reportError, startReporting };
};
