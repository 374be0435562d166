import { z } from 'zod';

export const syncStateSchema = z.object({
  /** The iCloud account that the user agreed to sync with. */
  accountId: z.string().nullable(),
  /** Every change up to this cursor is merged into the stored records. */
  cursor: z.string().nullable(),
  /**
   * Incremented by each pull that starts without a cursor. That makes every entry unsent, in one
   * small write, until the pull or a push shows that iCloud holds it. 0 before the first sync.
   */
  epoch: z.int(),
  /** Unreadable storage keys whose records have already been requested from iCloud again. */
  recoveredKeys: z.array(z.string()),
  /** Why sync is waiting for the user. */
  stopReason: z.enum(['signedOut', 'accountChanged', 'cloudDataDeleted']).nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;

export const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  cursor: null,
  epoch: 0,
  recoveredKeys: [],
  stopReason: null,
};
