import { range } from 'es-toolkit';
import { startDevice } from '../../../../test/helpers/data/TestDevice';

const createLists = (device, count) =>
  range(count).map(index => device.createList(`List ${index}`));

test('new lists go first, and a tick does not move one', async () => {
  const device = await startDevice();
  const olderId = device.createList('Older', ['Milk']);
  device.createList('Newer');
  device.toggleItem(olderId, 'Milk');
  expect(device.getActiveTitles()).toEqual(['Newer', 'Older']);
});

test('a new list takes the default style and sinks completed items', async () => {
  const device = await startDevice();
  device.stores.settings.updateState({ defaultStyle: 'compact' });
  device.createList('  Groceries ');
  expect(device.getRecords().checklists).toMatchObject([
    { title: 'Groceries', style: 'compact', sinkCompleted: true },
  ]);
});

test.each([{ title: ' ' }, { title: 'x'.repeat(81) }, { title: 'Trip', note: 'x'.repeat(501) }])(
  'invalid fields create no list (%#)',
  async fields => {
    const device = await startDevice();
    expect(() => device.stores.lists.createList(fields)).toThrow(RangeError);
    expect(device.getActiveTitles()).toEqual([]);
  },
);

test('saving unchanged fields is not an edit', async () => {
  const device = await startDevice();
  const listId = device.createList('Trip');
  const { lists } = device.stores.library.getState();
  device.stores.lists.updateList(listId, { title: 'Trip', note: '' });
  expect(device.stores.library.getState().lists).toBe(lists);
});

test('a duplicate has the items unticked, and the original is unchanged', async () => {
  const device = await startDevice();
  const listId = device.createList('Trip', ['A', 'B', 'C']);
  device.toggleItem(listId, 'A');
  device.deleteItem(listId, 'C');
  const copy = await device.stores.lists.duplicateList(listId);
  expect(device.getActiveTitles()).toEqual(['Trip (copy)', 'Trip']);
  expect(device.getItemLabels(copy.listId)).toEqual(['A', 'B']);
  expect(device.getItemLabels(listId)).toEqual(['[x] A', 'B']);
});

test('creation listeners hear of new and duplicated lists', async () => {
  const device = await startDevice();
  const sources = [];
  device.stores.lists.subscribeToCreation(list => sources.push(list.source));
  await device.stores.lists.duplicateList(device.createList('Trip'));
  expect(sources).toEqual(['manual', 'duplicate']);
});

test('deleting a list leaves its items untouched', async () => {
  const device = await startDevice();
  const listId = device.createList('Trip', ['Tent']);
  const { items } = device.getRecords();
  device.stores.lists.deleteList(listId);
  expect(device.getRecords().items).toEqual(items);
});

test('the most recently deleted list comes first', async () => {
  const device = await startDevice();
  const [firstId, secondId] = createLists(device, 2);
  device.stores.lists.deleteList(secondId);
  device.clock.advanceTime(1_000);
  device.stores.lists.deleteList(firstId);
  expect(device.getDeletedTitles()).toEqual(['List 0', 'List 1']);
});

describe('at the free limit of 5 active lists', () => {
  const fillLimit = async () => {
    const device = await startDevice();
    const { lists } = device.stores;
    const [archivedId, deletedId] = createLists(device, 2);
    lists.archiveList(archivedId);
    const undoDeletion = lists.deleteList(deletedId);
    createLists(device, 5);
    return { device, lists, archivedId, deletedId, undoDeletion };
  };

  test.each([
    ['creating', ({ lists }) => lists.createList({ title: 'Sixth' })],
    ['duplicating', ({ lists, archivedId }) => lists.duplicateList(archivedId)],
    ['unarchiving', ({ lists, archivedId }) => lists.unarchiveList(archivedId)],
    ['restoring', ({ lists, deletedId }) => lists.restoreList(deletedId)],
  ])('%s is blocked', async (_name, runAction) => {
    const setup = await fillLimit();
    expect(await runAction(setup)).toEqual({ blockedBy: 'lists' });
    expect(setup.device.getActiveTitles()).toHaveLength(5);
  });

  test('restoring a list into the archive is allowed', async () => {
    const { lists, archivedId } = await fillLimit();
    lists.deleteList(archivedId);
    expect(lists.restoreList(archivedId)).toEqual({ blockedBy: null });
  });

  test('Undo is allowed', async () => {
    const { device, undoDeletion } = await fillLimit();
    undoDeletion();
    expect(device.getActiveTitles()).toHaveLength(6);
  });

  test('Pro lifts the limit', async () => {
    const { device, lists } = await fillLimit();
    device.setPro(true);
    expect(lists.checkNewList()).toBeNull();
  });
});

test('after a lapse, a list of over 30 items cannot be duplicated', async () => {
  const device = await startDevice({ isPro: true });
  const listId = device.createList('Long', range(31).map(String));
  device.setPro(false);
  expect(await device.stores.lists.duplicateList(listId)).toEqual({ blockedBy: 'items' });
});
