import { isSubset } from 'es-toolkit';
import { getSyncErrorCode, SyncError } from '../../domain/sync/SyncError';
import type { SyncStore } from '../../services/syncStore';
import { createTimeSlicer } from '../library/timeSlicer';
import type { LibraryStore } from '../types';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import type { RunContext } from './runContext';

const MAX_EXCHANGE_COUNT = 5;
const MAX_CURSOR_RESETS = 2;

export interface RunOptions extends Omit<RunContext, 'cloud' | 'yieldIfDue'> {
  syncStore: SyncStore;
  library: Pick<LibraryStore, 'loadAllItems'>;
  /** True if the user agreed to upload to the current account, whatever happened to it. */
  isUploadConfirmed: boolean;
  isSyncActive(): boolean;
}

const fetchAccountId = async ({ syncStore, isSyncActive }: RunOptions): Promise<string> => {
  const account = await syncStore.status();
  if (!isSyncActive()) {
    throw new SyncError('cancelled');
  }
  if (account.state !== 'available') {
    throw new SyncError(account.state === 'signedOut' ? 'signedOut' : 'failed');
  }
  return account.accountId;
};

/** The account can change while a run is suspended, so it is checked around every transfer. */
const createGuardedCloud = (options: RunOptions, canRecreate: boolean): RunContext['cloud'] => {
  const { syncStore, syncState } = options;
  const assertSameAccount = async () => {
    if ((await fetchAccountId(options)) !== syncState.getState().accountId) {
      throw new SyncError('accountChanged');
    }
  };
  return {
    pull: cursor => syncStore.pull(cursor, { canRecreate }).finally(assertSameAccount),
    push: records => syncStore.push(records, assertSameAccount).finally(assertSameAccount),
  };
};

/** Pulls and pushes until a push leaves nothing new to merge. */
const exchangeChanges = async (context: RunContext): Promise<void> => {
  await pullChanges(context);
  let outcome = await pushChanges(context);
  for (
    let count = 1;
    outcome.unmergedRecords.length > 0 && count < MAX_EXCHANGE_COUNT;
    count += 1
  ) {
    await pullChanges(context, outcome.unmergedRecords);
    outcome = await pushChanges(context);
  }
  if (outcome.failure || outcome.unmergedRecords.length > 0) {
    throw new SyncError(outcome.failure === 'cloudFull' ? 'cloudFull' : 'failed');
  }
};

/** Requests a full pull, once for each unreadable key, to get its records back from iCloud. */
const recoverUnreadableData = ({ persistence, syncState }: RunOptions) => {
  const unreadableKeys = persistence.getUnreadableKeys();
  if (!isSubset(syncState.getState().recoveredKeys, unreadableKeys)) {
    syncState.updateState({ cursor: null });
  }
  syncState.updateState({ recoveredKeys: unreadableKeys });
};

/** Performs one sync run. If it rejects, everything unsent stays queued. */
export const runSync = async (options: RunOptions): Promise<void> => {
  const { syncState, library, clock } = options;
  const accountId = await fetchAccountId(options);
  const boundAccountId = syncState.getState().accountId;
  // Turning sync on for the first time is the user's consent for the account signed in then.
  const hasConsent = options.isUploadConfirmed || boundAccountId === null;
  if (accountId !== boundAccountId) {
    if (!hasConsent) {
      throw new SyncError('accountChanged');
    }
    syncState.updateState({ accountId, cursor: null });
  }
  await library.loadAllItems();
  recoverUnreadableData(options);

  const context: RunContext = {
    ...options,
    cloud: createGuardedCloud(options, hasConsent),
    yieldIfDue: createTimeSlicer(clock),
  };
  for (let resetCount = 0; ; resetCount += 1) {
    try {
      return await exchangeChanges(context);
    } catch (error) {
      if (getSyncErrorCode(error) !== 'cursorInvalid' || resetCount === MAX_CURSOR_RESETS) {
        throw error;
      }
      syncState.updateState({ cursor: null });
    }
  }
};
