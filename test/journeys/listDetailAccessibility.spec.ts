import { expectAccessible } from './support/accessibility';
import {
  addItems,
  chooseListMenuOption,
  createList,
  getCard,
  getCheckbox,
  getField,
  getRadio,
  pressButton,
} from './support/actions';
import { test } from './support/fixtures';
import { startEditing } from './support/items';

const ITEM_TEXTS = ['Milk', 'Coffee beans, the dark roast from the market stall', 'חלב סויה'];
const OVERLONG_TEXT = 'word '.repeat(41);

test('an empty list with the length error is accessible', async ({ page }) => {
  await createList(page, 'Groceries');
  await addItems(page, [OVERLONG_TEXT]);

  await expectAccessible(page);
});

for (const styleName of ['Numbered', 'Compact']) {
  test(`the ${styleName} style with a note and suggestions is accessible`, async ({ page }) => {
    await createList(page, 'Groceries', ITEM_TEXTS);
    await chooseListMenuOption(page, 'Edit list');
    await getRadio(page, styleName).click();
    await getField(page, 'Note').fill('Bring the bags.');
    await pressButton(page, 'Save');
    await getCheckbox(page, 'Milk').click();
    await getField(page, 'Add an item').fill('mi');

    await expectAccessible(page);
  });
}

test('the item editor with the length error is accessible', async ({ page }) => {
  await createList(page, 'Groceries', ITEM_TEXTS);
  await startEditing(page, 'Milk', OVERLONG_TEXT);

  await expectAccessible(page);
});

for (const buttonNames of [
  ['List menu'],
  ['Reorder Milk'],
  ['Edit Milk', 'Move to another list'],
]) {
  test(`the sheet behind "${buttonNames.at(-1)}" is accessible`, async ({ page }) => {
    await createList(page, 'Hardware');
    await pressButton(page, 'Back');
    await createList(page, 'Groceries', ITEM_TEXTS);
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
    await page.getByRole('dialog').waitFor();

    await expectAccessible(page);
  });
}

for (const [optionName, screenName] of [
  ['Archive', 'Archived'],
  ['Delete', 'Recently deleted'],
]) {
  test(`a list opened from ${screenName} is accessible`, async ({ page }) => {
    await createList(page, 'Groceries', ITEM_TEXTS);
    await chooseListMenuOption(page, optionName);
    await pressButton(page, 'Settings');
    await pressButton(page, screenName);
    await getCard(page, 'Groceries').click();
    await getCheckbox(page, 'Milk').waitFor();

    await expectAccessible(page);
  });
}
