import { expectAccessible } from './support/accessibility';
import {
  chooseCardMenuOption,
  chooseCreateOption,
  chooseListMenuOption,
  createList,
  expectCardTitles,
  getButton,
  getCard,
  getCheckbox,
  getField,
  getHeading,
  pressButton,
  seedLists,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { getCenter, pressPointer } from './support/pointer';

const searchFor = (page, query) => getField(page, 'Search lists and items').fill(query);

test('acceptance 6: a duplicate has the same items unticked, and the original is unchanged', async ({
  page,
}) => {
  await createList(page, 'Packing', ['Hat', 'Map', 'Tent', 'Torch']);
  await getCheckbox(page, 'Tent').click();
  await getCheckbox(page, 'Hat').click();
  await pressButton(page, 'Back');

  await chooseCardMenuOption(page, 'Packing', 'Duplicate');

  await expect(getCard(page, 'Packing')).toContainText('2/4');
  await getCard(page, 'Packing (copy)').click();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(4);
});

test('the copy of an 80-emoji title has whole emoji and its suffix within 80 characters', async ({
  page,
}) => {
  const emoji = '👩🏽‍🚀';
  await createList(page, emoji.repeat(80));
  await pressButton(page, 'Back');

  await chooseCardMenuOption(page, emoji.repeat(80), 'Duplicate');

  await expect(getCard(page, `${emoji.repeat(73)} (copy)`)).toBeVisible();
});

test('a new list goes first', async ({ page }) => {
  await seedLists(page, { lists: 2, items: 1 });

  await createList(page, 'Newest');
  await pressButton(page, 'Back');

  await expectCardTitles(page, ['Newest', 'List 1', 'List 2']);
});

test('ticking does not move a card', async ({ page }) => {
  await seedLists(page, { lists: 3, items: 1 });

  await getCard(page, 'List 2').click();
  await getCheckbox(page, 'Item 1').click();
  await pressButton(page, 'Back');

  await expect(getCard(page, 'List 2')).toContainText('1/1');
  await expectCardTitles(page, ['List 1', 'List 2', 'List 3']);
});

test('a long press leads to Rename', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 1 });

  const finger = await pressPointer(page, 'touch', await getCenter(getCard(page, 'List 1')));
  await page.getByRole('dialog').waitFor();
  await getButton(page, 'Rename').hover({ trial: true });
  await finger.release();
  await pressButton(page, 'Rename');
  await getField(page, 'Title').fill('Errands');
  await page.keyboard.press('Enter');

  await expectCardTitles(page, ['Errands']);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 1 });
  await pressButton(page, 'Create');

  await getHeading(page, 'Create').hover();
  await page.mouse.down();
  await page.mouse.move(180, 840, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('Undo returns a deleted list to its position', async ({ page }) => {
  await seedLists(page, { lists: 3, items: 2 });
  await chooseCardMenuOption(page, 'List 2', 'Delete');
  await expectCardTitles(page, ['List 1', 'List 3']);

  await pressButton(page, 'Undo');

  await expectCardTitles(page, ['List 1', 'List 2', 'List 3']);
});

test('search ignores case and accents, and shows the item that matched', async ({ page }) => {
  await seedLists(page, { lists: 2, items: 2 });
  await createList(page, 'Dinner', ['Bread', 'Crème fraîche']);
  await pressButton(page, 'Back');

  await searchFor(page, 'CREME');

  await expectCardTitles(page, ['Dinner']);
  await expect(getCard(page, 'Dinner')).toContainText('Crème fraîche');
});

test('opening a search result shows the item that matched', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 100 });
  await searchFor(page, 'item 70');

  await getCard(page, 'List 1').click();

  await expect(getCheckbox(page, 'Item 70')).toBeInViewport();
});

test('a new list opens with its add field focused', async ({ page }) => {
  await createList(page, 'Groceries');

  await expect(getField(page, 'Add an item')).toBeFocused();
});

test('search finds an archived list and labels it', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 2 });
  await chooseCardMenuOption(page, 'List 1', 'Archive');

  await searchFor(page, 'item 2');

  await expect(getCard(page, 'List 1')).toContainText('Archived');
  await expectAccessible(page);
});

test('a search without matches has its own empty state', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 1 });

  await searchFor(page, 'zebra');

  await expect(getHeading(page, 'No results')).toBeVisible();
  await expectAccessible(page);
});

test('Home stays virtualised while another screen covers it', async ({ page }) => {
  await seedLists(page, { lists: 200, items: 0 });
  await getCard(page, 'List 1').click();

  await chooseListMenuOption(page, 'Edit list');
  await getField(page, 'Title').fill('Renamed');
  await pressButton(page, 'Save');
  await getHeading(page, 'Renamed').waitFor();

  expect(await page.getByLabel(/^List menu for /).count()).toBeLessThan(30);
});

test('a tablet shows cards in a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await seedLists(page, { lists: 1, items: 1 });

  const cardBox = await getCard(page, 'List 1').boundingBox();

  expect(cardBox.x).toBeGreaterThan(170);
  expect(cardBox.width).toBeLessThan(680);
});

test('the empty Home and the list form are accessible', async ({ page }) => {
  await expectAccessible(page);
  await chooseCreateOption(page, 'New list');
  await pressButton(page, 'Save');
  await expectAccessible(page);
});

for (const buttonNames of [
  ['Create'],
  ['List menu for List 1'],
  ['List menu for List 1', 'Rename'],
  ['List menu for List 1', 'Move to category'],
]) {
  test(`the "${buttonNames.at(-1)}" sheet is accessible`, async ({ page }) => {
    await seedLists(page, { lists: 1, items: 1 });
    for (const buttonName of buttonNames) {
      await pressButton(page, buttonName);
    }
    await expectAccessible(page);
  });
}
