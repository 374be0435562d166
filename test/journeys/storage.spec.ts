import { addItems, createList, getCard, restartApp } from './support/actions';
import { expect, test } from './support/fixtures';

test('a full disk is shown, and the write is retried without user action', async ({ page }) => {
  await createList(page, 'Groceries');
  await page.evaluate(() => window.standIns.storage.setDiskFull(true));
  await addItems(page, ['Milk']);
  await expect(page.getByRole('alert')).toContainText("Couldn't save");

  await page.evaluate(() => window.standIns.storage.setDiskFull(false));
  await expect(page.getByRole('alert')).toBeHidden();

  await restartApp(page);
  await expect(getCard(page, 'Groceries')).toContainText('0/1');
});
