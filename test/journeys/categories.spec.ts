import { expectAccessible } from './support/accessibility';
import {
  chooseCreateOption,
  createList,
  expectCardTitles,
  getButton,
  getCard,
  getField,
  getHeading,
  getRadio,
  pressButton,
  seedLists,
} from './support/actions';
import { createCategory, moveListToCategory, submitCategory } from './support/categories';
import { expect, test } from './support/fixtures';

test('acceptance 7: deleting a category moves its lists to Uncategorized', async ({ page }) => {
  await seedLists(page, { lists: 2, items: 1 });
  await createCategory(page, 'Travel');
  await moveListToCategory(page, 'List 1', 'Travel');
  await moveListToCategory(page, 'List 2', 'Travel');
  await expect(getRadio(page, 'Uncategorized')).toBeHidden();
  await pressButton(page, 'Categories');
  await expect(getButton(page, 'Travel')).toContainText('2 lists');

  await pressButton(page, 'Delete Travel');
  await pressButton(page.getByRole('dialog'), 'Delete');

  await pressButton(page, 'Back');
  await getRadio(page, 'Uncategorized').click();
  await expectCardTitles(page, ['List 1', 'List 2']);
});

test('a name that differs only in case is refused with the reason', async ({ page }) => {
  await pressButton(page, 'Categories');
  await submitCategory(page, 'été');

  await submitCategory(page, 'ÉTÉ');

  await expect(page.getByRole('alert')).toHaveText('You already have a category with this name.');
});

test('editing a category stores its name, colour and icon', async ({ page }) => {
  await pressButton(page, 'Categories');
  await submitCategory(page, 'Trips');

  await pressButton(page, 'Trips');
  await getField(page, 'Name').fill('Travel');
  await getRadio(page, 'Teal').click();
  await getRadio(page, 'Plane').click();
  await pressButton(page, 'Save');

  await pressButton(page, 'Travel');
  await expect(getRadio(page, 'Teal')).toBeChecked();
  await expect(getRadio(page, 'Plane')).toBeChecked();
});

test('the sheet offers 40 icons and 12 colours', async ({ page }) => {
  await pressButton(page, 'Categories');
  await pressButton(page, 'Add category');

  await expect(page.getByRole('radiogroup', { name: 'Icon' }).getByRole('radio')).toHaveCount(40);
  await expect(page.getByRole('radiogroup', { name: 'Colour' }).getByRole('radio')).toHaveCount(12);
  await expectAccessible(page);
});

test('a list made under a chip starts in that category', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 1 });
  await createCategory(page, 'Work');
  await getRadio(page, 'Work').click();
  await expect(getHeading(page, 'No lists in Work')).toBeVisible();

  await createList(page, 'Launch');
  await pressButton(page, 'Back');

  await expectCardTitles(page, ['Launch']);
  await expect(getCard(page, 'Launch')).toContainText('Work');
});

test('a category made from the list form is selected in it', async ({ page }) => {
  await chooseCreateOption(page, 'New list');

  await submitCategory(page, 'Garden');

  await expect(getRadio(page, 'Garden')).toBeChecked();
});

test('Categories and its confirmation are accessible', async ({ page }) => {
  await pressButton(page, 'Categories');
  await expectAccessible(page);
  await submitCategory(page, 'Household and garden chores');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await expectAccessible(page);
  await pressButton(page, 'Delete Household and garden chores');
  await expectAccessible(page);
});
