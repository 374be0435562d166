import { join } from 'node:path';
import { expectAccessible } from './support/accessibility';
import {
  expectCardTitles,
  getCard,
  getHeading,
  getText,
  pressButton,
  restartApp,
} from './support/actions';
import { expect, test } from './support/fixtures';

const getFixturePath = path => join(__dirname, '../fixtures', path);

const createFile = (name, content) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

const openImportScreen = async page => {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Import');
  await getHeading(page, 'Bring your lists along').waitFor();
};

const chooseFiles = async (page, files) => {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose files');
  await (await chooser).setFiles(files);
};

test('files from several apps are previewed and imported together', async ({ page }) => {
  await openImportScreen(page);
  await chooseFiles(
    page,
    ['Groceries.json', 'Moving.csv', 'Camping.md', 'Chores.txt'].map(name =>
      getFixturePath(`import/${name}`),
    ),
  );
  await expect(getText(page, '4 lists · 13 items · 1 category')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Import 4 lists');
  await expectCardTitles(page, ['Groceries', 'Moving', 'Lake weekend', 'Sunday reset']);
});

test('a backup survives a restart, and importing it again changes nothing', async ({ page }) => {
  await openImportScreen(page);
  await expectAccessible(page);
  await chooseFiles(page, getFixturePath('backup-v1.json'));
  await pressButton(page, 'Import 2 lists');
  await expect(getCard(page, 'Groceries')).toContainText('1/2');
  await restartApp(page);

  await openImportScreen(page);
  await chooseFiles(page, getFixturePath('backup-v1.json'));

  await expect(getHeading(page, 'Nothing to import')).toBeVisible();
  await expect(getText(page, 'Already here')).toBeVisible();
});

test('each refused file is named with its cause', async ({ page }) => {
  await openImportScreen(page);

  await chooseFiles(page, [
    createFile('Newer.json', '{"schemaVersion":2}'),
    createFile('Windows.txt', Buffer.from('Crème fraîche', 'latin1')),
    createFile('a_very_long_file_name_without_any_spaces_2027-01-15.json', '{"title":'),
  ]);

  await expect(getText(page, 'from a newer version of Listwren')).toBeVisible();
  await expect(getText(page, "couldn't be read as UTF-8 text")).toBeVisible();
  await expect(getText(page, 'its JSON is cut off or broken')).toBeVisible();
  await expectAccessible(page);
});

test('an import over the free limit leads to the Paywall, then arrives whole', async ({ page }) => {
  await openImportScreen(page);
  await chooseFiles(page, createFile('Packing.txt', 'Socks\n'.repeat(32)));
  await expect(getText(page, 'The last 2 items are over the free limit of 30')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Import 1 list');
  await expect(getText(page, 'Bring everything with you')).toBeVisible();
  await pressButton(page, 'Buy annual');
  await expect(getHeading(page, 'Ready to import')).toBeVisible();
  await expect(getText(page, 'over the free limit')).toBeHidden();

  await pressButton(page, 'Import 1 list');
  await expect(getCard(page, 'Packing')).toContainText('0/32');
});

test('a slow read shows progress and can be cancelled', async ({ page }) => {
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await openImportScreen(page);
  await chooseFiles(page, createFile('Slow.txt', 'Milk'));
  await expect(page.getByRole('progressbar', { name: 'Reading your files' })).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Cancel');

  await expect(getHeading(page, 'Bring your lists along')).toBeVisible();
});
