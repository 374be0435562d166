import type { TaggedRecord } from '../types/records';

type CloudAccount =
  | { state: 'available'; accountId: string }
  | { state: 'signedOut' }
  /** The state is unknown for now. Nothing may be concluded from it. */
  | { state: 'unavailable' };

interface PullPage {
  /** Unreadable records are omitted. */
  records: TaggedRecord[];
  /** Keys of records that were removed outside the app, which itself only writes markers. */
  removedKeys: string[];
  cursor: string;
  hasMore: boolean;
}

export interface PushResult {
  /** The given records that iCloud now holds. */
  savedRecords: TaggedRecord[];
  /** iCloud's version of each given record that lost the merge. */
  newerRecords: TaggedRecord[];
  /** Why the remaining records were not saved; null if there are none. */
  failure: 'cloudFull' | 'recordRejected' | null;
}

/** The user's own cloud storage. Each method rejects with a `SyncError`. */
export interface SyncStore {
  status(): Promise<CloudAccount>;
  /**
   * Returns the next page of changes after `cursor`, or of all records if that is null. Storage
   * that the user deleted is created again only if `canRecreate` is set.
   */
  pull(cursor: string | null, options?: { canRecreate: boolean }): Promise<PullPage>;
  /**
   * Saves each record unless iCloud holds a version that wins the merge or is unreadable.
   * `assertCanUpload` runs directly before each request that carries records, and can reject it.
   */
  push(records: TaggedRecord[], assertCanUpload?: () => Promise<void>): Promise<PushResult>;
}
