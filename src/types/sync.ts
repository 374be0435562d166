/** What Settings reports about iCloud sync. */
export type SyncStatus =
  | { phase: 'off' | 'idle' | 'offline' | 'signedOut' | 'cloudFull' | 'failed' | 'lapsed' }
  /** The platform has no iCloud. */
  | { phase: 'unsupported' }
  /** Sync is stopped until the user confirms an upload or turns sync off. */
  | { phase: 'needsConfirmation'; reason: 'accountChanged' | 'cloudDataDeleted' }
  /** `totalCount` is null during a pull, whose size CloudKit does not report. */
  | {
      phase: 'syncing';
      direction: 'pull' | 'push';
      processedCount: number;
      totalCount: number | null;
    };
