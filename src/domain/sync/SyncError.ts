export type SyncErrorCode =
  | 'offline'
  | 'signedOut'
  | 'accountChanged'
  | 'cloudFull'
  /** The user deleted the app's iCloud data in system settings. */
  | 'cloudDataDeleted'
  /** The cursor no longer applies, and records sent earlier may be gone from iCloud. */
  | 'cursorInvalid'
  /** Sync was turned off, or Pro lapsed, during the run. */
  | 'cancelled'
  | 'failed';

export class SyncError extends Error {
  override readonly name = 'SyncError';

  constructor(
    readonly code: SyncErrorCode,
    message = `Sync stopped with code "${code}".`,
  ) {
    super(message);
  }
}

export const getSyncErrorCode = (error: unknown): SyncErrorCode =>
  error instanceof SyncError ? error.code : 'failed';
