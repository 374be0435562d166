import { startDevice } from '../../../../test/helpers/data/TestDevice';

const setUpLibrary = async () => {
  const device = await startDevice();
  const { library, lists } = device.stores;
  const pastId = device.createList('Dinner', ['Oat milk', 'Crème fraîche', 'Mint', 'Salami']);
  const currentId = device.createList('Café run', ['Tea']);
  lists.updateList(currentId, { note: 'Before\nFriday' });
  return {
    device,
    pastId,
    currentId,
    search: query =>
      library.searchLists(query).map(({ list, matchedItem }) => [list.title, matchedItem?.text]),
    suggest: text => library.getSuggestions(currentId, text).map(suggestion => suggestion.text),
  };
};

describe('searchLists', () => {
  test.each([
    ['CAFE', [['Café run', undefined]]],
    ['before friday', [['Café run', undefined]]],
    ['creme FRAI', [['Dinner', 'Crème fraîche']]],
    ['sálami', [['Dinner', 'Salami']]],
    ['mint salami', []],
    ['  ', []],
  ])('"%s" finds %j', async (query, expected) => {
    const { search } = await setUpLibrary();
    expect(search(query)).toEqual(expected);
  });

  test.each([
    ['archiveList', 1],
    ['deleteList', 0],
  ])('after %s, the list is found %i times', async (action, count) => {
    const { device, pastId, search } = await setUpLibrary();
    device.stores.lists[action](pastId);
    expect(search('mint')).toHaveLength(count);
  });

  test('skips an item deleted since the last search', async () => {
    const { device, pastId, search } = await setUpLibrary();
    expect(search('mi')).toEqual([['Dinner', 'Oat milk']]);
    device.deleteItem(pastId, 'Oat milk');
    expect(search('mi')).toEqual([['Dinner', 'Mint']]);
  });

  test('finds text edited since the last search', async () => {
    const { device, pastId, search } = await setUpLibrary();
    expect(search('basil')).toEqual([]);
    device.renameItem(pastId, 'Mint', 'Basil');
    expect(search('basil')).toEqual([['Dinner', 'Basil']]);
  });
});

describe('getSuggestions', () => {
  test('matches the start of an item before the start of a later word', async () => {
    const { suggest } = await setUpLibrary();
    expect(suggest('mi')).toEqual(['Mint', 'Oat milk']);
  });

  test('offers a text once, whatever its case', async () => {
    const { device, suggest } = await setUpLibrary();
    device.createList('Garden', ['MINT']);
    expect(suggest('min')).toEqual(['MINT']);
  });

  test('omits what is already unticked in the list', async () => {
    const { device, currentId, suggest } = await setUpLibrary();
    device.addItem(currentId, 'mint');
    expect(suggest('mi')).toEqual(['Oat milk']);
  });

  test('puts the ticked item with exactly the typed text first', async () => {
    const { device, currentId } = await setUpLibrary();
    const fields = ['Mint sauce', 'Mint'].map(text => ({ text, done: true }));
    const { addedIds } = device.stores.items.addItems(currentId, fields);
    expect(device.stores.library.getSuggestions(currentId, 'mint')).toEqual([
      { text: 'Mint', tickedItemId: addedIds[1] },
      { text: 'Mint sauce', tickedItemId: addedIds[0] },
    ]);
  });

  test('keeps a cleared item, and drops one that was deleted unticked', async () => {
    const { device, pastId, suggest } = await setUpLibrary();
    device.toggleItem(pastId, 'Mint');
    device.stores.items.clearCompletedItems(pastId);
    device.deleteItem(pastId, 'Oat milk');
    expect(suggest('mi')).toEqual(['Mint']);
  });

  test('offers nothing for blank text', async () => {
    const { suggest } = await setUpLibrary();
    expect(suggest(' ')).toEqual([]);
  });
});
