import { startDevice } from '../../../../test/helpers/data/TestDevice';
import { getCategoryIndex } from '../../../domain/categories';

const setUpCategory = async () => {
  const device = await startDevice();
  return {
    device,
    categoryId: device.createCategory('été'),
    saveName: (id, name) =>
      device.stores.categories.saveCategory(id, { name, icon: 'sunny', color: '#965B06' }),
    getIndex: () => getCategoryIndex(device.stores.library.getState().categories),
  };
};

test.each([
  ['ÉTÉ', 'duplicate'],
  [' e\u0301te\u0301 ', 'duplicate'],
  ['  ', 'empty'],
  ['x'.repeat(31), 'tooLong'],
  ['ete', null],
  ['🏖️'.repeat(30), null],
])('adding "%s" beside "été" gives the error %s', async (name, error) => {
  const { saveName } = await setUpCategory();
  expect(saveName(null, name).error).toBe(error);
});

test('a category can change the case of its own name', async () => {
  const { categoryId, saveName, getIndex } = await setUpCategory();
  saveName(categoryId, 'Été');
  expect(getIndex().visibleCategories).toMatchObject([{ id: categoryId, name: 'Été' }]);
});

test('the name of a deleted category is free again', async () => {
  const { device, categoryId, saveName } = await setUpCategory();
  device.stores.categories.deleteCategory(categoryId);
  expect(saveName(null, 'été').error).toBeNull();
});

test('deleting a category makes its lists uncategorized without editing them', async () => {
  const { device, categoryId, getIndex } = await setUpCategory();
  device.stores.lists.createList({ title: 'Beach', categoryId });
  const { lists } = device.stores.library.getState();
  device.stores.categories.deleteCategory(categoryId);
  expect(getIndex().findCategory(categoryId)).toBeNull();
  expect(device.stores.library.getState().lists).toBe(lists);
});
