import { DEFAULT_ENTITLEMENT, entitlementSchema } from '../domain/entitlement';
import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import type { Services } from '../services';
import { createCategoryActions } from './library/categoryActions';
import { createCommitEdit } from './library/commitEdit';
import { createLibraryStore } from './library/createLibraryStore';
import { createDatabase } from './library/database';
import { createItemActions } from './library/itemActions';
import { createListActions } from './library/listActions';
import { startMaintenance } from './library/maintenance';
import { createPersistence } from './persistence/createPersistence';
import { createSyncEngine } from './sync/createSyncEngine';
import { startSyncTriggers } from './sync/syncTriggers';
import type { DataStores } from './types';

export type DataServices = Pick<
  Services,
  'storage' | 'clock' | 'idGenerator' | 'connectivity' | 'lifecycle' | 'syncStore'
>;

export const createDataStores = (services: DataServices): DataStores => {
  const { clock, lifecycle } = services;
  const persistence = createPersistence(services);
  const settings = persistence.createDocumentStore('settings', settingsSchema, DEFAULT_SETTINGS);
  const entitlement = persistence.createDocumentStore(
    'entitlement',
    entitlementSchema,
    DEFAULT_ENTITLEMENT,
  );
  const database = createDatabase(persistence, clock);
  const commitEdit = createCommitEdit(database, clock);
  const library = createLibraryStore(database, commitEdit, clock);
  const context = {
    ...services,
    persistence,
    settings,
    entitlement,
    database,
    commitEdit,
    library,
  };
  const sync = createSyncEngine(context);

  const startBackgroundTasks = () => {
    const stopFunctions = [lifecycle.subscribe(persistence.setForeground)];
    const startIfReady = () => {
      if (persistence.getState().loadPhase === 'ready') {
        stopWaiting();
        const { isSyncActive, hasEverSynced } = sync;
        stopFunctions.push(
          startMaintenance({ ...context, isSyncActive, hasEverSynced }),
          startSyncTriggers(sync, context),
        );
      }
    };
    const stopWaiting = persistence.subscribe(startIfReady);
    startIfReady();
    return () => [stopWaiting, ...stopFunctions].forEach(stop => stop());
  };

  return {
    persistence,
    settings,
    entitlement,
    library,
    lists: createListActions(context),
    items: createItemActions(context),
    categories: createCategoryActions(context),
    sync,
    loadData: persistence.loadData,
    startBackgroundTasks,
  };
};
