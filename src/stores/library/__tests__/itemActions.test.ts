import { range } from 'es-toolkit';
import { startDevice } from '../../../../test/helpers/data/TestDevice';

const setUpList = async (texts = ['A', 'B', 'C', 'D', 'E']) => {
  const device = await startDevice();
  const listId = device.createList('Letters', texts);
  const getId = text => device.getItemId(listId, text);
  const getLabels = () => device.getItemLabels(listId);
  return { device, listId, items: device.stores.items, getId, getLabels };
};

const createTexts = count => range(count).map(index => `Item ${index + 1}`);

describe('order', () => {
  test('a drag survives an edit, a tick and a restart', async () => {
    const { device, listId, items, getId, getLabels } = await setUpList();
    items.reorderItem(listId, getId('E'), null);
    device.renameItem(listId, 'B', 'B2');
    device.toggleItem(listId, 'C');
    device.toggleItem(listId, 'C');
    await device.restartApp();
    expect(getLabels()).toEqual(['E', 'A', 'B2', 'C', 'D']);
  });

  test('Uncheck all leaves the manual order', async () => {
    const { device, listId, items, getLabels } = await setUpList();
    device.toggleItem(listId, 'C');
    device.toggleItem(listId, 'A');
    items.uncheckAllItems(listId);
    expect(getLabels()).toEqual(['A', 'B', 'C', 'D', 'E']);
  });

  test('Sort A–Z ignores case and orders numbers by value', async () => {
    const { listId, items, getLabels } = await setUpList(['pear', '10 eggs', 'Apple', '2 eggs']);
    items.sortItemsAlphabetically(listId);
    expect(getLabels()).toEqual(['2 eggs', '10 eggs', 'Apple', 'pear']);
  });
});

describe('Undo', () => {
  test('returns the last deleted item to its position', async () => {
    const { device, listId, getLabels } = await setUpList();
    device.deleteItem(listId, 'A');
    const undo = device.deleteItem(listId, 'B');
    undo();
    expect(getLabels()).toEqual(['B', 'C', 'D', 'E']);
  });

  test.each(['uncheckAllItems', 'clearCompletedItems', 'sortItemsAlphabetically'])(
    'reverts %s',
    async action => {
      const { device, listId, items, getLabels } = await setUpList(['B', 'C', 'A']);
      device.toggleItem(listId, 'C');
      const undo = items[action](listId);
      expect(getLabels()).not.toEqual(['B', '[x] C', 'A']);
      undo();
      expect(getLabels()).toEqual(['B', '[x] C', 'A']);
    },
  );

  test('keeps an edit made after the action', async () => {
    const { device, listId, items, getLabels } = await setUpList(['A']);
    device.toggleItem(listId, 'A');
    const undo = items.uncheckAllItems(listId);
    device.renameItem(listId, 'A', 'A2');
    undo();
    expect(getLabels()).toEqual(['[x] A2']);
  });

  test('removes added items', async () => {
    const { device, listId, getLabels } = await setUpList(['A']);
    device.addItem(listId, 'B').undo();
    expect(getLabels()).toEqual(['A']);
  });

  test('is not blocked by the free limit', async () => {
    const { device, listId, getLabels } = await setUpList(createTexts(30));
    const undo = device.deleteItem(listId, 'Item 1');
    device.addItem(listId, 'Replacement');
    undo();
    expect(getLabels()).toHaveLength(31);
  });
});

describe('free limit', () => {
  test('addItems adds what fits and reports the limit', async () => {
    const { listId, items, getLabels } = await setUpList(createTexts(29));
    const result = items.addItems(listId, [
      { text: 'Fits', done: true },
      { text: 'Over', done: false },
    ]);
    expect(result).toMatchObject({ addedIds: [expect.any(String)], blockedBy: 'items' });
    expect(getLabels().at(-1)).toBe('[x] Fits');
  });

  test('after a lapse, a long list stays editable but cannot grow', async () => {
    const device = await startDevice({ isPro: true });
    const listId = device.createList('Long', createTexts(40));
    device.setPro(false);
    device.toggleItem(listId, 'Item 40');
    expect(device.addItem(listId, 'Over').blockedBy).toBe('items');
    expect(device.getItemLabels(listId).at(-1)).toBe('[x] Item 40');
  });

  test('a move to a full list is blocked and keeps the item', async () => {
    const { device, listId, items, getId, getLabels } = await setUpList(['A']);
    const fullListId = device.createList('Full', createTexts(30));
    const result = await items.moveItemToList(listId, getId('A'), fullListId);
    expect(result).toEqual({ blockedBy: 'items' });
    expect(getLabels()).toEqual(['A']);
  });
});

describe('moveItemToList', () => {
  const moveTickedItem = async () => {
    const { device, listId, items, getId } = await setUpList(['A', 'B']);
    const targetId = device.createList('Target', ['X']);
    device.toggleItem(listId, 'A');
    const { undo } = await items.moveItemToList(listId, getId('A'), targetId);
    return { undo, getBothLists: () => [listId, targetId].map(id => device.getItemLabels(id)) };
  };

  test('appends the item with its tick', async () => {
    const { getBothLists } = await moveTickedItem();
    expect(getBothLists()).toEqual([['B'], ['X', '[x] A']]);
  });

  test('has one Undo for both lists', async () => {
    const { undo, getBothLists } = await moveTickedItem();
    undo();
    expect(getBothLists()).toEqual([['[x] A', 'B'], ['X']]);
  });
});

test('progress counts non-deleted items', async () => {
  const { device, listId } = await setUpList();
  device.toggleItem(listId, 'A');
  device.toggleItem(listId, 'B');
  device.deleteItem(listId, 'B');
  const progress = device.stores.library.getState().progressByListId.get(listId);
  expect(progress).toEqual({ doneCount: 1, totalCount: 4 });
});

test('a tick keeps the identity of the lists map and of other items', async () => {
  const { device, listId } = await setUpList();
  const { lists } = device.stores.library.getState();
  const otherItem = device.getItems(listId)[1];
  device.toggleItem(listId, 'A');
  expect(device.stores.library.getState().lists).toBe(lists);
  expect(device.getItems(listId)[1]).toBe(otherItem);
});

test.each([
  ['blank', '  '],
  ['too long', 'x'.repeat(201)],
])('a batch with a %s text is refused whole', async (_name, text) => {
  const { listId, items, getLabels } = await setUpList(['A']);
  const fields = ['Valid', text].map(value => ({ text: value, done: false }));
  expect(() => items.addItems(listId, fields)).toThrow(RangeError);
  expect(getLabels()).toEqual(['A']);
});
