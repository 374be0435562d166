import { noop } from 'es-toolkit';
import type { Services } from '../../services';
import type { TaggedRecord } from '../../types/records';
import type { Library } from './createLibraryStore';
import type { Database } from './database';
import { planCategoryPurge, planListPurge, type PurgeCriteria } from './purge';
import { createTimeSlicer } from './timeSlicer';

interface MaintenanceContext extends Pick<Services, 'clock' | 'lifecycle'> {
  database: Database;
  library: Library;
  /** While true, the sync engine purges instead, after a complete pull. */
  isSyncActive(): boolean;
  hasEverSynced(): boolean;
}

/** Preloads items and then purges, now and on each app open. Returns a function that stops it. */
export const startMaintenance = (context: MaintenanceContext): (() => void) => {
  const { database, library, clock, lifecycle, isSyncActive, hasEverSynced } = context;
  let isStopped = false;

  const purgeLocally = (planPurge: (criteria: PurgeCriteria) => TaggedRecord[]) => {
    if (!isStopped && !isSyncActive()) {
      const markers = planPurge({ now: clock.getTime(), isProtected: () => false });
      database.applyChanges(markers.map(marker => ({ ...marker, isRemoval: !hasEverSynced() })));
    }
  };

  const runMaintenance = async () => {
    // A list that fails to load is skipped here. Opening it retries the read and shows the error.
    await library.preloadItems(() => isStopped).catch(noop);
    const yieldIfDue = createTimeSlicer(clock);
    purgeLocally(criteria => planCategoryPurge(database, criteria));
    for (const listId of library.getState().itemsByListId.keys()) {
      purgeLocally(criteria => planListPurge(database, listId, criteria));
      await yieldIfDue();
    }
  };

  void runMaintenance();
  const unsubscribe = lifecycle.subscribe(isForeground => {
    if (isForeground) {
      void runMaintenance();
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
};
