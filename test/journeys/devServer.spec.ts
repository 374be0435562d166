import { startPreviewProcess } from '../../dev/previewProcess';
import { getField, getText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { DEV_SERVER_PORT } from './support/ports';

let preview;

test.use({
  baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}`,
  viewport: { width: 1280, height: 900 },
});

test.beforeAll(async () => {
  preview = await startPreviewProcess({ port: DEV_SERVER_PORT, isOptimized: false });
});

test.afterAll(() => preview.stopProcess());

test('without a database, the development server runs the main job on the fake API', async ({
  page,
}) => {
  expect(preview.startupOutput).toContain('Server: fake');

  await pressButton(page, 'AI generate');
  await getField(page, 'Title').fill('Beach weekend');
  await pressButton(page, 'Generate');
  await pressButton(page, 'Create list');
  await page.getByRole('checkbox', { checked: false }).first().click();

  await expect(getText(page, /^1\/\d+$/)).toBeVisible();
});
