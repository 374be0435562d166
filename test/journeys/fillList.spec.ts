import {
  chooseListMenuOption,
  createList,
  getCard,
  getCheckbox,
  getField,
  grantPro,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import {
  createMixedTexts,
  expectItems,
  openSeededList,
  pasteItems,
  startEditing,
} from './support/items';

test('each pasted line becomes an item, and one Undo removes them all', async ({ page }) => {
  await createList(page, 'Groceries');
  await pasteItems(page, '- [ ] Bread\n\n• 2 eggs\n1.5 l milk\n☑ Salt');
  await expectItems(page, ['Bread', '2 eggs', '1.5 l milk', 'Salt']);
  await expect(getCheckbox(page, 'Salt')).toBeChecked();

  await pressButton(page, 'Undo');
  await expectItems(page, []);
});

test('the last of 500 pasted lines of mixed heights comes into view', async ({ page }) => {
  const texts = createMixedTexts(500);
  await grantPro(page);
  await createList(page, 'Steps');
  await pasteItems(page, texts.join('\n'));

  await expect(getCheckbox(page, texts.at(-1))).toBeInViewport({ ratio: 0.95 });
});

test('pasted lines over the free limit stay in the field', async ({ page }) => {
  await openSeededList(page, 29);
  await pasteItems(page, 'Tent\nStove\nMap');
  await page.getByRole('button', { name: /^Buy / }).waitFor();
  await pressButton(page, 'Close');

  await expect(getField(page, 'Add an item')).toHaveValue('Stove\nMap');
  await expect(getCheckbox(page, 'Tent')).toBeInViewport();
});

test('a suggestion from another list is added, and the field keeps focus', async ({ page }) => {
  await createList(page, 'Last week', ['Oat milk']);
  await pressButton(page, 'Back');
  await createList(page, 'This week');
  await getField(page, 'Add an item').fill('oa');
  await pressButton(page.getByRole('toolbar', { name: 'Suggestions' }), 'Oat milk');

  await expectItems(page, ['Oat milk']);
  await expect(getField(page, 'Add an item')).toBeFocused();
});

test('Clear completed and Sort A–Z tidy a list', async ({ page }) => {
  await createList(page, 'Groceries', ['Rice', 'Milk', 'apples']);
  await getCheckbox(page, 'Milk').click();
  await chooseListMenuOption(page, 'Clear completed');
  await chooseListMenuOption(page, 'Sort A–Z');

  await expectItems(page, ['apples', 'Rice']);
});

test('an item being edited moves to another list with its new text', async ({ page }) => {
  await createList(page, 'Hardware');
  await pressButton(page, 'Back');
  await createList(page, 'Groceries', ['Milk', 'Nails']);
  await startEditing(page, 'Nails', 'Long nails');
  await pressButton(page, 'Move to another list');
  await pressButton(page.getByRole('dialog'), 'Hardware');
  await expectItems(page, ['Milk']);
  await pressButton(page, 'Back');
  await getCard(page, 'Hardware').click();

  await expectItems(page, ['Long nails']);
});
