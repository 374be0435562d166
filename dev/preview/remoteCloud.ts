import type { CloudConnection } from '../standIns/createStandIns';

export const CLOUD_RELAY_PATH = '/dev/cloud';

export interface CloudAddress {
  /** Devices with the same `cloudId` share one iCloud account. */
  cloudId: string;
  deviceId: string;
}

export interface CloudCall extends CloudAddress {
  method: Exclude<keyof CloudConnection['nativeModule'], 'getConstants'> | 'signIn' | 'signOut';
  args: unknown[];
}

const OFFLINE_REPLY = JSON.stringify({ error: { code: 'networkUnavailable' } });

/** Forwards the CloudKit module's calls to the in-memory cloud of the development process. */
export const connectRemoteCloud = (address: CloudAddress): CloudConnection => {
  const createMethod =
    (method: CloudCall['method']) =>
    (...args: unknown[]): Promise<string> =>
      fetch(CLOUD_RELAY_PATH, {
        method: 'POST',
        body: JSON.stringify({ ...address, method, args } satisfies CloudCall),
      }).then(
        response => response.text(),
        () => OFFLINE_REPLY,
      );

  return {
    signIn: createMethod('signIn'),
    signOut: createMethod('signOut'),
    nativeModule: {
      getAccount: createMethod('getAccount'),
      createZone: createMethod('createZone'),
      deleteZone: createMethod('deleteZone'),
      fetchChanges: createMethod('fetchChanges'),
      fetchRecords: createMethod('fetchRecords'),
      saveRecords: createMethod('saveRecords'),
    },
  };
};
