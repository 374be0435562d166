import { act } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../../../test/helpers/renderApp';
import { SINK_DELAY_MS } from '../../../hooks/listDetail/createRowOrderStore';
import { getItemTexts, renderList } from './renderList';

/** The list's Jest setup makes every row 100 points high. */
const getRowCenterY = rowIndex => 100 * rowIndex + 50;

/** Returns a function that sends one event of the gesture, at the centre of a row. */
const createGestureSender = testId => {
  const controller = createGestureController(testId);
  return (phase, rowIndex, x = 380) =>
    act(async () => controller[phase]({ x, y: getRowCenterY(rowIndex), velocityX: 0 }));
};

const startGesture = async (testId, rowIndex) => {
  const sendEvent = createGestureSender(testId);
  await sendEvent('begin', rowIndex);
  await sendEvent('activate', rowIndex);
  return sendEvent;
};

test('no row sinks until the finger has left the list', async () => {
  const { advanceTime } = await renderList();
  await pressControl('checkbox', 'Item 1');
  const sendEvent = createGestureSender('swipe-to-delete');
  await sendEvent('begin', 1);
  await advanceTime(10 * SINK_DELAY_MS);
  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Item 3']);

  await sendEvent('fail', 1);
  await advanceTime(SINK_DELAY_MS);
  expect(getItemTexts()).toEqual(['Item 2', 'Item 3', 'Item 1']);
});

test('a second swipe during the first one’s animation deletes both rows', async () => {
  const { advanceTime } = await renderList();
  for (const rowIndex of [0, 1]) {
    const sendEvent = await startGesture('swipe-to-delete', rowIndex);
    await sendEvent('end', rowIndex, 100);
  }
  await advanceTime(1000);

  expect(getItemTexts()).toEqual(['Item 3']);
});

test('a swipe that the system cancels deletes nothing', async () => {
  const { advanceTime } = await renderList();
  const sendEvent = await startGesture('swipe-to-delete', 0);
  await sendEvent('cancel', 0, 100);
  await advanceTime(1000);

  expect(getItemTexts()).toHaveLength(3);
});

test('a drag that the system cancels moves nothing', async () => {
  await renderList();
  const sendEvent = await startGesture('drag-by-handle', 0);
  await sendEvent('update', 2);
  await sendEvent('cancel', 2);

  expect(getItemTexts()).toEqual(['Item 1', 'Item 2', 'Item 3']);
});

test('a row lands under the pointer after sync deletes a row above it', async () => {
  const { stores, listId } = await renderList({ items: 5 });
  const [firstItemId] = stores.library.getState().itemsByListId.get(listId).keys();
  const sendEvent = await startGesture('drag-by-handle', 1);
  await act(async () => stores.items.deleteItem(listId, firstItemId));
  await sendEvent('update', 2);
  await sendEvent('end', 2);

  expect(getItemTexts()).toEqual(['Item 3', 'Item 4', 'Item 2', 'Item 5']);
});

test('a drag ends harmlessly if sync deletes the dragged row', async () => {
  const { stores, listId } = await renderList();
  const [firstItemId] = stores.library.getState().itemsByListId.get(listId).keys();
  const sendEvent = await startGesture('drag-by-handle', 0);
  await act(async () => stores.items.deleteItem(listId, firstItemId));
  await sendEvent('update', 1);
  await sendEvent('end', 1);

  expect(getItemTexts()).toEqual(['Item 2', 'Item 3']);
});
