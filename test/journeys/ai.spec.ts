import { expectAccessible } from './support/accessibility';
import {
  chooseCreateOption,
  chooseListMenuOption,
  createList,
  getButton,
  getCard,
  getCheckbox,
  getField,
  getHeading,
  getRadio,
  getText,
  grantPro,
  pressButton,
} from './support/actions';
import { createCategory } from './support/categories';
import { expect, test } from './support/fixtures';

/** Chromium logs every failed request as a console error. */
const FAILED_REQUEST = /^Failed to load resource/;

const fillForm = async page => {
  await chooseCreateOption(page, 'AI generate');
  await getField(page, 'Title').fill('Beach weekend');
};

const scheduleFault = (page, faultKind) =>
  page.evaluate(kind => window.standIns.ai.next(kind), faultKind);

const expectRemainingCount = (page, count) =>
  expect(page.getByRole('main').getByText(`${count} of 3 left this month`)).toBeVisible();

test('acceptance 4: a generated preview is saved and spends one generation', async ({ page }) => {
  await fillForm(page);
  await expectRemainingCount(page, 3);
  await pressButton(page, 'Generate');

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(10);
  await getCheckbox(page, 'Flip-flops').click();
  await pressButton(page, 'Edit Swimsuits');
  await expect(getField(page, 'Item text')).toBeFocused();
  await page.keyboard.type(' x2\n');
  await expect(getField(page, 'Item text')).toBeHidden();
  await pressButton(page, 'Create list');

  await expect(getField(page, 'Add an item')).toBeVisible();
  await expect(getCheckbox(page, 'Swimsuits x2')).not.toBeChecked();
  await expect(getCheckbox(page, 'Flip-flops')).toBeHidden();
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Beach weekend')).toContainText('0/9');
  await chooseCreateOption(page, 'AI generate');
  await expectRemainingCount(page, 2);
});

test('acceptance 5: offline, Generate says so and spends nothing', async ({
  page,
  context,
  expectedConsoleErrors,
}) => {
  // The form's quota request can still be in progress when the connection drops.
  expectedConsoleErrors.push(FAILED_REQUEST);
  await fillForm(page);
  await context.setOffline(true);
  await pressButton(page, 'Generate');

  await expect(page.getByRole('alert')).toContainText("You're offline. AI needs a connection.");
  await expectRemainingCount(page, 3);
  await expect(getField(page, 'Title')).toHaveValue('Beach weekend');
  await expectAccessible(page);
});

test('a list generated under a chip starts in that category', async ({ page }) => {
  await createList(page, 'Groceries');
  await pressButton(page, 'Back');
  await createCategory(page, 'Travel');
  await getRadio(page, 'Travel').click();

  await fillForm(page);
  await pressButton(page, 'Generate');
  await pressButton(page, 'Create list');
  await getField(page, 'Add an item').waitFor();
  await pressButton(page, 'Back');

  await expect(getRadio(page, 'Travel')).toBeChecked();
  await expect(getCard(page, 'Beach weekend')).toContainText('Travel');
});

test('the Preview is accessible with an invalid item being edited', async ({ page }) => {
  await fillForm(page);
  await pressButton(page, 'Generate');
  await getCheckbox(page, 'Flip-flops').click();
  await pressButton(page, 'Edit Swimsuits');
  await getField(page, 'Item text').fill('word '.repeat(41));

  await expect(page.getByRole('alert')).toHaveText('Keep it to 200 characters.');
  await expectAccessible(page);
});

test('a model error and an empty reply spend nothing', async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await fillForm(page);
  for (const faultKind of ['error', 'empty']) {
    await scheduleFault(page, faultKind);
    await Promise.all([page.waitForResponse('**/ai/checklist'), pressButton(page, 'Generate')]);
    await expect(page.getByRole('alert')).toContainText("Couldn't generate, try again.");
  }

  await pressButton(page, 'Generate');

  await expectRemainingCount(page, 2);
});

test('a retry after a lost reply is charged once', async ({ page, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  const dropReply = async route => {
    await expect(await route.fetch()).toBeOK();
    await route.abort();
  };
  await page.route('**/ai/checklist', dropReply, { times: 1 });
  await fillForm(page);
  await pressButton(page, 'Generate');
  await expect(page.getByRole('alert')).toContainText("Couldn't generate, try again.");

  await pressButton(page, 'Generate');

  await getHeading(page, 'Preview').waitFor();
  await expectRemainingCount(page, 2);
});

test('the fourth generation opens the Paywall, and the preview survives it', async ({ page }) => {
  await fillForm(page);
  await pressButton(page, 'Generate');
  for (const remainingCount of [1, 0]) {
    await pressButton(page, 'Regenerate');
    await expectRemainingCount(page, remainingCount);
  }

  await pressButton(page, 'Regenerate');
  await expect(getText(page, "You've used this month's 3 free AI generations.")).toBeVisible();
  await pressButton(page, 'Buy annual');

  await expect(getCheckbox(page, 'Swimsuits')).toBeChecked();
  await expect(getText(page, 'left this month')).toBeHidden();
});

test("the server's quota refusal opens the Paywall and keeps the form", async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await scheduleFault(page, 'quota');
  await fillForm(page);
  await pressButton(page, 'Generate');
  await getHeading(page, 'Listwren Pro').waitFor();

  await pressButton(page, 'Close');

  await expect(getField(page, 'Title')).toHaveValue('Beach weekend');
});

test('the daily limit shows a message, not the Paywall', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST);
  await grantPro(page);
  await scheduleFault(page, 'daily');
  await fillForm(page);
  await pressButton(page, 'Generate');

  await expect(page.getByRole('alert')).toContainText('Daily AI limit reached');
});

test('a refused receipt is reported, and Restore repairs it', async ({ page }) => {
  await grantPro(page);
  await page.evaluate(() => window.standIns.billing.invalidateReceipt());
  await fillForm(page);
  await pressButton(page, 'Generate');
  await expect(page.getByRole('alert')).toContainText("We couldn't verify your subscription");

  await pressButton(page, 'Restore purchases');
  await expect(getButton(page, 'Restore purchases')).toBeHidden();
  const [response] = await Promise.all([
    page.waitForResponse('**/ai/checklist'),
    pressButton(page, 'Regenerate'),
  ]);

  expect(await response.json()).toEqual({ items: expect.any(Array) });
});

test('Suggest more adds only new items, with one Undo', async ({ page }) => {
  await createList(page, 'Beach weekend', ['SWIMSUITS', 'Beach towels']);
  await chooseListMenuOption(page, 'Suggest more');
  await expect(getText(page, 'Its title and 2 items are sent')).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Generate');
  await expectRemainingCount(page, 2);
  await expect(getCheckbox(page, 'Flip-flops')).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /swimsuits|beach towels/i })).toHaveCount(0);
  await pressButton(page, 'Add to list');
  await expect(getText(page, '0/12')).toBeVisible();

  await pressButton(page, 'Undo');
  await expect(getText(page, '0/2')).toBeVisible();
});

test('a tap on the spot where Regenerate has just appeared does not reach it', async ({ page }) => {
  await fillForm(page);
  const tapTargetName = page.evaluate(
    () =>
      new Promise(resolve => {
        new MutationObserver(() => {
          const box = document.querySelector('[aria-label=Regenerate]')?.getBoundingClientRect();
          if (box?.width) {
            resolve(
              document.elementFromPoint(box.x + 20, box.y + 20).closest('button')?.ariaLabel ??
                null,
            );
          }
        }).observe(document.body, { childList: true, subtree: true });
      }),
  );

  await pressButton(page, 'Generate');

  expect(await tapTargetName).toBeNull();
});

test('a reply that arrives during the leave confirmation replaces it with the Preview', async ({
  page,
}) => {
  const pendingRoute = new Promise(resolve => page.route('**/ai/checklist', resolve));
  await fillForm(page);
  await pressButton(page, 'Generate');
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor();

  await (await pendingRoute).continue();

  await expect(getHeading(page, 'Preview')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
