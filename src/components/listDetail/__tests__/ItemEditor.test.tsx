import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, typeInField } from '../../../../test/helpers/renderApp';
import { getItemTexts, openFirstList, renderList, submitField } from './renderList';

const OVERLONG_TEXT = 'a'.repeat(201);

const getEditor = () => screen.getByLabelText('Item text');

const startEditing = async (text, size) => {
  const rendered = await renderList(size);
  await pressButton('Edit Item 1');
  await typeInField('Item text', text);
  return rendered;
};

test.each([
  ['Return', () => fireEventAsync(getEditor(), 'submitEditing')],
  ['blur', () => fireEventAsync(getEditor().parent, 'blur')],
  ['a tap on another item', () => pressButton('Edit Item 2')],
  ['leaving the list', () => pressButton('Back').then(openFirstList)],
])('an edit is saved on %s', async (_trigger, endEdit) => {
  await startEditing('Tent');
  await endEdit();

  expect(await screen.findByRole('checkbox', { name: 'Tent' })).toBeOnTheScreen();
});

test('going to the background saves the edit and keeps the editor open', async () => {
  const { services } = await startEditing('Tent');
  await act(async () => services.lifecycle.setForeground(false));

  expect(getItemTexts()).toContain('Tent');
  expect(getEditor()).toHaveDisplayValue('Tent');
});

test('an untouched editor does not overwrite a change from another device', async () => {
  const { stores, listId } = await renderList();
  await pressButton('Edit Item 1');
  const [itemId] = stores.library.getState().itemsByListId.get(listId).keys();
  await act(async () => stores.items.setItemText(listId, itemId, 'Synced'));
  await pressButton('Done');

  expect(getItemTexts()).toContain('Synced');
});

test('blank text keeps the item, and says so', async () => {
  await startEditing('');
  await submitField('Item text', '  ');

  expect(getItemTexts()).toContain('Item 1');
  expect(screen.getByText("An item can't be empty, so “Item 1” was kept")).toBeOnTheScreen();
});

test('text over the limit stays in the editor with the limit shown', async () => {
  await startEditing(OVERLONG_TEXT);
  await pressButton('Edit Item 2');

  expect(getEditor()).toHaveDisplayValue(OVERLONG_TEXT);
  expect(screen.getByText('Keep it to 200 characters.')).toBeOnTheScreen();
});

test('leaving with text over the limit asks first', async () => {
  await startEditing(OVERLONG_TEXT);
  await pressButton('Back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('Undo of Delete restores the item with its edited text', async () => {
  await startEditing('Tent');
  await pressButton('Delete');
  expect(getItemTexts()).toEqual(['Item 2', 'Item 3']);
  await pressButton('Undo');

  expect(getItemTexts()).toEqual(['Tent', 'Item 2', 'Item 3']);
});

test('moving an item to a full list opens the Paywall and keeps the item', async () => {
  await startEditing('Tent', { lists: 2, items: 30 });
  await pressButton('Move to another list');
  await pressButton('List 2');
  await screen.findByRole('heading', { name: 'Listwren Pro' });

  expect(screen.getByLabelText('Tent', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a target list beyond the first rows is found by search', async () => {
  await startEditing('Tent', { lists: 25, items: 1 });
  await pressButton('Move to another list');
  await typeInField('Find a list', '25');
  await pressButton('List 25');

  expect(await screen.findByText('Moved to “List 25”')).toBeOnTheScreen();
});
