import { PRODUCT_IDS } from '../../../contract/products';
import { createStoreKitBilling } from '../storeKitBilling';

const NOW = '2027-03-10T00:00:00.000Z';
const PAST = '2027-03-08T00:00:00.000Z';
const FUTURE = '2027-03-24T00:00:00.000Z';

const createTransaction = overrides => ({
  id: '2000000000000001',
  productId: PRODUCT_IDS.monthly,
  isVerified: true,
  jws: 'transaction-jws',
  expiresAtMs: Date.parse(FUTURE),
  revokedAtMs: null,
  subscriptionGroupId: '21000001',
  ...overrides,
});

const createStatus = (state, renewalOverrides) => ({
  state,
  transactionId: createTransaction().id,
  renewalInfo: {
    isVerified: true,
    jws: 'renewal-jws',
    willAutoRenew: true,
    gracePeriodExpiresAtMs: null,
    ...renewalOverrides,
  },
});

/** Mocks a native method that rejects with `reply` if it is an Error, else resolves with its JSON. */
const mockReply = reply =>
  reply instanceof Error
    ? jest.fn().mockRejectedValue(reply)
    : jest.fn().mockResolvedValue(JSON.stringify(reply));

function setUpBilling({ isOnline = true, ...replies } = {}) {
  const nativeModule = {
    getProducts: mockReply(replies.products),
    purchase: mockReply(replies.purchase),
    syncPurchases: mockReply(replies.sync),
    getCurrentEntitlements: mockReply(replies.entitlements ?? []),
    getSubscriptionStatuses: mockReply(replies.statuses ?? []),
    getUnfinishedTransactions: mockReply(replies.unfinished ?? []),
    finishTransaction: jest.fn(),
    onTransactionUpdate: jest.fn(),
  };
  const billing = createStoreKitBilling(nativeModule, {
    clock: { getTime: () => Date.parse(NOW) },
    connectivity: { isOnline: () => isOnline },
  });
  return { billing, nativeModule };
}

const getEntitlement = options => setUpBilling(options).billing.getEntitlement();

describe('getProducts', () => {
  const monthly = { id: PRODUCT_IDS.monthly, displayPrice: '2,99 €' };
  const annual = { id: PRODUCT_IDS.annual, displayPrice: '19,99 €' };

  test('returns the store prices in plan order', async () => {
    const { billing } = setUpBilling({ products: [annual, monthly] });
    expect(await billing.getProducts()).toEqual([
      { ...monthly, plan: 'monthly' },
      { ...annual, plan: 'annual' },
    ]);
  });

  test('omits a plan that the store does not return', async () => {
    const { billing } = setUpBilling({ products: [annual] });
    expect(await billing.getProducts()).toEqual([{ ...annual, plan: 'annual' }]);
  });
});

describe('purchase', () => {
  test('finishes a verified transaction', async () => {
    const transaction = createTransaction();
    const { billing, nativeModule } = setUpBilling({
      purchase: { result: 'success', transaction },
    });
    expect(await billing.purchase(PRODUCT_IDS.monthly)).toBe('purchased');
    expect(nativeModule.finishTransaction.mock.calls).toEqual([[transaction.id]]);
  });

  test('rejects an unverified transaction and leaves it unfinished', async () => {
    const transaction = createTransaction({ isVerified: false });
    const { billing, nativeModule } = setUpBilling({
      purchase: { result: 'success', transaction },
    });
    await expect(billing.purchase(PRODUCT_IDS.monthly)).rejects.toThrow('could not verify');
    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
  ])('maps %s to %s', async (result, expected) => {
    const { billing } = setUpBilling({ purchase: { result } });
    expect(await billing.purchase(PRODUCT_IDS.annual)).toBe(expected);
  });
});

describe('restore', () => {
  test.each([
    [false, 'completed'],
    [true, 'cancelled'],
  ])('maps isCancelled %s to %s while online', async (isCancelled, expected) => {
    const { billing } = setUpBilling({ sync: { isCancelled } });
    expect(await billing.restore()).toBe(expected);
  });

  test('rejects a cancellation reported while offline', async () => {
    const { billing } = setUpBilling({ sync: { isCancelled: true }, isOnline: false });
    await expect(billing.restore()).rejects.toThrow('offline');
  });
});

describe('getEntitlement', () => {
  const active = [createTransaction()];
  const expired = [createTransaction({ expiresAtMs: Date.parse(PAST) })];

  test('grants Pro for an active subscription', async () => {
    const statuses = [createStatus('subscribed')];
    expect(await getEntitlement({ entitlements: active, statuses })).toEqual({
      isPro: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt: FUTURE,
      willRenew: true,
      isInGracePeriod: false,
      receipt: 'transaction-jws',
      renewalInfo: 'renewal-jws',
    });
  });

  test('keeps Pro after auto-renewal is turned off', async () => {
    const statuses = [createStatus('subscribed', { willAutoRenew: false })];
    const entitlement = await getEntitlement({ entitlements: active, statuses });
    expect(entitlement).toMatchObject({ isPro: true, willRenew: false });
  });

  test('grants Pro until the end of a grace period', async () => {
    const statuses = [
      createStatus('inGracePeriod', { gracePeriodExpiresAtMs: Date.parse(FUTURE) }),
    ];
    expect(await getEntitlement({ entitlements: expired, statuses })).toMatchObject({
      isPro: true,
      isInGracePeriod: true,
      expiresAt: FUTURE,
      renewalInfo: 'renewal-jws',
    });
  });

  test('selects the transaction that expires last', async () => {
    const annual = createTransaction({ id: '2', productId: PRODUCT_IDS.annual });
    const entitlement = await getEntitlement({ entitlements: [...expired, annual] });
    expect(entitlement.productId).toBe(PRODUCT_IDS.annual);
  });

  test.each([
    ['an unverified transaction', { isVerified: false }],
    ['a revoked transaction', { revokedAtMs: Date.parse(PAST) }],
    ['an unknown product', { productId: 'app.other.pro' }],
  ])('grants nothing for %s', async (_name, overrides) => {
    const entitlement = await getEntitlement({ entitlements: [createTransaction(overrides)] });
    expect(entitlement).toMatchObject({ isPro: false, receipt: null });
  });

  test.each(['expired', 'revoked', 'inBillingRetryPeriod'])(
    'grants nothing for a cached transaction whose status is %s',
    async state => {
      const statuses = [createStatus(state)];
      expect((await getEntitlement({ entitlements: active, statuses })).isPro).toBe(false);
    },
  );

  test('ignores the status of another transaction', async () => {
    const statuses = [{ ...createStatus('expired'), transactionId: '2' }];
    expect((await getEntitlement({ entitlements: active, statuses })).isPro).toBe(true);
  });

  test('ignores unverified renewal info', async () => {
    const statuses = [createStatus('subscribed', { isVerified: false })];
    const entitlement = await getEntitlement({ entitlements: active, statuses });
    expect(entitlement).toMatchObject({ isPro: true, willRenew: false, renewalInfo: null });
  });

  test('treats an empty reply as free while online', async () => {
    expect((await getEntitlement({ entitlements: [] })).isPro).toBe(false);
  });

  test('rejects an empty reply while offline', async () => {
    await expect(getEntitlement({ entitlements: [], isOnline: false })).rejects.toThrow(
      'Inconclusive',
    );
  });

  test('grants Pro for an unexpired transaction if the status lookup fails', async () => {
    const statuses = new Error('networkError');
    const entitlement = await getEntitlement({ entitlements: active, statuses, isOnline: false });
    expect(entitlement).toMatchObject({ isPro: true, expiresAt: FUTURE });
  });

  test('rejects for an expired transaction if the status lookup fails', async () => {
    const statuses = new Error('networkError');
    await expect(getEntitlement({ entitlements: expired, statuses })).rejects.toThrow(
      'Inconclusive',
    );
  });

  test('rejects a malformed reply', async () => {
    await expect(getEntitlement({ entitlements: [{ id: '1' }] })).rejects.toThrow('productId');
  });

  test('finishes only the verified unfinished transactions', async () => {
    const { billing, nativeModule } = setUpBilling({
      unfinished: [
        createTransaction({ id: '1' }),
        createTransaction({ id: '2', isVerified: false }),
      ],
    });
    await billing.getEntitlement();
    expect(nativeModule.finishTransaction.mock.calls).toEqual([['1']]);
  });
});

test('reports transaction updates until unsubscribed', () => {
  const { billing, nativeModule } = setUpBilling();
  const handlers = new Set();
  nativeModule.onTransactionUpdate.mockImplementation(handler => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const emitUpdate = () => handlers.forEach(handler => handler());
  const listener = jest.fn();

  const unsubscribe = billing.subscribe(listener);
  emitUpdate();
  unsubscribe();
  emitUpdate();

  expect(listener).toHaveBeenCalledTimes(1);
});
