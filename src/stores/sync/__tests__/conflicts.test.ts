import { millisecondsInDay } from 'date-fns/constants';
import { once, range } from 'es-toolkit';
import {
  startDevicePair,
  startSyncDevice,
  syncInOrder,
} from '../../../../test/helpers/data/SyncDevice';
import { getCategoryIndex } from '../../../domain/categories';

const onBoth = value => [value, value];

test('a rename on A appears on B', async () => {
  const { deviceA, deviceB, listId } = await startDevicePair();
  deviceA.stores.lists.updateList(listId, { title: 'Camping' });
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getActiveTitles()).toEqual(['Camping']);
});

test('a list deleted on A while B is offline is gone when B reconnects', async () => {
  const { deviceA, deviceB, listId } = await startDevicePair();
  deviceB.connectivity.setOnline(false);
  deviceA.stores.lists.deleteList(listId);
  await syncInOrder(deviceA, deviceB);
  expect(deviceB.getActiveTitles()).toEqual(['Trip']);
  deviceB.connectivity.setOnline(true);
  await deviceB.syncNow();
  expect(deviceB.getActiveTitles()).toEqual([]);
});

test('the newer of two edits wins, although the older is sent last', async () => {
  const { deviceA, deviceB, listId, advanceDays, syncBoth, readBoth } = await startDevicePair();
  deviceB.stores.lists.updateList(listId, { title: 'Older' });
  advanceDays(1);
  deviceA.stores.lists.updateList(listId, { title: 'Newer' });
  await syncBoth();
  expect(readBoth(device => device.getActiveTitles())).toEqual(onBoth(['Newer']));
});

test('two edits with the same stamp resolve alike on both devices', async () => {
  const { deviceA, deviceB, listId, syncBoth } = await startDevicePair();
  deviceA.renameItem(listId, 'Tent', 'Tarp');
  deviceB.renameItem(listId, 'Tent', 'Hammock');
  expect(deviceA.getItems(listId)[0].updatedAt).toBe(deviceB.getItems(listId)[0].updatedAt);
  await syncBoth();
  expect(deviceA.getRecords()).toEqual(deviceB.getRecords());
});

test('B is weeks stale and ticks one item, A edited ten others: both get all eleven', async () => {
  const texts = range(10).map(index => `Item ${index}`);
  const pair = await startDevicePair([...texts, 'Last']);
  const { deviceA, deviceB, listId } = pair;
  texts.forEach(text => deviceA.renameItem(listId, text, `${text} edited`));
  await deviceA.syncNow();
  pair.advanceDays(21);
  deviceB.toggleItem(listId, 'Last');
  await pair.syncBoth();
  expect(pair.readBoth(device => device.getItemLabels(listId))).toEqual(
    onBoth([...texts.map(text => `${text} edited`), '[x] Last']),
  );
});

test('A deletes a list, then B adds to it offline: it is in Recently deleted, whole', async () => {
  const { deviceA, deviceB, listId, advanceDays, syncBoth, readBoth } = await startDevicePair();
  deviceA.stores.lists.deleteList(listId);
  await deviceA.syncNow();
  advanceDays(1);
  deviceB.addItem(listId, 'Torch');
  await syncBoth();
  expect(readBoth(device => device.getDeletedTitles())).toEqual(onBoth(['Trip']));
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(
    onBoth(['Tent', 'Map', 'Torch']),
  );
});

test.each(['fetchChanges', 'fetchRecords', 'saveRecords'])(
  'a tick and a reorder made during %s stay, and reach B',
  async interruptedMethod => {
    const { deviceA, listId, syncBoth, readBoth } = await startDevicePair();
    deviceA.renameItem(listId, 'Map', 'Atlas');
    const editDuringRun = once(() => {
      deviceA.toggleItem(listId, 'Atlas');
      deviceA.stores.items.reorderItem(listId, deviceA.getItemId(listId, 'Atlas'), null);
    });
    deviceA.cloudDevice.faults.beforeRequest = method =>
      method === interruptedMethod ? editDuringRun() : undefined;
    await deviceA.syncNow();
    await syncBoth();
    expect(readBoth(device => device.getItemLabels(listId))).toEqual(onBoth(['[x] Atlas', 'Tent']));
  },
);

test('an edit made after receiving a record stamped a year ahead wins', async () => {
  const { deviceA, deviceB, listId, syncBoth, readBoth } = await startDevicePair();
  deviceA.clock.shiftTime(365 * millisecondsInDay);
  deviceA.stores.lists.updateList(listId, { title: 'From the future' });
  await syncBoth();
  deviceB.stores.lists.updateList(listId, { title: 'Corrected' });
  await syncBoth();
  expect(readBoth(device => device.getActiveTitles())).toEqual(onBoth(['Corrected']));
});

test('an edit made after the clock moved back is sent, and wins', async () => {
  const { deviceB, listId, syncBoth, readBoth } = await startDevicePair();
  deviceB.clock.shiftTime(-365 * millisecondsInDay);
  deviceB.stores.lists.updateList(listId, { title: 'From the past' });
  await syncBoth();
  expect(readBoth(device => device.getActiveTitles())).toEqual(onBoth(['From the past']));
});

test('both devices append offline: one order on both', async () => {
  const { deviceA, deviceB, listId, syncBoth, readBoth } = await startDevicePair();
  deviceB.addItem(listId, 'Torch');
  deviceA.addItem(listId, 'Stove');
  await syncBoth();
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(
    onBoth(['Tent', 'Map', 'Stove', 'Torch']),
  );
});

describe('both devices make a category "Travel"', () => {
  const createTravelOnBoth = async () => {
    const pair = await startDevicePair();
    const [categoryId] = pair.readBoth(device => {
      const id = device.createCategory('Travel');
      device.stores.lists.createList({ title: 'Packing', categoryId: id });
      return id;
    });
    await pair.syncBoth();
    return { ...pair, categoryId };
  };

  const getListCounts = device => {
    const { categories, lists } = device.stores.library.getState();
    const { visibleCategories, findCategory } = getCategoryIndex(categories);
    return visibleCategories.map(category => [
      category.name,
      [...lists.values()].filter(list => findCategory(list.categoryId) === category).length,
    ]);
  };

  test('one category holds the lists of both', async () => {
    const { readBoth } = await createTravelOnBoth();
    expect(readBoth(getListCounts)).toEqual(onBoth([['Travel', 2]]));
  });

  test('renaming it keeps it one category', async () => {
    const { deviceB, categoryId, syncBoth, readBoth } = await createTravelOnBoth();
    const fields = { name: 'Trips', icon: 'airplane', color: '#0E7490' };
    deviceB.stores.categories.saveCategory(categoryId, fields);
    await syncBoth();
    expect(readBoth(getListCounts)).toEqual(onBoth([['Trips', 2]]));
  });

  test('deleting it leaves no duplicate', async () => {
    const { deviceB, categoryId, syncBoth, readBoth } = await createTravelOnBoth();
    deviceB.stores.categories.deleteCategory(categoryId);
    await syncBoth();
    expect(readBoth(getListCounts)).toEqual(onBoth([]));
  });
});

test('delete, sync, Undo, sync: the item exists once on both', async () => {
  const { deviceA, listId, syncBoth, readBoth } = await startDevicePair();
  const undo = deviceA.deleteItem(listId, 'Tent');
  await syncBoth();
  undo();
  await syncBoth();
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(onBoth(['Tent', 'Map']));
});

test('lapse, edit on both, renew: everything merges', async () => {
  const { deviceA, deviceB, listId, syncBoth, readBoth, dumpCloud } = await startDevicePair();
  [deviceA, deviceB].forEach(device => device.setPro(false));
  deviceA.toggleItem(listId, 'Tent');
  deviceB.addItem(listId, 'Torch');
  await syncBoth();
  expect(dumpCloud()).not.toContain('Torch');
  [deviceA, deviceB].forEach(device => device.setPro(true));
  await syncBoth();
  expect(readBoth(device => device.getItemLabels(listId))).toEqual(
    onBoth(['[x] Tent', 'Map', 'Torch']),
  );
});

describe('a new device turns sync on', () => {
  const addThirdDevice = async () => {
    const { cloud, deviceA, listId } = await startDevicePair(['Tent', 'Map'], { maxPageSize: 1 });
    deviceA.toggleItem(listId, 'Map');
    await deviceA.syncNow();
    // The list is now the last change, so its items are pulled before it.
    deviceA.stores.lists.updateList(listId, { categoryId: deviceA.createCategory('Travel') });
    await deviceA.syncNow();
    return { deviceA, listId, newDevice: await startSyncDevice(cloud, 3) };
  };

  test('everything arrives', async () => {
    const { deviceA, newDevice } = await addThirdDevice();
    expect(newDevice.getRecords()).toEqual(deviceA.getRecords());
  });

  test('progress counts the items that arrived before their list', async () => {
    const { newDevice, listId } = await addThirdDevice();
    const progress = newDevice.stores.library.getState().progressByListId.get(listId);
    expect(progress).toEqual({ doneCount: 1, totalCount: 2 });
  });
});
