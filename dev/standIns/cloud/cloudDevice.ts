import type {
  CloudError,
  CloudRecord,
  CloudReply,
  RecordResult,
} from '../../../src/services/cloudKitProtocol';
import type { Spec } from '../../../src/specs/NativeCloudStore';
import type { MemoryAccount } from './MemoryAccount';
import type { MemoryZone } from './MemoryZone';

export const DEFAULT_ACCOUNT_NAME = '_primary';

/** CloudKit accepts up to 255 ASCII characters, and reserves a leading underscore. */
const RECORD_NAME_PATTERN = /^(?!_)[ -~]{1,255}$/;

type CloudMethod = Exclude<keyof Spec, 'getConstants'>;

export interface CloudLimits {
  maxPageSize: number;
  maxBatchSize: number;
  maxRequestBytes: number;
}

interface CloudFaults {
  /** Runs before each request. A returned error fails it; a promise delays it. */
  beforeRequest?(method: CloudMethod): CloudError | void | Promise<CloudError | void>;
  /** Runs after each request has taken effect. A returned error replaces its reply. */
  afterRequest?(method: CloudMethod): CloudError | void;
  /** A returned error fails the save of that record alone. */
  beforeRecordSave?(recordName: string): CloudError | void;
}

export interface CloudDevice {
  nativeModule: Spec;
  /** A `CKAccountStatus` case name. */
  accountStatus: string;
  /** The active faults. Assign `{}` to clear them. */
  faults: CloudFaults;
  /** How many records this device has passed to `saveRecords`. */
  sentRecordCount: number;
  /** Signs in to `accountName`, by default the account that was last signed in. */
  signIn(accountName?: string): void;
  signOut(): void;
}

export const createCloudDevice = (
  getAccount: (accountName: string) => MemoryAccount,
  limits: CloudLimits,
): CloudDevice => {
  let currentAccountName = DEFAULT_ACCOUNT_NAME;
  const isSignedIn = () => device.accountStatus === 'available';

  const handleRequest = async (method: CloudMethod, execute: () => CloudReply<unknown>) => {
    const requestError = await device.faults.beforeRequest?.(method);
    if (requestError) {
      return JSON.stringify({ error: requestError });
    }
    const reply = execute();
    const replyError = device.faults.afterRequest?.(method);
    return JSON.stringify(replyError ? { error: replyError } : reply);
  };

  const handleAccountRequest = (
    method: CloudMethod,
    execute: (account: MemoryAccount) => CloudReply<unknown> | void,
  ) =>
    handleRequest(method, () =>
      isSignedIn()
        ? (execute(getAccount(currentAccountName)) ?? { value: null })
        : { error: { code: 'notAuthenticated' } },
    );

  const handleZoneRequest = (
    method: CloudMethod,
    execute: (zone: MemoryZone, account: MemoryAccount) => CloudReply<unknown>,
  ) =>
    handleAccountRequest(method, account =>
      account.zone ? execute(account.zone, account) : { error: account.missingZoneError },
    );

  const executeBatch = (
    requestJson: string,
    recordNames: string[],
    execute: () => RecordResult[],
  ): CloudReply<RecordResult[]> => {
    const byteCount = new TextEncoder().encode(requestJson).length;
    if (recordNames.length > limits.maxBatchSize || byteCount > limits.maxRequestBytes) {
      return { error: { code: 'limitExceeded' } };
    }
    const hasDuplicate = new Set(recordNames).size < recordNames.length;
    if (hasDuplicate || !recordNames.every(name => RECORD_NAME_PATTERN.test(name))) {
      return { error: { code: 'invalidArguments' } };
    }
    return { value: execute() };
  };

  const nativeModule: Spec = {
    getAccount: () =>
      handleRequest('getAccount', () => ({
        value: {
          status: device.accountStatus,
          userRecordName: isSignedIn() ? currentAccountName : null,
        },
      })),
    createZone: () => handleAccountRequest('createZone', account => account.createZone()),
    deleteZone: () => handleAccountRequest('deleteZone', account => account.removeZone('notFound')),
    fetchChanges: (changeToken, resultsLimit) =>
      handleZoneRequest('fetchChanges', zone =>
        zone.fetchChanges(changeToken, Math.min(resultsLimit, limits.maxPageSize)),
      ),
    fetchRecords: recordNamesJson =>
      handleZoneRequest('fetchRecords', zone => {
        const recordNames: string[] = JSON.parse(recordNamesJson);
        return executeBatch(recordNamesJson, recordNames, () =>
          recordNames.map(recordName => zone.fetchRecord(recordName)),
        );
      }),
    saveRecords: recordsJson =>
      handleZoneRequest('saveRecords', (zone, { isFull }) => {
        const records: CloudRecord[] = JSON.parse(recordsJson);
        const recordNames = records.map(record => record.recordName);
        device.sentRecordCount += records.length;
        return executeBatch(recordsJson, recordNames, () =>
          records.map(record => {
            const { recordName } = record;
            const error = device.faults.beforeRecordSave?.(recordName);
            return error ? { recordName, error } : zone.saveRecord(record, isFull);
          }),
        );
      }),
  };

  const device: CloudDevice = {
    nativeModule,
    accountStatus: 'available',
    faults: {},
    sentRecordCount: 0,
    signIn: (accountName = currentAccountName) => {
      currentAccountName = accountName;
      device.accountStatus = 'available';
    },
    signOut: () => {
      device.accountStatus = 'noAccount';
    },
  };
  return device;
};
