import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PRODUCT_IDS } from '../../../contract/products';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, pressControl, renderApp } from '../../../test/helpers/renderApp';
import { deferNextCall } from '../../../test/helpers/startStores';

const openSettings = async overrides => {
  const { services, billingCommands } = createTestServices(overrides);
  await renderApp(services);
  await pressButton('Settings');
  return { billing: services.billing, ...billingCommands };
};

const openPaywall = async (storeMode = 'normal') => {
  const store = await openSettings();
  await store.setMode(storeMode);
  await pressButton('Upgrade to Pro');
  return store;
};

const expectText = async text => expect(await screen.findByText(text)).toBeOnTheScreen();

describe('the Paywall', () => {
  test.each([
    ['button', 'Export all', /^Export is part of Pro/],
    ['switch', 'Cloud sync', /^Cloud sync is part of Pro/],
  ])('says why the %s "%s" opened it', async (role, name, expectedText) => {
    await openSettings();
    await pressControl(role, name);

    await expectText(expectedText);
  });

  test("shows a spinner, then the store's own price", async () => {
    const { billing } = await openSettings();
    const resolveProducts = deferNextCall(jest.spyOn(billing, 'getProducts'));
    await pressButton('Upgrade to Pro');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

    await act(async () =>
      resolveProducts([{ id: PRODUCT_IDS.monthly, plan: 'monthly', displayPrice: '3,49 €' }]),
    );

    await expectText('3,49 € a month');
  });

  test.each(['noProducts', 'unreachable'])('offers a retry in store mode %s', async storeMode => {
    const { setMode } = await openPaywall(storeMode);
    await expectText(/^Couldn't load the plans/);

    await setMode('normal');
    await pressButton('Try again');

    await expectText('$19.99 a year');
  });

  test.each([
    ['Buy annual', 'cancelled', /^Purchase cancelled/],
    ['Buy annual', 'pending', /^Waiting for approval/],
    ['Buy annual', 'failed', /^Couldn't complete the purchase/],
    ['Restore purchases', 'normal', /^Nothing to restore/],
    ['Restore purchases', 'cancelled', /^Restore cancelled/],
    ['Restore purchases', 'failed', /^Couldn't restore purchases/],
  ])('reports the result of "%s" in store mode %s', async (buttonName, storeMode, expectedText) => {
    await openPaywall(storeMode);
    await pressButton(buttonName);

    await expectText(expectedText);
  });

  test('returns to the opener when a pending purchase is approved', async () => {
    const { grant } = await openPaywall('pending');
    await pressButton('Buy annual');
    await act(grant);

    await expectText('Manage subscription');
  });

  test('returns to the opener when a restore succeeds', async () => {
    await openPaywall('restorable');
    await pressButton('Restore purchases');

    await expectText('Manage subscription');
  });

  test('leaves Privacy open when Pro arrives, and closes after it', async () => {
    const { grant } = await openPaywall();
    await pressButton('Privacy');
    await act(grant);
    await expectText(/included in the phone's own device backup/);

    await pressButton('Back');

    await expectText('Manage subscription');
  });

  test("links Terms to Apple's standard EULA", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await openPaywall();
    await pressButton('Terms');

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/apple\.com\/.*\/stdeula\/$/));
  });

  test("says that Pro is Apple's on a platform without the App Store", async () => {
    await openSettings({ billing: null, syncStore: null });
    await pressButton('Export all');

    await expectText(/^Pro and iCloud sync are Apple services/);
    expect(screen.queryByRole('button', { name: /^(Buy|Restore)/ })).toBeNull();
  });
});

describe('the subscription settings', () => {
  test.each([
    ['grant', /^Renews on February 1\d, 2027$/],
    ['cancelRenewal', /^Active until February 1\d, 2027$/],
    ['startGracePeriod', /^Payment failed\. .* by February 1\d, 2027 to keep Pro\.$/],
    ['lapse', /^Pro ended on January 1\d, 2027$/],
  ])('show the status and its date after %s', async (command, expectedText) => {
    const store = await openSettings();
    await act(store.grant);
    await act(store[command]);

    await expectText(expectedText);
  });

  test("open the store's subscription management", async () => {
    const { billing, grant } = await openSettings();
    const showManageSubscriptions = jest.spyOn(billing, 'showManageSubscriptions');
    await act(grant);
    await pressButton('Manage subscription');

    expect(showManageSubscriptions).toHaveBeenCalledTimes(1);
  });

  test('restore a subscription', async () => {
    const { setMode } = await openSettings();
    await setMode('restorable');
    await pressButton('Restore purchases');

    await expectText(/^Renews on January 1\d, 2028$/);
  });
});
