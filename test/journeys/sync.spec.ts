import { expectAccessible } from './support/accessibility';
import {
  chooseCardMenuOption,
  expectCardTitles,
  getField,
  getSwitch,
  getText,
  grantPro,
  pressButton,
  seedLists,
} from './support/actions';
import { expect, test } from './support/fixtures';

const enableSync = async page => {
  await grantPro(page);
  await pressButton(page, 'Settings');
  await getSwitch(page, 'Cloud sync').click();
  await expect(getText(page, 'Last synced just now')).toBeVisible();
  await pressButton(page, 'Back');
};

const syncNow = async page => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sync now');
};

/** Resolves when the run that follows an edit has saved its records. */
const waitForPush = page =>
  page.waitForResponse(response => response.request().postData()?.includes('"saveRecords"'));

test.describe('two devices on one account', () => {
  let deviceB;

  test.beforeEach(async ({ page, openDevice }) => {
    await seedLists(page, { lists: 2, items: 2 });
    await enableSync(page);
    deviceB = await openDevice('b');
    await enableSync(deviceB);
    await expectCardTitles(deviceB, ['List 1', 'List 2']);
  });

  test('acceptance 9: a rename on A reaches B with Sync now', async ({ page }) => {
    await chooseCardMenuOption(page, 'List 1', 'Rename');
    await getField(page, 'Title').fill('Groceries');
    await Promise.all([waitForPush(page), pressButton(page, 'Save')]);

    await syncNow(deviceB);
    await pressButton(deviceB, 'Back');

    await expectCardTitles(deviceB, ['Groceries', 'List 2']);
  });

  test('acceptance 10: a deletion on A reaches B when it comes back online', async ({ page }) => {
    await deviceB.context().setOffline(true);
    await expect(getText(deviceB, 'Will sync when online')).toBeVisible();
    await Promise.all([waitForPush(page), chooseCardMenuOption(page, 'List 1', 'Delete')]);
    await expectCardTitles(deviceB, ['List 1', 'List 2']);

    await deviceB.context().setOffline(false);

    await expectCardTitles(deviceB, ['List 2']);
  });
});

test('signing out of iCloud switches sync off and says what to do', async ({ page }) => {
  await enableSync(page);
  await page.evaluate(() => window.standIns.cloud.signOut());

  await syncNow(page);

  await expect(getSwitch(page, 'Cloud sync')).toContainText('Sign in to iCloud in system settings');
  await expect(getSwitch(page, 'Cloud sync')).not.toBeChecked();
  await expectAccessible(page);
});
