import { isEqual } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import { getSyncErrorCode, type SyncErrorCode } from '../../domain/sync/SyncError';
import { formatTimestamp } from '../../domain/time';
import type { Services } from '../../services';
import type { SyncStore } from '../../services/syncStore';
import type { Entitlement } from '../../types/billing';
import type { Settings } from '../../types/settings';
import type { SyncProgress, SyncStatus } from '../../types/sync';
import type { Database } from '../library/database';
import type { PersistenceCore } from '../persistence/createPersistence';
import type { DocumentStore, LibraryStore, ReadonlyStore, SyncController } from '../types';
import { runSync } from './runSync';
import { INITIAL_SYNC_STATE, syncStateSchema } from './syncState';

interface EngineContext extends Pick<Services, 'syncStore' | 'clock' | 'connectivity'> {
  persistence: PersistenceCore;
  settings: DocumentStore<Settings>;
  entitlement: ReadonlyStore<Entitlement>;
  database: Database;
  library: LibraryStore;
}

export interface SyncEngine extends SyncController {
  /** True if sync is supported, turned on and paid for. */
  isSyncActive(): boolean;
  hasEverSynced(): boolean;
}

export const createSyncEngine = (context: EngineContext): SyncEngine => {
  const { persistence, settings, entitlement, clock, connectivity } = context;
  const syncState = persistence.createDocumentStore('sync', syncStateSchema, INITIAL_SYNC_STATE);
  let progress: SyncProgress | null = null;
  let lastOutcome: 'idle' | 'offline' | 'cloudFull' | 'failed' = 'idle';
  let isNextUploadConfirmed = false;
  let lastRun = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  const isSyncActive = () =>
    context.syncStore !== null && settings.getState().syncEnabled && entitlement.getState().isPro;

  const deriveStatus = (): SyncStatus => {
    const { stopReason } = syncState.getState();
    if (!context.syncStore) {
      return { phase: 'unsupported' };
    }
    if (!settings.getState().syncEnabled) {
      return { phase: stopReason === 'signedOut' ? 'signedOut' : 'off' };
    }
    if (!entitlement.getState().isPro) {
      return { phase: 'lapsed' };
    }
    if (stopReason === 'accountChanged' || stopReason === 'cloudDataDeleted') {
      return { phase: 'needsConfirmation', reason: stopReason };
    }
    return progress ? { phase: 'syncing', ...progress } : { phase: lastOutcome };
  };

  const { setState, ...status } = createStore<SyncStatus>(deriveStatus);

  const publishStatus = () => {
    const nextStatus = deriveStatus();
    if (!isEqual(nextStatus, status.getState())) {
      setState(nextStatus, true);
    }
  };
  [settings, entitlement, syncState].forEach(store => store.subscribe(publishStatus));

  const reportProgress = (nextProgress: SyncProgress | null) => {
    progress = nextProgress;
    publishStatus();
  };

  const handleError = (code: SyncErrorCode) => {
    if (code === 'signedOut') {
      syncState.updateState({ stopReason: code });
      settings.updateState({ syncEnabled: false });
    } else if (code === 'accountChanged' || code === 'cloudDataDeleted') {
      syncState.updateState({ stopReason: code });
    } else if (code !== 'cancelled') {
      lastOutcome = code === 'cursorInvalid' ? 'failed' : code;
    }
  };

  /** Clears a stop that the user has resolved in system settings. */
  const reviewStopReason = async (syncStore: SyncStore) => {
    const account = await syncStore.status().catch(() => null);
    const { stopReason, accountId } = syncState.getState();
    const isResolved =
      account?.state === 'available' &&
      (stopReason === 'signedOut' ||
        (stopReason === 'accountChanged' && account.accountId === accountId));
    if (isResolved) {
      syncState.updateState({ stopReason: null });
    }
  };

  const executeRun = async () => {
    const { syncStore } = context;
    const isUploadConfirmed = isNextUploadConfirmed;
    isNextUploadConfirmed = false;
    queuedRun = null;
    if (!syncStore || persistence.getState().loadPhase !== 'ready') {
      return;
    }
    if (syncState.getState().stopReason) {
      await reviewStopReason(syncStore);
    }
    if (!isSyncActive() || status.getState().phase === 'needsConfirmation') {
      return;
    }
    if (!connectivity.isOnline()) {
      lastOutcome = 'offline';
      publishStatus();
      return;
    }
    lastOutcome = 'idle';
    reportProgress({ direction: 'pull', processedCount: 0, totalCount: null });
    try {
      await runSync({
        ...context,
        syncStore,
        syncState,
        isUploadConfirmed,
        isSyncActive,
        reportProgress,
      });
      settings.updateState({ lastSyncAt: formatTimestamp(clock.getTime()) });
    } catch (error) {
      handleError(getSyncErrorCode(error));
    }
    reportProgress(null);
  };

  // Runs never overlap, and all requests made during one run share the next.
  const syncNow = () => {
    queuedRun ??= lastRun.then(executeRun);
    lastRun = queuedRun;
    return queuedRun;
  };

  return {
    ...status,
    isSyncActive,
    syncNow,
    hasEverSynced: () => syncState.getState().epoch > 0,
    setSyncEnabled: async syncEnabled => {
      settings.updateState({ syncEnabled });
      if (syncEnabled) {
        await syncNow();
      }
    },
    confirmUpload: () => {
      if (status.getState().phase === 'needsConfirmation') {
        isNextUploadConfirmed = true;
        syncState.updateState({ stopReason: null });
      }
      return syncNow();
    },
  };
};
