import { isNotNil } from 'es-toolkit';
import { decodeCloudPayload } from '../domain/sync/cloudPayload';
import type { Spec } from '../specs/NativeCloudStore';
import type { Clock } from './clock';
import { createCloudKitClient } from './cloudKitClient';
import { pushRecords } from './cloudKitPush';
import type { SyncStore } from './syncStore';

const SIGNED_OUT_STATUSES = new Set(['noAccount', 'restricted']);

/** The `SyncStore` on the user's private CloudKit database. `clock` times throttled retries. */
export const createCloudKitSyncStore = (nativeModule: Spec, clock: Clock): SyncStore => {
  const client = createCloudKitClient(nativeModule, clock);
  return {
    status: async () => {
      const { status, userRecordName } = await client.getAccount();
      if (status === 'available' && userRecordName !== null) {
        return { state: 'available', accountId: userRecordName };
      }
      return { state: SIGNED_OUT_STATUSES.has(status) ? 'signedOut' : 'unavailable' };
    },
    pull: async (cursor, options) => {
      const page = await client.fetchChanges(cursor, options?.canRecreate ?? false);
      return {
        records: page.results
          .filter(result => 'record' in result)
          .map(({ recordName, record }) => decodeCloudPayload(recordName, record.payload))
          .filter(isNotNil),
        removedKeys: page.deletedRecordNames,
        cursor: page.changeToken,
        hasMore: page.moreComing,
      };
    },
    push: (records, assertCanUpload) => pushRecords(client, records, assertCanUpload),
  };
};
