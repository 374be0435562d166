import {
  startDevicePair,
  startSyncDevice,
  syncInOrder,
} from '../../../../test/helpers/data/SyncDevice';

const onBoth = value => [value, value];

/** A deletes "Trip" and syncs. B stays away. */
const deleteListOnA = async () => {
  const pair = await startDevicePair(['Tent', 'Map'], { maxPageSize: 1 });
  pair.advanceDays(1);
  pair.deviceA.stores.lists.deleteList(pair.listId);
  await pair.deviceA.syncNow();
  return pair;
};

/** A deletes "Trip" and purges it. B stays away for 45 days. */
const purgeListOnA = async () => {
  const pair = await deleteListOnA();
  pair.advanceDays(30);
  await pair.deviceA.syncNow();
  pair.advanceDays(15);
  return pair;
};

const syncUntilFirstSave = async device => {
  device.cloudDevice.faults.afterRequest = method =>
    method === 'saveRecords' ? { code: 'networkFailure' } : undefined;
  await device.syncNow();
  device.cloudDevice.faults = {};
};

test('a purge removes the text from the device and from iCloud', async () => {
  const { deviceA, dumpCloud } = await purgeListOnA();
  await deviceA.stores.persistence.flushWrites();
  expect([...deviceA.storage.values.values(), dumpCloud()].join()).not.toMatch(/Trip|Tent|Map/);
});

test('B never touched the purged list: it stays gone, and its other work is kept', async () => {
  const { deviceB, syncBoth, readBoth } = await purgeListOnA();
  deviceB.createList('Chores', ['Sweep']);
  await syncBoth();
  expect(readBoth(device => device.getRecords())).toMatchObject(
    onBoth({ checklists: [{ title: 'Chores' }], items: [{ text: 'Sweep' }] }),
  );
});

test('B renamed the purged list after its deletion: it is back, with its items', async () => {
  const { deviceB, listId, syncBoth, readBoth } = await purgeListOnA();
  deviceB.stores.lists.updateList(listId, { title: 'Camping' });
  await syncBoth();
  expect(readBoth(device => device.getActiveTitles())).toEqual(onBoth(['Camping']));
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(onBoth(['Tent', 'Map']));
});

test('B added to the purged list: it is back in Recently deleted, with all items', async () => {
  const { deviceB, listId, syncBoth, readBoth } = await purgeListOnA();
  deviceB.addItem(listId, 'Torch');
  await syncBoth();
  expect(readBoth(device => device.getDeletedTitles())).toEqual(onBoth(['Trip']));
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(
    onBoth(['Tent', 'Map', 'Torch']),
  );
});

test('an item that was itself deleted does not return with its list', async () => {
  const { deviceA, deviceB, listId, advanceDays, syncBoth, readBoth } = await deleteListOnA();
  deviceA.deleteItem(listId, 'Tent');
  await deviceA.syncNow();
  advanceDays(30);
  await deviceA.syncNow();
  deviceB.stores.lists.updateList(listId, { title: 'Camping' });
  await syncBoth();
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(onBoth(['Map']));
});

test('markers of an interrupted pull are applied by the next run', async () => {
  const { deviceB } = await purgeListOnA();
  let pageCount = 0;
  deviceB.cloudDevice.faults.beforeRequest = method =>
    method === 'fetchChanges' && ++pageCount === 3 ? { code: 'networkFailure' } : undefined;
  await deviceB.syncNow();
  expect(deviceB.getRecords().items).toHaveLength(2);
  await deviceB.restartApp();
  await deviceB.syncNow();
  expect(deviceB.getRecords()).toMatchObject({ checklists: [], items: [] });
});

test('an interrupted purge is completed by the next run', async () => {
  const { deviceA, advanceDays, dumpCloud } = await deleteListOnA();
  advanceDays(30);
  await syncUntilFirstSave(deviceA);
  await deviceA.syncNow();
  expect(deviceA.getDeletedTitles()).toEqual([]);
  expect(dumpCloud()).not.toMatch(/Trip|Tent|Map/);
});

test('B completes the purge that A began, although it missed an item edit', async () => {
  const { deviceA, deviceB, listId, advanceDays } = await deleteListOnA();
  await deviceB.syncNow();
  deviceA.toggleItem(listId, 'Tent');
  await deviceA.syncNow();
  advanceDays(30);
  await syncUntilFirstSave(deviceA);
  await deviceB.syncNow();
  expect(deviceB.getRecords()).toMatchObject({ checklists: [], items: [] });
});

test('B restores the list while A is purging it: A puts its items back in iCloud', async () => {
  const { cloud, deviceA, deviceB, listId, advanceDays } = await deleteListOnA();
  advanceDays(30);
  await deviceB.syncNow();
  deviceB.stores.lists.restoreList(listId);
  deviceA.cloudDevice.faults.beforeRequest = async method => {
    if (method === 'saveRecords') {
      deviceA.cloudDevice.faults = {};
      await deviceB.syncNow();
    }
  };
  await deviceA.syncNow();
  const newDevice = await startSyncDevice(cloud, 3);
  expect(newDevice.getActiveTitles()).toEqual(['Trip']);
  expect(newDevice.getItemLabels(listId)).toEqual(['Tent', 'Map']);
});

test('an item received for a purged list is not uploaded to an emptied cloud', async () => {
  const { cloud, deviceA, deviceB, listId, dumpCloud } = await purgeListOnA();
  deviceB.addItem(listId, 'Torch');
  deviceB.cloudDevice.faults.beforeRecordSave = recordName =>
    recordName.startsWith('checklist') ? { code: 'internalError' } : undefined;
  await syncInOrder(deviceB, deviceA);
  expect(deviceA.getItemLabels(listId)).toContain('Torch');
  cloud.getAccount().removeZone('notFound');
  await deviceA.syncNow();
  expect(dumpCloud()).not.toContain('Torch');
});

test('a purged list stays gone when stale B uploads it to an emptied cloud', async () => {
  const { cloud, deviceB, syncBoth, readBoth } = await purgeListOnA();
  cloud.getAccount().removeZone('notFound');
  await deviceB.syncNow();
  await syncBoth();
  expect(readBoth(device => device.getRecords())).toMatchObject(
    onBoth({ checklists: [], items: [] }),
  );
});

test('the 30 days count from when the device received the deletion', async () => {
  const { deviceB, listId, advanceDays, readBoth } = await deleteListOnA();
  advanceDays(20);
  await deviceB.syncNow();
  expect(readBoth(device => device.stores.library.getDaysUntilPurge(listId))).toEqual([10, 30]);
});

test('a deletion that stayed unsent for 30 days is sent, not purged', async () => {
  const { deviceA, listId, advanceDays, syncBoth, readBoth } = await startDevicePair();
  deviceA.stores.lists.deleteList(listId);
  advanceDays(40);
  await syncBoth();
  expect(readBoth(device => device.getDeletedTitles())).toEqual(onBoth(['Trip']));
});

test('with sync on, nothing is purged without a complete pull', async () => {
  const { deviceA, advanceDays } = await deleteListOnA();
  deviceA.connectivity.setOnline(false);
  advanceDays(40);
  await deviceA.runBackgroundTasks();
  expect(deviceA.getDeletedTitles()).toEqual(['Trip']);
});

describe('A purges a list while its sync is off', () => {
  const purgeWithSyncOff = async () => {
    const pair = await startDevicePair();
    await pair.deviceA.stores.sync.setSyncEnabled(false);
    pair.deviceA.stores.lists.deleteList(pair.listId);
    pair.advanceDays(30);
    await pair.deviceA.runBackgroundTasks();
    expect(pair.deviceA.getRecords().items).toEqual([]);
    return pair;
  };

  test('turning sync on carries the purge to iCloud and B', async () => {
    const { deviceA, deviceB, syncBoth, dumpCloud } = await purgeWithSyncOff();
    await deviceA.stores.sync.setSyncEnabled(true);
    await syncBoth();
    expect(deviceB.getRecords()).toMatchObject({ checklists: [], items: [] });
    expect(dumpCloud()).not.toMatch(/Trip|Tent|Map/);
  });

  test('if B renamed it meanwhile, A gets its items back from iCloud alone', async () => {
    const { deviceA, deviceB, listId } = await purgeWithSyncOff();
    deviceB.stores.lists.updateList(listId, { title: 'Camping' });
    await deviceB.syncNow();
    await deviceA.stores.sync.setSyncEnabled(true);
    expect(deviceA.getItemLabels(listId)).toEqual(['Tent', 'Map']);
  });
});

test('importing a backup restores a purged list on both devices', async () => {
  const { deviceA, deviceB, listId, readBoth } = await purgeListOnA();
  const backup = deviceB.getRecords();
  await deviceB.syncNow();
  const { library } = deviceA.stores;
  library.commitRecords(await library.planBackupRestore(backup));
  await syncInOrder(deviceA, deviceB);
  expect(readBoth(device => device.getActiveTitles())).toEqual(onBoth(['Trip']));
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(onBoth(['Tent', 'Map']));
});
