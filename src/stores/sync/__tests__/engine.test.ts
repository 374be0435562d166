import { range } from 'es-toolkit';
import { createMemoryCloud } from '../../../../dev/standIns/cloud';
import cloudFixture from '../../../../test/fixtures/cloud-v1.json';
import { startDevicePair, startSyncDevice } from '../../../../test/helpers/data/SyncDevice';
import { flushPromises, startDevice } from '../../../../test/helpers/data/TestDevice';

const countSentRecords = async device => {
  device.cloudDevice.sentRecordCount = 0;
  await device.syncNow();
  return device.cloudDevice.sentRecordCount;
};

/** Replaces the payload of the iCloud record that contains `text`. */
const editPayload = (cloud, text, edit) => {
  const { zone } = cloud.getAccount();
  const { recordName, payload } = zone.getRecords().find(record => record.payload.includes(text));
  return zone.writeRecord(recordName, edit(payload));
};

describe('the queue', () => {
  test('a tick sends one record, also after a restart', async () => {
    const { deviceA, listId } = await startDevicePair();
    deviceA.toggleItem(listId, 'Map');
    await deviceA.restartApp();
    expect(await countSentRecords(deviceA)).toBe(1);
  });

  test('an idle run after a restart fetches and sends no record', async () => {
    const { deviceB } = await startDevicePair();
    await deviceB.restartApp();
    const fetchChanges = jest.spyOn(deviceB.cloudDevice.nativeModule, 'fetchChanges');
    expect(await countSentRecords(deviceB)).toBe(0);
    expect(JSON.parse(await fetchChanges.mock.results[0].value).value.results).toEqual([]);
  });

  test('a full iCloud is reported, and the changes go out once there is room', async () => {
    const { cloud, deviceA, listId, dumpCloud } = await startDevicePair();
    cloud.getAccount().isFull = true;
    deviceA.addItem(listId, 'Torch');
    await deviceA.syncNow();
    expect(deviceA.getSyncPhase()).toBe('cloudFull');
    cloud.getAccount().isFull = false;
    await deviceA.syncNow();
    expect(dumpCloud()).toContain('Torch');
  });
});

describe('stored formats', () => {
  test('the version 1 iCloud fixture opens', async () => {
    const cloud = createMemoryCloud();
    cloud.getAccount().createZone();
    for (const [recordName, payload] of Object.entries(cloudFixture)) {
      cloud.getAccount().zone.writeRecord(recordName, JSON.stringify(payload));
    }
    const device = await startSyncDevice(cloud, 1);
    expect(device.getRecords()).toMatchObject({
      categories: [{ name: 'Shopping' }],
      checklists: [{ title: 'Groceries' }],
      items: [{ text: 'Milk', done: true }],
    });
    expect([...device.storage.values.values()].join().match(/isPurged/g)).toHaveLength(2);
  });

  test.each(['lists/', 'items/'])(
    'a corrupt page under %s is restored from iCloud',
    async prefix => {
      const { deviceA, deviceB } = await startDevicePair();
      const { values } = deviceA.storage;
      values.set(
        [...values.keys()].find(key => key.startsWith(prefix)),
        '{"version":1,"da',
      );
      await deviceA.restartApp();
      expect(deviceA.getRecords()).not.toEqual(deviceB.getRecords());
      await deviceA.syncNow();
      expect(deviceA.getRecords()).toEqual(deviceB.getRecords());
    },
  );

  test('a field that a newer version added survives an edit', async () => {
    const { cloud, deviceA, deviceB, listId, syncBoth } = await startDevicePair();
    editPayload(cloud, 'Tent', json =>
      json.replace('"Tent"', '"Tent","quantity":{"count":2}').replace('"2027', '"2028'),
    );
    await deviceA.syncNow();
    deviceA.toggleItem(listId, 'Tent');
    await syncBoth();
    expect(deviceB.getItems(listId)[0]).toMatchObject({ done: true, quantity: { count: 2 } });
  });

  describe.each([
    ['corrupt', json => json.slice(0, -5)],
    ['newer-version', json => json.replace('"version":1', '"version":2')],
    ['empty', () => null],
  ])('one %s record', (_name, edit) => {
    test('stops no others', async () => {
      const { cloud, listId } = await startDevicePair();
      editPayload(cloud, 'Tent', edit);
      expect((await startSyncDevice(cloud, 3)).getItemLabels(listId)).toEqual(['Map']);
    });

    test('is not overwritten by a local edit', async () => {
      const { cloud, deviceA, listId } = await startDevicePair();
      const unreadableRecord = editPayload(cloud, 'Tent', edit);
      deviceA.toggleItem(listId, 'Tent');
      await deviceA.syncNow();
      expect(cloud.getAccount().zone.getRecords()).toContain(unreadableRecord);
      expect(deviceA.getSyncPhase()).toBe('failed');
    });
  });
});

describe('status', () => {
  test('is "unsupported" on a platform without iCloud', async () => {
    const { stores } = await startDevice({ isPro: true });
    await stores.sync.setSyncEnabled(true);
    expect(stores.sync.getState()).toEqual({ phase: 'unsupported' });
  });

  test('is "lapsed" as soon as Pro ends', async () => {
    const { deviceA } = await startDevicePair();
    deviceA.setPro(false);
    expect(deviceA.getSyncPhase()).toBe('lapsed');
  });

  test('reports the progress of a long run', async () => {
    const { deviceA } = await startDevicePair();
    deviceA.createList('Long', range(449).map(String));
    const statuses = [];
    deviceA.stores.sync.subscribe(status => statuses.push(status));
    await deviceA.syncNow();
    expect(statuses.slice(-2)).toEqual([
      { phase: 'syncing', direction: 'push', processedCount: 400, totalCount: 450 },
      { phase: 'idle' },
    ]);
  });

  test('lastSyncAt advances only on success', async () => {
    const { deviceA, advanceDays } = await startDevicePair();
    const getLastSyncDate = () => deviceA.stores.settings.getState().lastSyncAt.slice(0, 10);
    advanceDays(1);
    await deviceA.syncNow();
    advanceDays(1);
    deviceA.cloudDevice.faults.beforeRequest = () => ({ code: 'internalError' });
    await deviceA.syncNow();
    expect(getLastSyncDate()).toBe('2027-01-16');
  });
});

describe('runs', () => {
  test('requests made during a run share one later run', async () => {
    const { deviceA } = await startDevicePair();
    const phases = [];
    deviceA.stores.sync.subscribe(status => phases.push(status.phase));
    deviceA.cloudDevice.faults.beforeRequest = flushPromises;
    void deviceA.syncNow();
    await flushPromises();
    await Promise.all([deviceA.syncNow(), deviceA.syncNow()]);
    expect(phases).toEqual(['syncing', 'idle', 'syncing', 'idle']);
  });

  test('turning sync off stops a run before it sends anything', async () => {
    const { deviceA, listId } = await startDevicePair();
    deviceA.addItem(listId, 'Torch');
    deviceA.cloudDevice.faults.beforeRequest = method =>
      method === 'fetchChanges' ? deviceA.stores.sync.setSyncEnabled(false) : undefined;
    expect(await countSentRecords(deviceA)).toBe(0);
  });
});

describe('triggers', () => {
  const startTriggers = async () => {
    const pair = await startDevicePair();
    const stopTasks = pair.deviceA.stores.startBackgroundTasks();
    await flushPromises();
    const isSentAfter = async durationMs => {
      await flushPromises();
      pair.deviceA.clock.advanceTime(durationMs);
      await flushPromises();
      return pair.dumpCloud().includes('Torch');
    };
    pair.deviceA.addItem(pair.listId, 'Torch');
    return { ...pair, stopTasks, isSentAfter };
  };

  test('a run starts 5 s after the last edit', async () => {
    const { deviceA, listId, isSentAfter } = await startTriggers();
    deviceA.clock.advanceTime(4_000);
    deviceA.toggleItem(listId, 'Map');
    expect([await isSentAfter(4_999), await isSentAfter(1)]).toEqual([false, true]);
  });

  test('changes wait offline, and go out when the connection returns', async () => {
    const { deviceA, isSentAfter } = await startTriggers();
    deviceA.connectivity.setOnline(false);
    expect(await isSentAfter(5_000)).toBe(false);
    expect(deviceA.getSyncPhase()).toBe('offline');
    deviceA.connectivity.setOnline(true);
    expect(await isSentAfter(0)).toBe(true);
  });

  test('going to the background sends pending edits', async () => {
    const { deviceA, isSentAfter } = await startTriggers();
    deviceA.lifecycle.setForeground(false);
    expect(await isSentAfter(0)).toBe(true);
  });

  test('returning to the foreground pulls', async () => {
    const { deviceA, deviceB } = await startTriggers();
    deviceA.lifecycle.setForeground(false);
    await flushPromises();
    deviceB.createList('Chores');
    await deviceB.syncNow();
    deviceA.lifecycle.setForeground(true);
    await flushPromises();
    expect(deviceA.getActiveTitles()).toContain('Chores');
  });

  test('renewing Pro starts a run', async () => {
    const { deviceA, isSentAfter } = await startTriggers();
    deviceA.setPro(false);
    expect(await isSentAfter(5_000)).toBe(false);
    deviceA.setPro(true);
    expect(await isSentAfter(0)).toBe(true);
  });

  test('a failed run is retried after a minute', async () => {
    const { deviceA, isSentAfter } = await startTriggers();
    deviceA.cloudDevice.faults.beforeRequest = () => ({ code: 'networkFailure' });
    expect(await isSentAfter(5_000)).toBe(false);
    deviceA.cloudDevice.faults = {};
    expect(await isSentAfter(60_000)).toBe(true);
  });

  test('stopping the background tasks cancels a scheduled run', async () => {
    const { stopTasks, isSentAfter } = await startTriggers();
    stopTasks();
    expect(await isSentAfter(5_000)).toBe(false);
  });
});
