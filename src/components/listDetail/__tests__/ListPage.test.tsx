import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { pressButton, pressControl } from '../../../../test/helpers/renderApp';
import { chooseMenuOption, getCheckbox, getItemTexts, renderList, submitField } from './renderList';

/** Returns a `configureServices` that sends reads of items through `readItems`. */
const interceptItemReads =
  readItems =>
  ({ storage }) => {
    const { getMany } = storage;
    storage.getMany = keys =>
      keys[0]?.startsWith('items/') ? readItems(() => getMany(keys)) : getMany(keys);
  };

test('an empty list shows 0/0 and no bar', async () => {
  await renderList({ items: 0 });

  expect(screen.getByText('No items yet')).toBeOnTheScreen();
  expect(screen.getByText('0/0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('0 of 0 done')).not.toBeOnTheScreen();
});

test('a slow read shows a spinner and no add field', async () => {
  await renderList({ configureServices: interceptItemReads(() => new Promise(() => {})) });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add an item')).not.toBeOnTheScreen();
});

test('a failed read is shown and can be retried', async () => {
  const readItems = jest.fn().mockRejectedValue(new Error('Read failed.'));
  await renderList({ configureServices: interceptItemReads(readItems) });
  await screen.findByText("Couldn't open this list");
  readItems.mockImplementation(readStoredItems => readStoredItems());
  await pressButton('Try again');

  expect(getItemTexts()).toHaveLength(3);
});

test('an archived list is editable and offers Unarchive', async () => {
  const { stores, listId } = await renderList();
  await act(async () => stores.lists.archiveList(listId));
  await submitField('Add an item', 'Tent');
  await pressButton('Unarchive');

  expect(getItemTexts()).toContain('Tent');
  expect(screen.queryByText('This list is archived.')).not.toBeOnTheScreen();
});

test('a list deleted while it is open is read-only until it is restored', async () => {
  const { stores, listId } = await renderList();
  await act(async () => stores.lists.deleteList(listId));
  expect(getCheckbox('Item 1')).toBeDisabled();
  expect(screen.queryByLabelText('Add an item')).not.toBeOnTheScreen();

  await pressButton('Restore');
  expect(getCheckbox('Item 1')).toBeEnabled();
});

test('a list purged while it is open says that it is gone', async () => {
  const { services, stores, listId } = await renderList();
  await act(async () => {
    stores.lists.deleteList(listId);
    services.lifecycle.setForeground(false);
    services.clock.shiftTime(31 * millisecondsInDay);
    services.lifecycle.setForeground(true);
  });

  expect(await screen.findByText('This list is gone')).toBeOnTheScreen();
});

test.each([
  ['Uncheck all', '0/3'],
  ['Clear completed', '0/1'],
])('one Undo reverts %s', async (optionName, expectedProgress) => {
  await renderList();
  await pressControl('checkbox', 'Item 1');
  await pressControl('checkbox', 'Item 2');
  await chooseMenuOption(optionName);
  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText('2/3')).toBeOnTheScreen();
});

test('one Undo reverts Sort A–Z', async () => {
  await renderList({ items: 2 });
  await submitField('Add an item', 'Axe');
  await chooseMenuOption('Sort A–Z');
  expect(getItemTexts()).toEqual(['Axe', 'Item 1', 'Item 2']);

  await pressButton('Undo');
  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Axe']);
});

test.each(['Suggest more', 'Export'])('%s on a full free list opens the Paywall', async name => {
  await renderList({ items: 30 });
  await chooseMenuOption(name);

  expect(await screen.findByRole('heading', { name: 'Listwren Pro' })).toBeOnTheScreen();
});

test.each(['Archive', 'Delete'])('%s returns to Home with an Undo', async optionName => {
  await renderList();
  await chooseMenuOption(optionName);
  await screen.findByRole('heading', { name: 'Listwren' });
  expect(screen.queryByLabelText('List menu for List 1')).not.toBeOnTheScreen();
  await pressButton('Undo');

  expect(screen.getByLabelText('List menu for List 1')).toBeOnTheScreen();
});
