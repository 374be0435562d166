import { readFile } from 'node:fs/promises';
import { expectAccessible } from './support/accessibility';
import {
  chooseListMenuOption,
  createList,
  getCheckbox,
  getHeading,
  getRadio,
  grantPro,
  pressButton,
  seedLists,
} from './support/actions';
import { expect, test } from './support/fixtures';

/** Presses Export and returns the downloaded files, ordered by name. */
const downloadExport = async (page, expectedCount) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await pressButton(page.getByRole('main'), 'Export');
  await expect.poll(() => downloads.length).toBe(expectedCount);
  const files = await Promise.all(
    downloads.map(async download => ({
      name: download.suggestedFilename(),
      content: await readFile(await download.path(), 'utf8'),
    })),
  );
  return files.sort((left, right) => left.name.localeCompare(right.name));
};

test('Export all downloads a backup and a text file', async ({ page }) => {
  await seedLists(page, { lists: 2, items: 1 });
  await grantPro(page);
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export all');
  await expect(getRadio(page, 'Both')).toBeChecked();
  await expectAccessible(page);

  const [backupFile, textFile] = await downloadExport(page, 2);

  expect(backupFile.name).toMatch(/^Listwren \d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(backupFile.content)).toMatchObject({
    schemaVersion: 1,
    checklists: [{ title: 'List 1' }, { title: 'List 2' }],
  });
  expect(textFile.content).toBe('List 1\n======\n\n[ ] Item 1\n\nList 2\n======\n\n[ ] Item 1\n');
});

test('one list is exported from its menu under a safe file name', async ({ page }) => {
  await grantPro(page);
  await createList(page, 'Home/Garden', ['Rake', 'Seeds']);
  await getCheckbox(page, 'Rake').click();
  await chooseListMenuOption(page, 'Export');
  await getHeading(page, 'Export').waitFor();
  await getRadio(page, 'Plain text').click();

  expect(await downloadExport(page, 1)).toEqual([
    { name: 'Home Garden.txt', content: 'Home/Garden\n===========\n\n[x] Rake\n[ ] Seeds\n' },
  ]);
});

test('a failed write is shown', async ({ page }) => {
  await grantPro(page);
  await createList(page, 'Trip');
  await chooseListMenuOption(page, 'Export');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('The write failed.');
    };
  });

  await pressButton(page.getByRole('main'), 'Export');

  await expect(page.getByRole('alert')).toContainText("Couldn't write the files");
  await expectAccessible(page);
});

test('an app without lists has nothing to export', async ({ page }) => {
  await grantPro(page);
  await pressButton(page, 'Settings');

  await pressButton(page, 'Export all');

  await expect(getHeading(page, 'Nothing to export')).toBeVisible();
  await expectAccessible(page);
});
