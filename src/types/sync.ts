export interface SyncProgress {
  direction: 'pull' | 'push';
  processedCount: number;
  /** Null during a pull, whose size CloudKit does not report. */
  totalCount: number | null;
}

/** What Settings reports about iCloud sync. */
export type SyncStatus =
  | { phase: 'off' | 'idle' | 'offline' | 'signedOut' | 'cloudFull' | 'failed' | 'lapsed' }
  /** The platform has no iCloud. */
  | { phase: 'unsupported' }
  /** Sync is stopped until the user confirms an upload or turns sync off. */
  | { phase: 'needsConfirmation'; reason: 'accountChanged' | 'cloudDataDeleted' }
  | ({ phase: 'syncing' } & SyncProgress);
