import { millisecondsInDay } from 'date-fns/constants';
import { expectAccessible } from './support/accessibility';
import {
  chooseCardMenuOption,
  expectCardTitles,
  getButton,
  getCard,
  getCheckbox,
  getHeading,
  getRadio,
  pressButton,
  restartApp,
  seedLists,
  shiftClock,
} from './support/actions';
import { expect, test } from './support/fixtures';

const GREEN = 'rgb(20, 122, 58)';
const DARK_TEXT = 'rgb(232, 236, 242)';

const openFromSettings = async (page, rowName) => {
  await pressButton(page, 'Settings');
  await pressButton(page, rowName);
};

const returnToHome = async page => {
  await pressButton(page, 'Back');
  await getHeading(page, 'Settings').waitFor();
  await pressButton(page, 'Back');
};

test('acceptance 12: a green theme colours the header and buttons, also after a restart', async ({
  page,
}) => {
  await pressButton(page, 'Settings');
  await getRadio(page, 'Green').click();
  await expect(page.getByRole('banner')).toHaveCSS('background-color', GREEN);

  await restartApp(page);

  await expect(page.getByRole('banner')).toHaveCSS('background-color', GREEN);
  await expect(getButton(page, 'New list')).toHaveCSS('background-color', GREEN);
});

test('Dark overrides a light system appearance', async ({ page }) => {
  await pressButton(page, 'Settings');
  await getRadio(page, 'Dark').click();

  await restartApp(page);

  await expect(getHeading(page, 'No lists yet')).toHaveCSS('color', DARK_TEXT);
});

test('Settings and its empty list screens are accessible', async ({ page }) => {
  await pressButton(page, 'Settings');
  await expectAccessible(page);
  await pressButton(page, 'Archived');
  await expectAccessible(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Recently deleted');
  await expectAccessible(page);
});

test.describe('an archived list', () => {
  test.beforeEach(async ({ page }) => {
    await seedLists(page, { lists: 1, items: 2 });
    await chooseCardMenuOption(page, 'List 1', 'Archive');
    await openFromSettings(page, 'Archived');
  });

  test('opens', async ({ page }) => {
    await getCard(page, 'List 1').click();

    await expect(getCheckbox(page, 'Item 2')).toBeVisible();
  });

  test('is duplicated into an active list', async ({ page }) => {
    await chooseCardMenuOption(page, 'List 1', 'Duplicate');
    await returnToHome(page);

    await expectCardTitles(page, ['List 1 (copy)']);
  });

  test('returns to Home when unarchived', async ({ page }) => {
    await chooseCardMenuOption(page, 'List 1', 'Unarchive');
    await returnToHome(page);

    await expectCardTitles(page, ['List 1']);
  });
});

test.describe('a deleted list', () => {
  const openDeletedListsAfter = async (page, dayCount) => {
    await shiftClock(page, dayCount * millisecondsInDay);
    await restartApp(page);
    await openFromSettings(page, 'Recently deleted');
  };

  test.beforeEach(async ({ page }) => {
    await seedLists(page, { lists: 1, items: 2 });
    await chooseCardMenuOption(page, 'List 1', 'Delete');
  });

  test('shows the days left', async ({ page }) => {
    await openDeletedListsAfter(page, 12);

    await expect(getCard(page, 'List 1')).toContainText('18 days left');
    await expectAccessible(page);
  });

  test('is restored with its items', async ({ page }) => {
    await openDeletedListsAfter(page, 29);
    await chooseCardMenuOption(page, 'List 1', 'Restore');
    await returnToHome(page);

    await expect(getCard(page, 'List 1')).toContainText('0/2');
  });

  test('is purged after 30 days', async ({ page }) => {
    await openDeletedListsAfter(page, 31);

    await expect(getHeading(page, 'Nothing deleted')).toBeVisible();
  });
});
