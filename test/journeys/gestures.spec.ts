import {
  addItems,
  chooseListMenuOption,
  createList,
  getButton,
  getCard,
  getCheckbox,
  getField,
  pressButton,
  restartApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createAlphabetList,
  createMixedTexts,
  expectItems,
  getItemTextAt,
  getScrollOffset,
  openSeededList,
  pasteItems,
  startEditing,
} from './support/items';
import {
  dragItem,
  dropRow,
  getCenter,
  POINTER_TYPES,
  pressDragHandle,
  pressPointer,
  swipeItem,
} from './support/pointer';

const TOP_EDGE_Y = 100;
const MIDDLE_Y = 420;
const BOTTOM_EDGE_Y = 790;

for (const pointerType of POINTER_TYPES) {
  test(`a ${pointerType} drag moves a row`, async ({ page }) => {
    await createAlphabetList(page);
    await dragItem(page, 'A', 'D', pointerType);

    await expectItems(page, ['B', 'C', 'D', 'A', 'E']);
  });

  test(`a ${pointerType} swipe deletes a row only if it is long enough`, async ({ page }) => {
    await createAlphabetList(page);
    await swipeItem(page, 'A', { pointerType, distance: 40 });
    await swipeItem(page, 'C', { pointerType });

    await expectItems(page, ['A', 'B', 'D', 'E']);
    await expect(getField(page, 'Item text')).toBeHidden();
  });
}

test('a dragged order survives an edit, a tick, an untick and a restart', async ({ page }) => {
  await createAlphabetList(page);
  await dragItem(page, 'E', 'A');
  await startEditing(page, 'B', 'B2');
  await page.keyboard.press('Enter');
  await getCheckbox(page, 'C').click();
  await expectItems(page, ['E', 'A', 'B2', 'D', 'C']);
  await getCheckbox(page, 'C').click();
  await restartApp(page);
  await getCard(page, 'Letters').click();

  await expectItems(page, ['E', 'A', 'B2', 'C', 'D']);
});

test('Undo after two swipes restores the second row to its position', async ({ page }) => {
  await createAlphabetList(page);
  await swipeItem(page, 'A');
  await expectItems(page, ['B', 'C', 'D', 'E']);
  await swipeItem(page, 'B');
  await page.getByText('Deleted “B”').waitFor();
  await pressButton(page, 'Undo');

  await expectItems(page, ['B', 'C', 'D', 'E']);
});

test('a drag lands correctly after an add and an Undo', async ({ page }) => {
  await createAlphabetList(page);
  await swipeItem(page, 'B');
  await pressButton(page, 'Undo');
  await addItems(page, ['F']);
  await dragItem(page, 'F', 'B');

  await expectItems(page, ['A', 'F', 'B', 'C', 'D', 'E']);
});

test('a swipe finds its row after a new note has pushed the rows down', async ({ page }) => {
  await createAlphabetList(page);
  await chooseListMenuOption(page, 'Edit list');
  await getField(page, 'Note').fill('One\nTwo\nThree');
  await pressButton(page, 'Save');
  await swipeItem(page, 'B');

  await expectItems(page, ['A', 'C', 'D', 'E']);
});

test('a long press on the text starts a drag', async ({ page }) => {
  await createAlphabetList(page);
  const target = await getCenter(getButton(page, 'Edit C'));
  const pointer = await pressPointer(page, 'mouse', await getCenter(getButton(page, 'Edit A')));
  await page.getByTestId('dragged-row').waitFor();
  await pointer.moveTo(target);
  await dropRow(page, pointer);

  await expectItems(page, ['B', 'C', 'A', 'D', 'E']);
});

test('a finger scrolls the rows', async ({ page }) => {
  await openSeededList(page, 30);
  const pointer = await pressPointer(page, 'touch', { x: 200, y: 600 });
  await pointer.moveTo({ y: 300 });
  await pointer.release();

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(200);
});

test('a finger scrolls from the handle column of sunk rows', async ({ page }) => {
  await createList(page, 'Done');
  await pasteItems(page, '[x] Packed\n'.repeat(30));
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(800);
  const pointer = await pressPointer(page, 'touch', { x: 370, y: 200 });
  await pointer.moveTo({ y: 600 });
  await pointer.release();

  await expect.poll(() => getScrollOffset(page)).toBeLessThan(700);
});

test('after auto-scroll in 2,000 rows, the row lands under the pointer', async ({ page }) => {
  await openSeededList(page, 2000);
  const pointer = await pressDragHandle(page, 'Item 2');
  await pointer.moveTo({ y: BOTTOM_EDGE_Y });
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(1500);
  await pointer.moveTo({ y: MIDDLE_Y });
  await dropRow(page, pointer);

  await expect.poll(() => getItemTextAt(page, MIDDLE_Y)).toBe('Item 2');
});

test('after auto-scroll up through mixed heights, the row lands under the pointer', async ({
  page,
}) => {
  const texts = createMixedTexts(30);
  await createList(page, 'Steps');
  await pasteItems(page, texts.join('\n'));
  await getButton(page, 'Undo').waitFor({ state: 'hidden' });
  const pointer = await pressDragHandle(page, texts[29]);
  const startOffset = await getScrollOffset(page);
  await pointer.moveTo({ y: TOP_EDGE_Y });
  await expect.poll(() => getScrollOffset(page)).toBeLessThan(startOffset - 600);
  await pointer.moveTo({ y: MIDDLE_Y });
  await dropRow(page, pointer);

  await expect.poll(() => getItemTextAt(page, MIDDLE_Y)).toBe(texts[29]);
});
