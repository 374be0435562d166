import {
  chooseListMenuOption,
  createList,
  getCard,
  getCheckbox,
  getField,
  getText,
  grantPro,
  pressButton,
  restartApp,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createAlphabetList,
  expectItems,
  getItemTextAt,
  getScrollOffset,
  openSeededList,
  startEditing,
} from './support/items';
import { getCenter } from './support/pointer';

test('acceptance 1: a new list with one item shows 0/1 on Home', async ({ page }) => {
  await createList(page, 'Groceries', ['Milk']);
  await pressButton(page, 'Back');

  await expect(getCard(page, 'Groceries')).toContainText('0/1');
});

test('acceptance 2: a ticked item counts as done and moves to the bottom', async ({ page }) => {
  await createList(page, 'Groceries', ['Milk', 'Eggs']);
  await getCheckbox(page, 'Milk').click();

  await expect(getText(page, '1/2')).toBeVisible();
  await expectItems(page, ['Eggs', 'Milk']);
});

test('items, ticks and an edit in progress survive a restart', async ({ page }) => {
  await createList(page, 'Groceries', ['Milk', 'Eggs']);
  await getCheckbox(page, 'Eggs').click();
  await startEditing(page, 'Milk', 'Oat milk');
  await restartApp(page);
  await getCard(page, 'Groceries').click();

  await expectItems(page, ['Oat milk', 'Eggs']);
  await expect(getCheckbox(page, 'Eggs')).toBeChecked();
});

test('Uncheck all returns sunk items to their positions', async ({ page }) => {
  await createAlphabetList(page);
  await getCheckbox(page, 'C').click();
  await getCheckbox(page, 'A').click();
  await expectItems(page, ['B', 'D', 'E', 'A', 'C']);
  await chooseListMenuOption(page, 'Uncheck all');

  await expectItems(page, ['A', 'B', 'C', 'D', 'E']);
});

test('sinking the first visible row does not scroll the list', async ({ page }) => {
  await openSeededList(page, 16);
  const { y } = await getCenter(getCheckbox(page, 'Item 1'));
  await getCheckbox(page, 'Item 1').click();

  await expect.poll(() => getItemTextAt(page, y)).toBe('Item 2');
  expect(await getScrollOffset(page)).toBe(0);
  await expect(getField(page, 'Add an item')).not.toBeFocused();
});

test('typing after a tap on an item appends to its text, and Enter saves it', async ({ page }) => {
  await createList(page, 'Groceries', ['Milk']);
  await pressButton(page, 'Edit Milk');
  await page.keyboard.type(', 2 l\n');

  await expectItems(page, ['Milk, 2 l']);
  await expect(getField(page, 'Item text')).toBeHidden();
});

test('an edit is saved when scrolling recycles its row', async ({ page }) => {
  await openSeededList(page, 200);
  await startEditing(page, 'Item 1', 'Edited');
  await page.mouse.wheel(0, 5000);
  await getField(page, 'Item text').waitFor({ state: 'detached' });
  await page.mouse.wheel(0, -10_000);

  await expect(getCheckbox(page, 'Edited')).toBeInViewport();
});

test('each Enter adds a row in view at the end of a long list', async ({ page }) => {
  await grantPro(page);
  await openSeededList(page, 2000);
  await getField(page, 'Add an item').click();

  for (const text of ['Tent', 'A stove with enough gas for five days of cooking', 'Map']) {
    await page.keyboard.insertText(text);
    await page.keyboard.press('Enter');
    await expect(getCheckbox(page, text)).toBeInViewport({ ratio: 0.95 });
  }
});

test('the newest row stays in view when the keyboard shrinks the list', async ({ page }) => {
  await openSeededList(page, 20);
  await getField(page, 'Add an item').fill('Tent');
  await page.keyboard.press('Enter');
  await expect(getCheckbox(page, 'Tent')).toBeInViewport();
  await page.setViewportSize({ width: 390, height: 500 });

  await expect(getCheckbox(page, 'Tent')).toBeInViewport({ ratio: 0.95 });
});

test('the Enter that confirms a Japanese conversion adds nothing', async ({ page }) => {
  await createList(page, 'Groceries');
  await getField(page, 'Add an item').click();
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: '牛乳',
    selectionStart: 2,
    selectionEnd: 2,
  });
  // An input method consumes the key, which the page sees as key code 229, and commits its text.
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '牛乳' });
  await expect(getField(page, 'Add an item')).toHaveValue('牛乳');
  await expectItems(page, []);

  await page.keyboard.press('Enter');
  await expectItems(page, ['牛乳']);
});
