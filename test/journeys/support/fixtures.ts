import { test as base, expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

export { expect };

export const test = base.extend({
  /** A console error or an uncaught exception fails the test, unless it matches a pattern pushed here. */
  expectedConsoleErrors: [
    async ({ browserName: _browserName }, provideFixture) => provideFixture([]),
    { scope: 'test' },
  ],

  /** Opens the app as a simulated device. All devices of one test share an iCloud account. */
  openDevice: async ({ browser, expectedConsoleErrors }, provideFixture) => {
    const cloudId = randomUUID();
    const errorMessages = [];
    const ownedPages = [];

    await provideFixture(async (deviceId, existingPage) => {
      const page = existingPage ?? (await browser.newPage());
      if (!existingPage) {
        ownedPages.push(page);
      }
      page.on('pageerror', error => errorMessages.push(String(error)));
      page.on(
        'console',
        message => message.type() === 'error' && errorMessages.push(message.text()),
      );
      await page.goto(`/?device=${deviceId}&cloud=${cloudId}`);
      await page.getByRole('heading', { name: 'Listwren' }).waitFor();
      return page;
    });

    const unexpectedErrors = errorMessages.filter(
      message => !expectedConsoleErrors.some(pattern => pattern.test(message)),
    );
    await Promise.all(ownedPages.map(page => page.close()));
    expect(unexpectedErrors).toEqual([]);
  },

  /** Device "a", freshly installed and showing Home. */
  page: async ({ page, openDevice }, provideFixture) => provideFixture(await openDevice('a', page)),
});
