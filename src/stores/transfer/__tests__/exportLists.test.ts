import { startDevice } from '../../../../test/helpers/data/TestDevice';
import { readFixture } from '../../../domain/import/__tests__/support';
import { createPickedFile, importFiles, runExport } from './support';

let device;

beforeEach(async () => {
  device = await startDevice({ isPro: true });
});

const exportBackup = async request =>
  JSON.parse((await runExport(device, request)).files[0].content);

const restartWithoutItems = async () => {
  await device.stores.persistence.flushWrites();
  device.killApp();
  await device.stores.loadData();
};

describe('the version 1 fixture', () => {
  const content = readFixture('backup-v1.json');
  const { categories, checklists, items } = JSON.parse(content);

  beforeEach(() => importFiles(device, [createPickedFile('backup.json', content)]));

  test('is exported with the same records and no other field', async () => {
    expect(await exportBackup()).toEqual({
      schemaVersion: 1,
      exportedAt: '2027-01-15T09:00:00.000Z',
      categories,
      checklists,
      items,
      settings: device.stores.settings.getState(),
    });
  });

  test('is exported as text with a box on each item line', async () => {
    const { files } = await runExport(device, { format: 'text' });

    expect(files[0].content).toBe(readFixture('import/Export.txt'));
  });
});

test.each([
  ['both', ['Home Garden.json', 'Home Garden.txt']],
  ['backup', ['Home Garden.json']],
  ['text', ['Home Garden.txt']],
])('the format %s shares %j', async (format, expectedNames) => {
  const { files } = await runExport(device, { format, listId: device.createList('Home/Garden') });

  expect(files.map(file => file.name)).toEqual(expectedNames);
});

test('an export of one list holds only its items and category', async () => {
  const listId = device.createList('Trip', ['Tent']);
  device.stores.lists.updateList(listId, { categoryId: device.createCategory('Travel') });
  device.createCategory('Private');
  device.createList('Other', ['Milk']);

  expect(await exportBackup({ listId })).toMatchObject({
    categories: [{ name: 'Travel' }],
    checklists: [{ title: 'Trip' }],
    items: [{ text: 'Tent' }],
  });
});

test('deleted lists and items are omitted', async () => {
  device.deleteItem(device.createList('Trip', ['Tent', 'Stove']), 'Stove');
  device.stores.lists.deleteList(device.createList('Old', ['Milk']));

  expect(await exportBackup()).toMatchObject({
    checklists: [{ title: 'Trip' }],
    items: [{ text: 'Tent' }],
  });
});

test('a list in a deleted category has a null categoryId', async () => {
  const categoryId = device.createCategory('Travel');
  device.stores.lists.updateList(device.createList('Trip'), { categoryId });
  device.stores.categories.deleteCategory(categoryId);

  expect(await exportBackup()).toMatchObject({
    categories: [],
    checklists: [{ categoryId: null }],
  });
});

test('a list in an unknown category has a null categoryId', async () => {
  device.stores.lists.updateList(device.createList('Trip'), { categoryId: 'unknown' });

  expect(await exportBackup()).toMatchObject({ checklists: [{ categoryId: null }] });
});

test('a lapsed subscription shares nothing', async () => {
  device.createList('Trip');
  device.setPro(false);

  expect(await runExport(device)).toEqual({ result: 'proRequired', files: [] });
});

describe('items that are not loaded yet', () => {
  beforeEach(async () => {
    device.createList('Trip', ['Tent']);
    await restartWithoutItems();
  });

  test('are loaded and exported', async () => {
    expect(await exportBackup()).toMatchObject({ items: [{ text: 'Tent' }] });
  });

  test('stop the export if their read fails', async () => {
    device.storage.faults = { beforeCall: () => Promise.reject(new Error('I/O error')) };

    expect(await runExport(device)).toEqual({ result: 'loadFailed', files: [] });
  });

  test('stop the export if they are corrupt', async () => {
    device.storage.faults = { transformRead: () => '{' };

    expect(await runExport(device)).toEqual({ result: 'unreadableData', files: [] });
  });

  test('are omitted if they are corrupt and the user agrees', async () => {
    device.storage.faults = { transformRead: () => '{' };

    expect(await exportBackup({ allowsIncompleteData: true })).toMatchObject({
      checklists: [{ title: 'Trip' }],
      items: [],
    });
  });
});
