import { millisecondsInDay } from 'date-fns/constants';
import { createSequentialIdGenerator } from '../../../../test/helpers/data/manualServices';
import { startDevice } from '../../../../test/helpers/data/TestDevice';

const NO_RECORDS = { categories: [], checklists: [], items: [] };

const importBackup = async ({ stores: { library } }, backup) =>
  library.commitRecords(await library.planBackupRestore(backup));

const setUpBackup = async () => {
  const source = await startDevice();
  const listId = source.createList('Trip', ['Tent', 'Map']);
  source.stores.lists.updateList(listId, { categoryId: source.createCategory('Travel') });
  const backup = source.getRecords();
  source.clock.advanceTime(1_000);
  const target = await startDevice({ idGenerator: createSequentialIdGenerator(1) });
  return { source, target, listId, backup };
};

test('an empty app gets equal records', async () => {
  const { target, backup } = await setUpBackup();
  await importBackup(target, backup);
  await target.restartApp();
  expect(target.getRecords()).toEqual(backup);
});

test('a second import plans nothing, also before any items are loaded', async () => {
  const { target, backup } = await setUpBackup();
  await importBackup(target, backup);
  await target.stores.persistence.flushWrites();
  target.killApp();
  await target.stores.loadData();
  expect(await target.stores.library.planBackupRestore(backup)).toEqual(NO_RECORDS);
});

test('newer edits and item deletions are kept', async () => {
  const { source, listId, backup } = await setUpBackup();
  source.renameItem(listId, 'Tent', 'Tarp');
  source.deleteItem(listId, 'Map');
  expect(await source.stores.library.planBackupRestore(backup)).toEqual(NO_RECORDS);
});

test('a list deleted since the backup returns with its newer title', async () => {
  const { source, listId, backup } = await setUpBackup();
  source.stores.lists.updateList(listId, { title: 'Camping' });
  source.stores.lists.deleteList(listId);
  await importBackup(source, backup);
  expect(source.getActiveTitles()).toEqual(['Camping']);
});

test('a purged list returns with its items', async () => {
  const { source, listId, backup } = await setUpBackup();
  source.stores.lists.deleteList(listId);
  source.clock.advanceTime(30 * millisecondsInDay);
  await source.runBackgroundTasks();
  expect(source.getItemLabels(listId)).toEqual([]);
  await importBackup(source, backup);
  expect(source.getRecords()).toEqual(backup);
});

test('Undo deletes what the import created', async () => {
  const { target, backup } = await setUpBackup();
  (await importBackup(target, backup))();
  const deleted = [{ deletedAt: expect.any(String) }];
  expect(target.getRecords()).toMatchObject({ categories: deleted, checklists: deleted });
});

test('import, Undo, import brings created records back', async () => {
  const { target, backup } = await setUpBackup();
  (await importBackup(target, backup))();
  await target.restartApp();
  await importBackup(target, backup);
  const live = { deletedAt: null };
  expect(target.getRecords()).toMatchObject({
    categories: [live],
    checklists: [live],
    items: [live, live],
  });
});

describe('a newer backup changes one item and adds another', () => {
  const importAndUndo = async () => {
    const { source, target, listId, backup } = await setUpBackup();
    await importBackup(target, backup);
    source.toggleItem(listId, 'Tent');
    source.addItem(listId, 'Torch');
    const newerBackup = source.getRecords();
    (await importBackup(target, newerBackup))();
    return { target, listId, newerBackup };
  };

  test('Undo reverts both', async () => {
    const { target, listId } = await importAndUndo();
    expect(target.getItemLabels(listId)).toEqual(['Tent', 'Map']);
  });

  test('importing again applies both, however often it was undone', async () => {
    const { target, listId, newerBackup } = await importAndUndo();
    (await importBackup(target, newerBackup))();
    await importBackup(target, newerBackup);
    expect(target.getItemLabels(listId)).toEqual(['[x] Tent', 'Map', 'Torch']);
  });
});

test('commitRecords keeps an edit that is newer than the given record', async () => {
  const { source, listId, backup } = await setUpBackup();
  source.renameItem(listId, 'Tent', 'Tarp');
  source.stores.library.commitRecords(backup);
  expect(source.getItemLabels(listId)).toEqual(['Tarp', 'Map']);
});

test.each([{ updatedAt: '2027-01-01' }, { checklistId: '../lists' }, { isPurged: true }])(
  'commitRecords refuses a whole batch with an item that has %j',
  async patch => {
    const { target, backup } = await setUpBackup();
    const records = { ...backup, items: [{ ...backup.items[0], ...patch }] };
    expect(() => target.stores.library.commitRecords(records)).toThrow('is not a valid item');
    expect(target.getRecords()).toEqual(NO_RECORDS);
  },
);
