import {
  addItems,
  chooseCardMenuOption,
  chooseCreateOption,
  chooseListMenuOption,
  createList,
  getCard,
  getField,
  getHeading,
  getSwitch,
  getText,
  pressButton,
  restartApp,
} from './support/actions';
import { createCategory } from './support/categories';
import { expect, test } from './support/fixtures';

/** Digits only, so that it would also be found in a stack frame's line or column. */
const MARKER = '918273645';

const createText = fieldName => `${fieldName} ${MARKER}`;

/** Returns the bodies of the page's event requests. The array grows as requests are made. */
const recordEventRequests = page => {
  const requestBodies = [];
  page.on('request', request => {
    if (request.url().endsWith('/events')) {
      requestBodies.push(request.postData());
    }
  });
  return requestBodies;
};

const parseEvents = requestBodies => requestBodies.flatMap(body => JSON.parse(body).events);

/** Sends the app to the background and back, which flushes its event queue. */
const flushEvents = page =>
  page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

/** Throws an uncaught error from bundle position 1:42. Its message imitates a frame with the marker. */
const raiseUncaughtError = page =>
  Promise.all([
    page.waitForEvent('pageerror'),
    page.evaluate(marker => {
      const bundleUrl = document.querySelector('script[src]').src;
      setTimeout(() => {
        const error = new RangeError(`${marker}\n    at render (${bundleUrl}:${marker}:${marker})`);
        error.stack += `\n    at render (${bundleUrl}:1:42)`;
        throw error;
      });
    }, MARKER),
  ]);

/** Returns the rows of every table, as JSON. */
const dumpDatabase = async () => {
  const { queryDatabase } = await import('../../dev/server/temporaryDatabase.mts');
  const runQuery = sql => queryDatabase(process.env.JOURNEY_DATABASE_URL, sql);
  const tables = await runQuery("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  return JSON.stringify(
    await Promise.all(tables.map(({ tablename }) => runQuery(`SELECT * FROM ${tablename}`))),
  );
};

const typeMarkerInListFields = async page => {
  await createCategory(page, createText('Category'));
  await chooseCreateOption(page, 'New list');
  await getField(page, 'Title').fill(createText('Title'));
  await getField(page, 'Note').fill(createText('Note'));
  await pressButton(page, 'Save');
  await addItems(page, [createText('Item')]);
  await pressButton(page, `Edit ${createText('Item')}`);
  await getField(page, 'Item text').fill(createText('Edited item'));
  await pressButton(page, 'Back');

  await chooseCardMenuOption(page, createText('Title'), 'Rename');
  await getField(page, 'Title').fill(createText('Renamed'));
  await pressButton(page, 'Save');
  await page.getByLabel('Search lists and items').fill(createText('Search'));
  await pressButton(page, 'Clear search');
};

const typeMarkerInAiFields = async page => {
  await chooseCreateOption(page, 'AI generate');
  await getField(page, 'Title').fill(createText('Beach'));
  await getField(page, 'Description').fill(createText('Description'));
  await pressButton(page, 'Generate');
  await pressButton(page, 'Edit Swimsuits');
  await getField(page, 'Item text').fill(createText('Preview item'));
  await pressButton(page, 'Create list');
};

const provokeModelError = async page => {
  await page.evaluate(() => window.standIns.ai.next('error'));
  await chooseListMenuOption(page, 'Suggest more');
  await getField(page, 'Description').fill(createText('Suggestion'));
  await pressButton(page, 'Generate');
  await getText(page, "Couldn't generate, try again.").waitFor();
};

test('typed text reaches no event, database row or console line', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/^RangeError/, /status of 502/);
  const requestBodies = recordEventRequests(page);
  const consoleLines = [];
  page.on('console', message => consoleLines.push(message.text()));

  await typeMarkerInListFields(page);
  await typeMarkerInAiFields(page);
  await provokeModelError(page);
  await raiseUncaughtError(page);
  const [crashResponse] = await Promise.all([
    page.waitForResponse(response => /"crash"/.test(response.request().postData())),
    restartApp(page),
  ]);

  await expect(getCard(page, createText('Renamed'))).toBeVisible();
  expect(crashResponse.status()).toBe(204);
  expect(parseEvents(requestBodies)).toEqual(
    expect.arrayContaining([
      { type: 'screen_opened', screen: 'AiPreview' },
      { type: 'list_created', source: 'manual' },
      { type: 'list_created', source: 'ai' },
      { type: 'ai_used' },
      { type: 'crash', errorType: 'RangeError', isFatal: true, frames: [{ line: 1, column: 42 }] },
    ]),
  );
  const databaseRows = await dumpDatabase();
  expect(databaseRows).toContain('RangeError');
  expect([databaseRows, ...requestBodies, ...consoleLines].join()).not.toContain(MARKER);
});

test('nothing done while analytics is off is ever sent', async ({
  page,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/^RangeError/);
  await pressButton(page, 'Settings');
  await getSwitch(page, 'Usage analytics').click();
  await pressButton(page, 'Back');
  const requestBodies = recordEventRequests(page);
  await createList(page, 'Groceries');
  await raiseUncaughtError(page);
  await restartApp(page);

  await pressButton(page, 'Settings');
  await getSwitch(page, 'Usage analytics').click();
  await pressButton(page, 'Privacy');
  await getHeading(page, 'Privacy').waitFor();
  await flushEvents(page);

  await expect
    .poll(() => parseEvents(requestBodies))
    .toEqual([{ type: 'screen_opened', screen: 'Privacy' }]);
});
