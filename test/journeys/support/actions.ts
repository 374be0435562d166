import { expect } from '@playwright/test';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const getRadio = (scope, name) => scope.getByRole('radio', { name, exact: true });
export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name, exact: true });
export const getSwitch = (scope, name) => scope.getByRole('switch', { name, exact: true });
export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

/** Finds text on the top screen; screens below it stay mounted but are not visible. */
export const getText = (scope, text) => scope.getByText(text).filter({ visible: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

export const getCard = (page, title) =>
  page
    .getByRole('button', { name: / of \d+ done/ })
    .filter({ has: page.getByText(title, { exact: true }) });

/** Returns accessible names from top to bottom. A recycling list's DOM order is arbitrary. */
export const getNamesInVisualOrder = locator =>
  locator.evaluateAll(elements =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map(element => element.getAttribute('aria-label')),
  );

export const expectCardTitles = (page, titles) =>
  expect
    .poll(() => getNamesInVisualOrder(page.getByRole('button', { name: /^List menu for / })))
    .toEqual(titles.map(title => `List menu for ${title}`));

/** Sends the app to the background, as a phone does before it ends an app, and starts it again. */
export const restartApp = async page => {
  await page.evaluate(async () => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    await window.standIns.storage.waitForWrites();
  });
  await page.reload();
  await getHeading(page, 'Listwren').waitFor();
};

export const seedLists = async (page, size) => {
  await page.evaluate(seedSize => window.standIns.seed(seedSize), size);
  await restartApp(page);
};

export const grantPro = page => page.evaluate(() => window.standIns.billing.grant());
export const lapsePro = page => page.evaluate(() => window.standIns.billing.lapse());
export const shiftClock = (page, offsetMs) =>
  page.evaluate(offset => window.standIns.clock.shift(offset), offsetMs);

/** From Home, chooses "New list" or "AI generate" in the empty state or the "+" menu. */
export const chooseCreateOption = async (page, optionName) => {
  await getButton(page, 'Create').or(getButton(page, optionName)).first().waitFor();
  if (await getButton(page, 'Create').isVisible()) {
    await pressButton(page, 'Create');
  }
  await pressButton(page, optionName);
};

export const addItems = async (page, texts) => {
  for (const text of texts) {
    await getField(page, 'Add an item').fill(text);
    await page.keyboard.press('Enter');
  }
};

/** From Home, creates a list and stays on its detail screen. */
export const createList = async (page, title, itemTexts = []) => {
  await chooseCreateOption(page, 'New list');
  await getField(page, 'Title').fill(title);
  await pressButton(page, 'Save');
  await getHeading(page, title).waitFor();
  await addItems(page, itemTexts);
};

export const chooseCardMenuOption = async (page, title, optionName) => {
  await pressButton(page, `List menu for ${title}`);
  await pressButton(page.getByRole('dialog'), optionName);
};

export const chooseListMenuOption = async (page, optionName) => {
  await pressButton(page, 'List menu');
  await pressButton(page.getByRole('dialog'), optionName);
};
