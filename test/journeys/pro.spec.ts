import { range } from 'es-toolkit';
import { expectAccessible } from './support/accessibility';
import {
  addItems,
  chooseCreateOption,
  getButton,
  getCard,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  getSwitch,
  getText,
  grantPro,
  lapsePro,
  pressButton,
  restartApp,
  seedLists,
} from './support/actions';
import { expect, test } from './support/fixtures';

const setStoreMode = (page, storeMode) =>
  page.evaluate(mode => window.standIns.billing.setMode(mode), storeMode);

const openFullList = async page => {
  await seedLists(page, { lists: 1, items: 30 });
  await getCard(page, 'List 1').click();
};

test('acceptance 3: a sixth list opens the Paywall and is not created', async ({ page }) => {
  await seedLists(page, { lists: 5, items: 1 });
  await chooseCreateOption(page, 'New list');

  await expect(getText(page, 'The free plan holds 5 active lists.')).toBeVisible();
  await expect(getRadio(page, 'Annual')).toContainText('$19.99 a year');
  await expect(getRadio(page, 'Monthly')).toContainText('$2.99 a month');
  await expectAccessible(page);
  await pressButton(page, 'Close');
  await expect(page.getByRole('button', { name: /^List menu for / })).toHaveCount(5);
});

test('acceptance 8: buying monthly unlocks sync and export', async ({ page }) => {
  await seedLists(page, { lists: 1, items: 1 });
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export all');
  await getRadio(page, 'Monthly').click();
  await pressButton(page, 'Buy monthly');

  await expect(getText(page, /^Renews on /)).toBeVisible();
  await getSwitch(page, 'Cloud sync').click();
  await expect(getButton(page, 'Sync now')).toBeEnabled();
  await pressButton(page, 'Export all');
  await expect(getHeading(page, 'Export')).toBeVisible();
});

test('acceptance 11: after a lapse all 8 lists open, and New list is blocked', async ({ page }) => {
  await grantPro(page);
  await seedLists(page, { lists: 8, items: 1 });
  await lapsePro(page);
  await restartApp(page);

  for (const listNumber of range(1, 9)) {
    await getCard(page, `List ${listNumber}`).click();
    await expect(getCheckbox(page, 'Item 1')).toBeVisible();
    await pressButton(page, 'Back');
  }
  await chooseCreateOption(page, 'New list');
  await expect(getHeading(page, 'Listwren Pro')).toBeVisible();
});

test('a 31st item is still in the field after buying Pro', async ({ page }) => {
  await openFullList(page);
  await addItems(page, ['One more thing']);
  await expect(getText(page, 'The free plan holds 30 items in a list.')).toBeVisible();
  await expect(getButton(page, 'Clear completed')).toBeHidden();

  await pressButton(page, 'Buy annual');

  await expect(getField(page, 'Add an item')).toHaveValue('One more thing');
  await getField(page, 'Add an item').press('Enter');
  await expect(getText(page, '0/31')).toBeVisible();
});

test('the Paywall offers to clear the ticked items of a full list, with Undo', async ({ page }) => {
  await openFullList(page);
  await getCheckbox(page, 'Item 1').click();
  await addItems(page, ['One more thing']);
  await expect(getText(page, '1 ticked item counts towards the limit.')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Clear completed');
  await expect(getText(page, '0/29')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getText(page, '1/30')).toBeVisible();
  await expect(getField(page, 'Add an item')).toHaveValue('One more thing');
});

test('the Paywall is accessible while the store is unreachable', async ({ page }) => {
  await setStoreMode(page, 'unreachable');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Upgrade to Pro');
  await getButton(page, 'Try again').waitFor();
  await pressButton(page, 'Restore purchases');

  await expect(page.getByRole('alert')).toContainText([
    "Couldn't load the plans",
    "Couldn't restore purchases",
  ]);
  await expectAccessible(page);
});

test('the Privacy screen is accessible', async ({ page }) => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Privacy');

  await expect(getText(page, 'through our server to our AI provider')).toBeVisible();
  await expectAccessible(page);
});
