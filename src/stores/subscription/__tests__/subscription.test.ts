import { millisecondsInDay } from 'date-fns/constants';
import { PRODUCT_IDS } from '../../../../contract/products';
import { INITIAL_BILLING_STATE } from '../../../../dev/standIns/billing';
import { flushPromises } from '../../../../test/helpers/data/TestDevice';
import { deferNextCall, startStores } from '../../../../test/helpers/startStores';

const FREE_ANSWER = INITIAL_BILLING_STATE.entitlement;
const PRO_ANSWER = { ...FREE_ANSWER, isPro: true };

test('the entitlement is verified at start', async () => {
  const { services, grantPro } = await startStores();
  await grantPro();

  const { stores } = await startStores({ billing: services.billing });

  expect(stores.entitlement.getState()).toMatchObject({
    isPro: true,
    productId: PRODUCT_IDS.monthly,
    lastVerifiedAt: '2027-01-15T09:00:00.000Z',
  });
});

test.each([
  ['returns to the foreground', ({ lifecycle }) => lifecycle.setForeground],
  ['reconnects', ({ connectivity }) => connectivity.setOnline],
])('the entitlement is verified when the app %s', async (_trigger, getSetter) => {
  const { stores, services } = await startStores();
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(PRO_ANSWER);

  getSetter(services)(false);
  getSetter(services)(true);
  await flushPromises();

  expect(stores.entitlement.getState().isPro).toBe(true);
});

test('an unreachable store keeps the cached entitlement and receipt after a restart', async () => {
  const { stores, services, billingCommands, grantPro, restartStores } = await startStores();
  await grantPro();
  await stores.persistence.flushWrites();
  await billingCommands.setMode('unreachable');

  const restarted = await restartStores({ billing: services.billing });

  expect(restarted.stores.entitlement.getState().isPro).toBe(true);
  expect(restarted.stores.subscription.getState().receipt).toMatch(/^dev-receipt:/);
});

test('a stale answer does not overwrite a newer one', async () => {
  const { stores, services, grantPro } = await startStores();
  const resolveStaleCall = deferNextCall(jest.spyOn(services.billing, 'getEntitlement'));
  const staleRefresh = stores.subscription.refreshEntitlement();
  await grantPro();

  resolveStaleCall(FREE_ANSWER);
  await staleRefresh;

  expect(stores.entitlement.getState().isPro).toBe(true);
});

test('an older answer still applies if the newer request failed', async () => {
  const { stores, services, billingCommands } = await startStores();
  const resolveOlderCall = deferNextCall(jest.spyOn(services.billing, 'getEntitlement'));
  const olderRefresh = stores.subscription.refreshEntitlement();
  await billingCommands.setMode('unreachable');
  await stores.subscription.refreshEntitlement();

  resolveOlderCall(PRO_ANSWER);
  await olderRefresh;

  expect(stores.entitlement.getState().isPro).toBe(true);
});

test('a lapse keeps the date on which Pro ended', async () => {
  const { stores, services, billingCommands, grantPro } = await startStores();
  await grantPro();
  const { expiresAt } = stores.entitlement.getState();
  services.clock.shiftTime(60 * millisecondsInDay);

  await billingCommands.lapse().then(flushPromises);

  expect(stores.entitlement.getState()).toMatchObject({ isPro: false, expiresAt });
});

test('a purchase whose entitlement cannot be read is unconfirmed, not failed', async () => {
  const { stores, services } = await startStores();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Unreachable.'));

  expect(await stores.subscription.purchaseProduct(PRODUCT_IDS.annual)).toBe('unconfirmed');
});

test('a restore whose entitlement cannot be read does not claim that there is none', async () => {
  const { stores, services } = await startStores();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Unreachable.'));

  expect(await stores.subscription.restorePurchases()).toBe('restoreFailed');
});
