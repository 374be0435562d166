import { millisecondsInDay } from 'date-fns/constants';
import { startDevice } from '../../../../test/helpers/data/TestDevice';

const setUpList = async () => {
  const device = await startDevice();
  const openAppAfter = async dayCount => {
    device.clock.advanceTime(dayCount * millisecondsInDay);
    await device.restartApp();
    await device.runBackgroundTasks();
    await device.stores.persistence.flushWrites();
  };
  return { device, openAppAfter, listId: device.createList('Trip', ['Tent', 'Map']) };
};

test('a deleted list is kept until its 30th day ends', async () => {
  const { device, listId, openAppAfter } = await setUpList();
  device.stores.lists.deleteList(listId);
  await openAppAfter(29.9);
  expect(device.getDeletedTitles()).toEqual(['Trip']);
  expect(device.stores.library.getDaysUntilPurge(listId)).toBe(1);
});

test('a device that never synced keeps nothing of a purged list', async () => {
  const { device, listId, openAppAfter } = await setUpList();
  device.stores.lists.deleteList(listId);
  await openAppAfter(30);
  expect([...device.storage.values]).toEqual([]);
});

test('deleted items and categories are purged, and live records stay', async () => {
  const { device, listId, openAppAfter } = await setUpList();
  device.deleteItem(listId, 'Tent');
  device.stores.categories.deleteCategory(device.createCategory('Travel'));
  await openAppAfter(30);
  expect(device.getRecords()).toMatchObject({
    categories: [],
    checklists: [{ title: 'Trip' }],
    items: [{ text: 'Map' }],
  });
});

test('a change inside a deleted list restarts its 30 days', async () => {
  const { device, listId, openAppAfter } = await setUpList();
  device.stores.lists.deleteList(listId);
  await openAppAfter(20);
  device.toggleItem(listId, 'Map');
  await openAppAfter(20);
  expect(device.stores.library.getDaysUntilPurge(listId)).toBe(10);
});

test('a restored list is not purged', async () => {
  const { device, listId, openAppAfter } = await setUpList();
  device.stores.lists.deleteList(listId);
  device.stores.lists.restoreList(listId);
  await openAppAfter(40);
  expect(device.getItemLabels(listId)).toEqual(['Tent', 'Map']);
});
