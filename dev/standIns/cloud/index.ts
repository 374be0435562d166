import { memoize } from 'es-toolkit';
import {
  createCloudDevice,
  DEFAULT_ACCOUNT_NAME,
  type CloudDevice,
  type CloudLimits,
} from './cloudDevice';
import { MemoryAccount } from './MemoryAccount';

export type { CloudDevice, CloudLimits };

const CLOUDKIT_LIMITS: CloudLimits = {
  maxPageSize: 200,
  maxBatchSize: 400,
  maxRequestBytes: 2 * 1024 * 1024,
};

export interface MemoryCloud {
  /** Returns the device `deviceId`. A new device starts signed in to the default account. */
  connectDevice(deviceId: string): CloudDevice;
  /** Returns the account `accountName`, or the default account. */
  getAccount(accountName?: string): MemoryAccount;
}

/** An in-memory CloudKit behind the native module's interface. */
export const createMemoryCloud = (limits: Partial<CloudLimits> = {}): MemoryCloud => {
  const getAccount = memoize((_accountName: string) => new MemoryAccount());
  return {
    connectDevice: memoize((_deviceId: string) =>
      createCloudDevice(getAccount, { ...CLOUDKIT_LIMITS, ...limits }),
    ),
    getAccount: (accountName = DEFAULT_ACCOUNT_NAME) => getAccount(accountName),
  };
};
