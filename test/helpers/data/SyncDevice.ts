import { millisecondsInDay } from 'date-fns/constants';
import {
  createMemoryCloud,
  type CloudDevice,
  type CloudLimits,
  type MemoryCloud,
} from '../../../dev/standIns/cloud';
import { createCloudKitSyncStore } from '../../../src/services/cloudKitSyncStore';
import { createSequentialIdGenerator } from './manualServices';
import { TestDevice } from './TestDevice';

/** A device that syncs with the in-memory cloud through the real CloudKit adapter. */
export class SyncDevice extends TestDevice {
  readonly cloudDevice: CloudDevice;

  constructor(cloud: MemoryCloud, deviceNumber: number) {
    const cloudDevice = cloud.connectDevice(String(deviceNumber));
    super({
      idGenerator: createSequentialIdGenerator(deviceNumber),
      createSyncStore: clock => createCloudKitSyncStore(cloudDevice.nativeModule, clock),
    });
    this.cloudDevice = cloudDevice;
  }

  syncNow(): Promise<void> {
    return this.stores.sync.syncNow();
  }

  getSyncPhase() {
    return this.stores.sync.getState().phase;
  }
}

/** Returns a Pro device that has turned sync on and finished its first run. */
export const startSyncDevice = async (cloud: MemoryCloud, deviceNumber: number) => {
  const device = new SyncDevice(cloud, deviceNumber);
  await device.loadLibrary();
  device.setPro(true);
  await device.stores.sync.setSyncEnabled(true);
  return device;
};

export const syncInOrder = async (...devices: SyncDevice[]): Promise<void> => {
  for (const device of devices) {
    await device.syncNow();
  }
};

/** Returns two devices that share the list "Trip". */
export const startDevicePair = async (
  itemTexts = ['Tent', 'Map'],
  limits?: Partial<CloudLimits>,
) => {
  const cloud = createMemoryCloud(limits);
  const deviceA = await startSyncDevice(cloud, 1);
  const deviceB = await startSyncDevice(cloud, 2);
  const listId = deviceA.createList('Trip', itemTexts);
  await syncInOrder(deviceA, deviceB, deviceA);
  return {
    cloud,
    deviceA,
    deviceB,
    listId,
    /** Syncs until each device has the other's changes. */
    syncBoth: () => syncInOrder(deviceA, deviceB, deviceA),
    readBoth: <Value>(read: (device: SyncDevice) => Value) => [deviceA, deviceB].map(read),
    advanceDays: (dayCount: number) =>
      [deviceA, deviceB].forEach(({ clock }) => clock.advanceTime(dayCount * millisecondsInDay)),
    /** Returns everything that an account stores, as one string. */
    dumpCloud: (accountName?: string) =>
      (cloud.getAccount(accountName).zone?.getRecords() ?? [])
        .map(({ payload }) => payload)
        .join(''),
  };
};
