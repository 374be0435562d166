import { range } from 'es-toolkit';
import { createMemoryCloud } from '../../../dev/standIns/cloud';
import { createManualClock } from '../../../test/helpers/data/manualClock';
import { flushPromises } from '../../../test/helpers/data/TestDevice';
import { encodeCloudPayload } from '../../domain/sync/cloudPayload';
import { createCloudKitSyncStore } from '../cloudKitSyncStore';

const createItem = (id, stampMs = 1) => ({
  kind: 'item',
  record: {
    id,
    checklistId: 'list',
    text: 'Milk',
    done: false,
    doneAt: null,
    sortIndex: 0,
    updatedAt: new Date(stampMs).toISOString(),
    deletedAt: null,
  },
});

const setUpStore = limits => {
  const cloud = createMemoryCloud(limits);
  const account = cloud.getAccount();
  account.createZone();
  const device = cloud.connectDevice('a');
  const clock = createManualClock();
  const store = createCloudKitSyncStore(device.nativeModule, clock);
  /** Runs `hook` before the next call of `targetMethod`. An error that it returns fails the call. */
  const beforeNext = (targetMethod, hook) => {
    device.faults.beforeRequest = method => {
      if (method === targetMethod) {
        device.faults = {};
        return hook();
      }
    };
  };
  const pullAll = async () => (await store.pull(null)).records;
  return { store, account, device, clock, beforeNext, pullAll };
};

describe('pull', () => {
  test('pages through the changes', async () => {
    const { store } = setUpStore({ maxPageSize: 2 });
    const items = ['a', 'b', 'c'].map(id => createItem(id));
    await store.push(items);
    const firstPage = await store.pull(null);
    expect(firstPage).toMatchObject({ records: items.slice(0, 2), hasMore: true });
    expect(await store.pull(firstPage.cursor)).toMatchObject({
      records: [items[2]],
      hasMore: false,
    });
  });

  test.each([
    [{ code: 'networkUnavailable' }, 'offline'],
    [{ code: 'networkFailure' }, 'offline'],
    [{ code: 'changeTokenExpired' }, 'cursorInvalid'],
    [{ code: 'zoneNotFound' }, 'cursorInvalid'],
    [{ code: 'userDeletedZone' }, 'cloudDataDeleted'],
    [
      { code: 'partialFailure', partialErrors: { Lists: { code: 'userDeletedZone' } } },
      'cloudDataDeleted',
    ],
    [{ code: 'notAuthenticated' }, 'failed'],
    [{ code: 'unknown' }, 'failed'],
  ])('rejects %j as "%s"', async (error, code) => {
    const { store, beforeNext } = setUpStore();
    beforeNext('fetchChanges', () => error);
    await expect(store.pull(null)).rejects.toMatchObject({ code });
  });

  test('halves the page size on limitExceeded', async () => {
    const { store, device, beforeNext } = setUpStore();
    const fetchChanges = jest.spyOn(device.nativeModule, 'fetchChanges');
    beforeNext('fetchChanges', () => ({ code: 'limitExceeded' }));
    await store.pull(null);
    expect(fetchChanges.mock.calls.map(([, resultsLimit]) => resultsLimit)).toEqual([200, 100]);
  });

  test('fetches a record again if its page could not deliver it', async () => {
    const { store, device, pullAll } = setUpStore();
    await store.push([createItem('a')]);
    const results = [{ recordName: 'item.list.a', error: { code: 'internalError' } }];
    const value = { results, deletedRecordNames: [], changeToken: 'token', moreComing: false };
    device.nativeModule.fetchChanges = async () => JSON.stringify({ value });
    expect(await pullAll()).toEqual([createItem('a')]);
  });

  test('omits a payload stored under the name of another record', async () => {
    const { account, pullAll } = setUpStore();
    account.zone.writeRecord('item.list.b', encodeCloudPayload(createItem('a')));
    expect(await pullAll()).toEqual([]);
  });
});

describe('push', () => {
  test('returns the newer version instead of overwriting it', async () => {
    const { store } = setUpStore();
    await store.push([createItem('a', 2)]);
    expect(await store.push([createItem('a', 1)])).toEqual({
      savedRecords: [],
      newerRecords: [createItem('a', 2)],
      failure: null,
    });
  });

  test.each([
    ['older', 1, 2],
    ['newer', 3, 3],
  ])(
    'merges on serverRecordChanged with a version that is %s',
    async (_name, serverMs, expectedMs) => {
      const { store, account, beforeNext, pullAll } = setUpStore();
      beforeNext('saveRecords', () => {
        account.zone.writeRecord('item.list.a', encodeCloudPayload(createItem('a', serverMs)));
      });
      await store.push([createItem('a', 2)]);
      expect(await pullAll()).toEqual([createItem('a', expectedMs)]);
    },
  );

  test('drops the change tag on unknownItem', async () => {
    const { store, account, beforeNext, pullAll } = setUpStore();
    await store.push([createItem('a', 1)]);
    beforeNext('saveRecords', () => account.zone.deleteRecord('item.list.a'));
    await store.push([createItem('a', 2)]);
    expect(await pullAll()).toEqual([createItem('a', 2)]);
  });

  test.each([{ maxBatchSize: 3 }, { maxRequestBytes: 1_000 }])(
    'halves the batch until it fits %j',
    async limits => {
      const { store, pullAll } = setUpStore(limits);
      const items = range(20).map(index => createItem(`item-${index}`));
      await store.push(items);
      expect(await pullAll()).toEqual(items);
    },
  );

  test.each(['requestRateLimited', 'zoneBusy', 'serviceUnavailable'])(
    'waits as long as %s asks',
    async code => {
      const { store, clock, beforeNext, pullAll } = setUpStore();
      beforeNext('saveRecords', () => ({ code, retryAfterSeconds: 30 }));
      const pushing = store.push([createItem('a')]);
      await flushPromises();
      clock.advanceTime(29_999);
      await flushPromises();
      expect(await pullAll()).toEqual([]);
      clock.advanceTime(1);
      expect((await pushing).savedRecords).toHaveLength(1);
    },
  );

  test('gives up if throttling does not end', async () => {
    const { store, device } = setUpStore();
    device.faults.beforeRequest = () => ({ code: 'zoneBusy', retryAfterSeconds: 0 });
    await expect(store.push([createItem('a')])).rejects.toMatchObject({ code: 'failed' });
  });

  test('unpacks a partialFailure, and resends what another record failed', async () => {
    const { store, beforeNext } = setUpStore();
    const partialErrors = {
      'item.list.a': { code: 'invalidArguments' },
      'item.list.b': { code: 'batchRequestFailed' },
    };
    beforeNext('saveRecords', () => ({ code: 'partialFailure', partialErrors }));
    const items = ['a', 'b', 'c'].map(id => createItem(id));
    expect(await store.push(items)).toMatchObject({
      savedRecords: items.slice(1),
      failure: 'recordRejected',
    });
  });

  test('reports quotaExceeded for the whole request as a full cloud', async () => {
    const { store, beforeNext } = setUpStore();
    beforeNext('saveRecords', () => ({ code: 'quotaExceeded' }));
    expect(await store.push([createItem('a')])).toMatchObject({
      savedRecords: [],
      failure: 'cloudFull',
    });
  });

  test('does not recreate a zone that the user deleted', async () => {
    const { store, account } = setUpStore();
    account.removeZone('deletedByUser');
    await expect(store.push([createItem('a')])).rejects.toMatchObject({ code: 'cloudDataDeleted' });
    expect(account.zone).toBeNull();
  });
});
