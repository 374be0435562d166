import { fireEventAsync, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../../../../test/helpers/renderApp';
import { SINK_DELAY_MS } from '../../../hooks/listDetail/createRowOrderStore';
import * as itemLabelModule from '../ItemLabel';
import { chooseMenuOption, getCheckbox, getItemTexts, renderList } from './renderList';

const tickItem = name => pressControl('checkbox', name);

const runAccessibilityAction = (name, actionName) =>
  fireEventAsync(getCheckbox(name), 'accessibilityAction', { nativeEvent: { actionName } });

test('a tick re-renders only its own row', async () => {
  const renderLabel = jest.spyOn(itemLabelModule, 'ItemLabel');
  const { stores, listId } = await renderList();
  const [, secondItemId] = stores.library.getState().itemsByListId.get(listId).keys();
  renderLabel.mockClear();
  await tickItem('Item 2');

  expect(renderLabel.mock.calls.map(([props]) => props.itemId)).toEqual([secondItemId]);
});

test('a tick gives haptic feedback', async () => {
  const { services } = await renderList();
  await tickItem('Item 1');

  expect(services.haptics.triggerFeedback).toHaveBeenCalledWith('toggle');
});

test('rows sink only once the delay after the last tick has passed', async () => {
  const { advanceTime } = await renderList();
  await tickItem('Item 1');
  await advanceTime(SINK_DELAY_MS - 1);
  await tickItem('Item 2');
  await advanceTime(SINK_DELAY_MS - 1);
  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Item 3']);

  await advanceTime(1);
  expect(getItemTexts()).toEqual(['Item 3', 'Item 1', 'Item 2']);
});

test('no row sinks while a finger scrolls the list', async () => {
  const { advanceTime } = await renderList();
  await tickItem('Item 1');
  await fireEventAsync(screen.getByTestId('item-rows'), 'scrollBeginDrag');
  await advanceTime(10 * SINK_DELAY_MS);

  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Item 3']);
});

test('a ticked row stays in position when sinking is off', async () => {
  const { advanceTime } = await renderList();
  await chooseMenuOption('Edit list');
  await pressControl('switch', 'Move ticked items to the bottom');
  await pressButton('Save');
  await tickItem('Item 1');
  await advanceTime(SINK_DELAY_MS);

  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Item 3']);
});

test('an item in a numbered list keeps its number when it sinks', async () => {
  const { advanceTime } = await renderList();
  await chooseMenuOption('Edit list');
  await pressControl('radio', 'Numbered');
  await pressButton('Save');
  await tickItem('Item 1');
  await advanceTime(SINK_DELAY_MS);

  expect(screen.getByLabelText('Edit Item 1')).toHaveTextContent('1.Item 1');
});

test('a long list renders only the rows near the viewport', async () => {
  await renderList({ items: 2000 });

  expect(getItemTexts().length).toBeLessThan(40);
});

test.each([
  ['top', ['Item 3', 'Item 1', 'Item 2', 'Item 4', 'Item 5']],
  ['up', ['Item 1', 'Item 3', 'Item 2', 'Item 4', 'Item 5']],
  ['down', ['Item 1', 'Item 2', 'Item 4', 'Item 3', 'Item 5']],
  ['bottom', ['Item 1', 'Item 2', 'Item 4', 'Item 5', 'Item 3']],
  ['delete', ['Item 1', 'Item 2', 'Item 4', 'Item 5']],
])('a screen reader can run the "%s" action on a row', async (actionName, expectedTexts) => {
  await renderList({ items: 5 });
  expect(getCheckbox('Item 3').props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  await runAccessibilityAction('Item 3', actionName);

  expect(getItemTexts()).toEqual(expectedTexts);
});

test('a tap on the drag handle offers only the moves that are possible', async () => {
  await renderList();
  await pressButton('Reorder Item 1');
  expect(screen.queryByLabelText('Move up')).not.toBeOnTheScreen();
  await pressButton('Move to bottom');

  expect(getItemTexts()).toEqual(['Item 2', 'Item 3', 'Item 1']);
});
