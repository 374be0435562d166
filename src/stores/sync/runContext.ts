import type { Clock } from '../../services/clock';
import type { SyncStore } from '../../services/syncStore';
import type { Stamped, TaggedRecord } from '../../types/records';
import type { SyncProgress } from '../../types/sync';
import type { Database } from '../library/database';
import type { Entry } from '../library/entries';
import type { PurgeCriteria } from '../library/purge';
import type { YieldIfDue } from '../library/timeSlicer';
import type { PersistenceCore } from '../persistence/createPersistence';
import type { DocumentStore } from '../types';
import type { SyncState } from './syncState';

/** What the steps of one sync run share. All items are loaded. */
export interface RunContext {
  database: Database;
  persistence: Pick<PersistenceCore, 'flushWrites' | 'getUnreadableKeys'>;
  syncState: DocumentStore<SyncState>;
  /** Each call rejects if the run was cancelled or the iCloud account has changed. */
  cloud: Pick<SyncStore, 'pull' | 'push'>;
  clock: Clock;
  yieldIfDue: YieldIfDue;
  reportProgress(progress: SyncProgress): void;
}

export const isUnsent = ({ syncState }: RunContext, entry: Entry<Stamped>): boolean =>
  entry.sentEpoch !== syncState.getState().epoch;

export const getPurgeCriteria = (context: RunContext): PurgeCriteria => ({
  now: context.clock.getTime(),
  isProtected: entry => isUnsent(context, entry),
});

/** False if the record was changed after `tagged` was read from the database. */
export const isCurrentVersion = ({ database }: RunContext, tagged: TaggedRecord): boolean =>
  database.findEntry(tagged)?.record === tagged.record;
