import type { Services } from '../../services';
import type { Entitlement } from '../../types/billing';
import type { Database } from '../library/database';
import type { ReadonlyStore } from '../types';
import type { SyncEngine } from './createSyncEngine';

const EDIT_DEBOUNCE_MS = 5_000;
const RETRY_DELAY_MS = 60_000;

interface TriggerContext extends Pick<Services, 'clock' | 'connectivity' | 'lifecycle'> {
  database: Database;
  entitlement: ReadonlyStore<Entitlement>;
}

/** Starts a run now and on each event that calls for one. Returns a function that stops that. */
export const startSyncTriggers = (
  engine: SyncEngine,
  { clock, connectivity, lifecycle, database, entitlement }: TriggerContext,
): (() => void) => {
  let cancelTimer: (() => void) | null = null;

  const clearTimer = () => {
    cancelTimer?.();
    cancelTimer = null;
  };

  const requestRun = () => {
    clearTimer();
    void engine.syncNow();
  };

  const stopFunctions = [
    clearTimer,
    // Going offline also requests a run, which ends at once and reports the "offline" phase.
    connectivity.subscribe(requestRun),
    database.subscribeToUnsentChanges(() => {
      if (engine.isSyncActive()) {
        clearTimer();
        cancelTimer = clock.setTimer(requestRun, EDIT_DEBOUNCE_MS);
      }
    }),
    lifecycle.subscribe(isForeground => {
      // A pending timer would not fire in the background.
      if (isForeground || cancelTimer) {
        requestRun();
      }
    }),
    entitlement.subscribe(({ isPro }, previous) => {
      if (isPro && !previous.isPro) {
        requestRun();
      }
    }),
    engine.subscribe(({ phase }) => {
      // iCloud can be unreachable on a live connection, and then no connectivity event follows.
      if (phase === 'failed' || (phase === 'offline' && connectivity.isOnline())) {
        cancelTimer ??= clock.setTimer(requestRun, RETRY_DELAY_MS);
      }
    }),
  ];
  requestRun();
  return () => stopFunctions.forEach(stop => stop());
};
