import { startDevicePair, startSyncDevice } from '../../../../test/helpers/data/SyncDevice';

describe('the cloud is emptied', () => {
  test.each(['notFound', 'encryptionReset'])(
    'zone %s: everything is uploaded again',
    async cause => {
      const { cloud, deviceA } = await startDevicePair();
      const records = deviceA.getRecords();
      cloud.getAccount().removeZone(cause);
      await deviceA.syncNow();
      expect(deviceA.getRecords()).toEqual(records);
      expect((await startSyncDevice(cloud, 3)).getRecords()).toEqual(records);
    },
  );

  test('a stale device recreates the zone: A adds what that device lacked', async () => {
    const { cloud, deviceA, deviceB, listId, dumpCloud } = await startDevicePair();
    deviceA.addItem(listId, 'Torch');
    await deviceA.syncNow();
    cloud.getAccount().removeZone('notFound');
    await deviceB.syncNow();
    await deviceA.syncNow();
    expect(dumpCloud()).toContain('Torch');
  });

  test('its records are deleted one by one: they are kept and uploaded again', async () => {
    const { cloud, deviceA, listId } = await startDevicePair();
    const { zone } = cloud.getAccount();
    zone.getRecords().forEach(record => zone.deleteRecord(record.recordName));
    await deviceA.syncNow();
    expect(deviceA.getItemLabels(listId)).toEqual(['Tent', 'Map']);
    expect(zone.getRecords()).toHaveLength(3);
  });
});

describe('the user deletes the iCloud data in system settings', () => {
  const deleteCloudData = async () => {
    const pair = await startDevicePair();
    pair.cloud.getAccount().removeZone('deletedByUser');
    await pair.deviceA.syncNow();
    return pair;
  };

  test('nothing local is deleted', async () => {
    const { deviceA, listId } = await deleteCloudData();
    expect(deviceA.getItemLabels(listId)).toEqual(['Tent', 'Map']);
  });

  test('nothing is uploaded unasked, even when CloudKit later reports a missing zone', async () => {
    const { cloud, deviceA, dumpCloud } = await deleteCloudData();
    cloud.getAccount().removeZone('notFound');
    await deviceA.restartApp();
    await deviceA.syncNow();
    expect(deviceA.stores.sync.getState()).toEqual({
      phase: 'needsConfirmation',
      reason: 'cloudDataDeleted',
    });
    expect(dumpCloud()).toBe('');
  });

  test('confirming uploads everything', async () => {
    const { deviceA, dumpCloud } = await deleteCloudData();
    await deviceA.stores.sync.confirmUpload();
    expect(dumpCloud()).toMatch(/Trip.*Tent.*Map/);
  });
});

describe('the account changes', () => {
  const changeAccount = async () => {
    const pair = await startDevicePair();
    pair.deviceA.cloudDevice.signIn('other');
    await pair.deviceA.syncNow();
    return pair;
  };

  test('nothing is deleted or uploaded, and the user is asked', async () => {
    const { deviceA, dumpCloud } = await changeAccount();
    expect(deviceA.getActiveTitles()).toEqual(['Trip']);
    expect(dumpCloud('other')).toBe('');
    expect(deviceA.stores.sync.getState()).toEqual({
      phase: 'needsConfirmation',
      reason: 'accountChanged',
    });
  });

  test('turning sync off and on is not a confirmation', async () => {
    const { deviceA, dumpCloud } = await changeAccount();
    await deviceA.stores.sync.setSyncEnabled(false);
    await deviceA.stores.sync.setSyncEnabled(true);
    expect(dumpCloud('other')).toBe('');
  });

  test('confirming uploads everything to the new account', async () => {
    const { deviceA, dumpCloud } = await changeAccount();
    await deviceA.stores.sync.confirmUpload();
    expect(dumpCloud('other')).toMatch(/Trip.*Tent.*Map/);
  });

  test('returning to the first account resumes sync', async () => {
    const { deviceA } = await changeAccount();
    deviceA.cloudDevice.signIn('_primary');
    await deviceA.syncNow();
    expect(deviceA.getSyncPhase()).toBe('idle');
  });

  test.each(['fetchChanges', 'fetchRecords'])(
    'during %s: nothing goes to the new account',
    async interruptedMethod => {
      const { cloud, deviceA, listId, dumpCloud } = await startDevicePair();
      cloud.getAccount('other').createZone();
      deviceA.addItem(listId, 'Torch');
      deviceA.cloudDevice.faults.afterRequest = method =>
        method === interruptedMethod ? deviceA.cloudDevice.signIn('other') : undefined;
      await deviceA.syncNow();
      expect(deviceA.getSyncPhase()).toBe('needsConfirmation');
      expect(dumpCloud('other')).toBe('');
    },
  );
});

test.each(['noAccount', 'restricted'])('the account status %s turns sync off', async status => {
  const { deviceA } = await startDevicePair();
  deviceA.cloudDevice.accountStatus = status;
  await deviceA.syncNow();
  await deviceA.restartApp();
  expect(deviceA.getSyncPhase()).toBe('signedOut');
  expect(deviceA.stores.settings.getState().syncEnabled).toBe(false);
});

test('signing in again clears the signed-out message on the next app open', async () => {
  const { deviceA } = await startDevicePair();
  deviceA.cloudDevice.signOut();
  await deviceA.syncNow();
  deviceA.cloudDevice.signIn();
  await deviceA.runBackgroundTasks();
  expect(deviceA.getSyncPhase()).toBe('off');
});

test.each(['couldNotDetermine', 'temporarilyUnavailable'])(
  'the account status %s only pauses sync',
  async status => {
    const { deviceA } = await startDevicePair();
    deviceA.cloudDevice.accountStatus = status;
    await deviceA.syncNow();
    expect(deviceA.getSyncPhase()).toBe('failed');
    expect(deviceA.stores.settings.getState().syncEnabled).toBe(true);
  },
);
