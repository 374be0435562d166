import { mapValues } from 'es-toolkit';
import { z } from 'zod';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import deviceFixture from '../../../../test/fixtures/device-v1.json';
import { flushPromises, TestDevice } from '../../../../test/helpers/data/TestDevice';

const LIST_ID = '6f1c2a34-9b7e-4d10-8a55-0c3e7d9b1f20';

const findKey = prefix => Object.keys(deviceFixture).find(key => key.startsWith(prefix));

/** Returns an unloaded device on the version 1 fixture, after `editJson` changed one value. */
const createDevice = (keyPrefix = '', editJson = json => json) => {
  const values = mapValues(deviceFixture, value => JSON.stringify(value));
  values[findKey(keyPrefix)] = editJson(values[findKey(keyPrefix)]);
  return new TestDevice({ storage: createMemoryStorage(Object.entries(values)) });
};

const getStatus = device => device.stores.persistence.getState();

test('the version 1 device fixture opens', async () => {
  const device = createDevice();
  await device.loadLibrary();
  expect(getStatus(device).unreadableData).toBeNull();
  expect(device.getRecords().categories).toMatchObject([{ name: 'Shopping' }]);
  expect(device.getActiveTitles()).toEqual(['Groceries']);
  expect(device.getDeletedTitles()).toEqual(['Old errands']);
  expect(device.getItemLabels(LIST_ID)).toEqual(['[x] Milk', 'Crème fraîche']);
  expect(device.stores.settings.getState()).toMatchObject({ themeColor: '#147A3A' });
  expect(device.stores.entitlement.getState().isPro).toBe(true);
});

test('Home has its progress before any item is read', async () => {
  const device = createDevice();
  const readKeys = [];
  device.storage.faults.transformRead = (key, value) => {
    readKeys.push(key);
    return value;
  };
  await device.stores.loadData();
  const progress = device.stores.library.getState().progressByListId.get(LIST_ID);
  expect(progress).toEqual({ doneCount: 1, totalCount: 2 });
  expect(readKeys).not.toContain(findKey('items/'));
});

test('background tasks started during loading preload the items and write nothing', async () => {
  const device = createDevice();
  device.stores.startBackgroundTasks();
  await device.stores.loadData();
  await flushPromises();
  await device.stores.persistence.flushWrites();
  expect(device.getItems(LIST_ID)).toHaveLength(2);
  expect(device.storage.writeLog).toEqual([]);
});

test('a slower second load of a list does not undo an edit', async () => {
  const device = createDevice();
  await device.stores.loadData();
  device.storage.faults.beforeCall = flushPromises;
  const slowLoad = device.stores.library.loadItems(LIST_ID);
  device.storage.faults = {};
  await device.stores.library.loadItems(LIST_ID);
  device.renameItem(LIST_ID, 'Milk', 'Tea');
  await slowLoad;
  expect(device.getItemLabels(LIST_ID)).toEqual(['[x] Tea', 'Crème fraîche']);
});

test('an entitlement update during a slow load is kept, and overwrites nothing else', async () => {
  const device = createDevice();
  device.storage.faults.beforeCall = flushPromises;
  const loading = device.stores.loadData();
  device.setPro(false);
  await device.stores.persistence.flushWrites();
  expect(device.storage.writeLog).toEqual([]);
  await loading;
  await device.restartApp();
  expect(device.stores.entitlement.getState()).toMatchObject({
    isPro: false,
    productId: 'app.listwren.pro.annual',
  });
  expect(device.getActiveTitles()).toEqual(['Groceries']);
});

test('the library refuses an edit before it is loaded', () => {
  expect(() => createDevice().createList('Early')).toThrow('loadPhase is "loading"');
});

test('a document cannot be registered after loading', async () => {
  const device = createDevice();
  await device.stores.loadData();
  const register = () => device.stores.persistence.createDocumentStore('late', z.object({}), {});
  expect(register).toThrow('before loadData');
});

describe.each([
  ['rejected', { beforeCall: () => Promise.reject(new Error('disk I/O error')) }],
  ['incomplete', { transformRead: () => null }],
])('a read that is %s', (_name, faults) => {
  test('fails the load, and nothing is written', async () => {
    const device = createDevice();
    device.storage.faults = faults;
    await device.stores.loadData();
    device.storage.faults = {};
    device.stores.settings.updateState({ appearance: 'light' });
    await device.stores.persistence.flushWrites();
    expect(getStatus(device).loadPhase).toBe('failed');
    expect(device.storage.writeLog).toEqual([]);
  });

  test('can be retried by loadData', async () => {
    const device = createDevice();
    device.storage.faults = faults;
    await device.stores.loadData();
    device.storage.faults = {};
    await device.stores.loadData();
    expect(device.getActiveTitles()).toEqual(['Groceries']);
  });

  test('can be retried by loadItems', async () => {
    const device = createDevice();
    await device.stores.loadData();
    device.storage.faults = faults;
    await expect(device.stores.library.loadItems(LIST_ID)).rejects.toThrow();
    device.storage.faults = {};
    await device.stores.library.loadItems(LIST_ID);
    expect(device.getItems(LIST_ID)).toHaveLength(2);
  });
});

test('a page that the key listing omitted is not overwritten', async () => {
  const device = createDevice();
  device.storage.getAllKeys = async () => [];
  await device.loadLibrary();
  device.createList('New');
  await device.restartApp();
  expect(device.getActiveTitles().sort()).toEqual(['Groceries', 'New']);
});

describe.each([
  ['corrupt', json => json.slice(0, -20)],
  ['newerVersion', json => json.replace('"version":1', '"version":2')],
])('a %s value', (reason, editJson) => {
  test.each(['categories/', 'lists/', 'items/', 'documents/settings/'])(
    'under %s is reported and preserved, and new work is stored beside it',
    async keyPrefix => {
      const device = createDevice(keyPrefix, editJson);
      const unreadableValue = device.storage.values.get(findKey(keyPrefix));
      await device.loadLibrary();
      device.createCategory('New');
      device.createList('New');
      device.getRecords().checklists.forEach(list => device.addItem(list.id, 'New'));
      device.stores.settings.updateState({ appearance: 'light' });
      const records = device.getRecords();
      await device.restartApp();

      expect(getStatus(device)).toMatchObject({ loadPhase: 'ready', unreadableData: reason });
      expect(device.storage.values.get(findKey(keyPrefix))).toBe(unreadableValue);
      expect(device.getRecords()).toEqual(records);
      expect(device.stores.settings.getState().appearance).toBe('light');
    },
  );
});

test('an invalid entry survives a rewrite of its page', async () => {
  const device = createDevice('items/', json => json.replace('"text":"Milk"', '"text":42'));
  await device.loadLibrary();
  device.toggleItem(LIST_ID, 'Crème fraîche');
  await device.restartApp();
  expect(device.getItemLabels(LIST_ID)).toEqual(['[x] Crème fraîche']);
  expect(device.storage.values.get(findKey('items/'))).toContain('"text":42');
});

test('an unknown field of a record survives an edit', async () => {
  const device = createDevice('items/', json => json.replace('"Milk"', '"Milk","quantity":2'));
  await device.loadLibrary();
  device.toggleItem(LIST_ID, 'Milk');
  await device.restartApp();
  expect(device.getItems(LIST_ID)[0]).toMatchObject({ done: false, quantity: 2 });
});

test('an unknown field of a document survives an update', async () => {
  const keyPrefix = 'documents/settings/';
  const device = createDevice(keyPrefix, json => json.replace('"dark"', '"dark","font":"serif"'));
  await device.loadLibrary();
  device.stores.settings.updateState({ appearance: 'light' });
  await device.stores.persistence.flushWrites();
  const { state } = JSON.parse(device.storage.values.get(findKey(keyPrefix))).data;
  expect(state).toMatchObject({ appearance: 'light', font: 'serif' });
});

test.each([
  ['2026', 'Milk'],
  ['2028', 'Tea'],
])('of an item stored twice, the newer version opens (copy from %s)', async (year, expected) => {
  const device = createDevice();
  const page = device.storage.values.get(findKey('items/'));
  const copy = page.replace('Milk', 'Tea').replaceAll('"2027-', `"${year}-`);
  device.storage.values.set(`items/${LIST_ID}/copy`, copy);
  await device.loadLibrary();
  expect(device.getItemLabels(LIST_ID)).toEqual([`[x] ${expected}`, 'Crème fraîche']);
});
