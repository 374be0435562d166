import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { aiRequestSchema } from '../../../../contract/ai';
import { deferNextCall, startStores } from '../../../../test/helpers/startStores';

const INPUT = { title: 'Beach weekend', description: '' };
const ITEMS = ['Towels', 'Hats', 'Sunscreen'];
const RESETS_AT = '2027-02-01T00:00:00.000Z';
const REQUEST_FAILURE = { status: 'failed', error: 'requestFailed' };

let app;
beforeEach(async () => {
  app = await startStores();
});

const createTexts = (prefix, count) => range(count).map(index => `${prefix} ${index + 1}`);
const createList = itemCount => {
  const items = createTexts('Item', itemCount).map(text => ({ text, done: false }));
  return app.stores.lists.createList({ title: 'Trip' }, { source: 'manual', items }).listId;
};
const queueResponse = response =>
  app.services.ai.generateChecklist.mockResolvedValueOnce({ response });
const queueError = error => app.services.ai.generateChecklist.mockResolvedValueOnce({ error });
const getRequests = () => app.services.ai.generateChecklist.mock.calls.map(([request]) => request);
const generateItems = listId => app.stores.generator.generateItems({ ...INPUT, listId });
const getRemainingCount = () => app.stores.aiQuota.getRemainingCount();

describe('before a request is sent', () => {
  afterEach(() => expect(getRequests()).toEqual([]));

  test('the list cap blocks a new list', async () => {
    range(5).forEach(() => createList(0));

    expect(await generateItems()).toEqual({ status: 'blocked', limit: 'lists' });
  });

  test('the item cap blocks suggestions for a full list', async () => {
    expect(await generateItems(createList(30))).toEqual({ status: 'blocked', limit: 'items' });
  });

  test('a used-up quota blocks a free user', async () => {
    app.stores.aiQuota.setRemainingCount(0);

    expect(await generateItems()).toEqual({ status: 'blocked', limit: 'ai' });
  });

  test('an offline device fails', async () => {
    app.services.connectivity.setOnline(false);

    expect(await generateItems()).toEqual({ status: 'failed', error: 'offline' });
  });

  test('an unavailable keychain fails', async () => {
    jest.spyOn(app.services.secureStorage, 'getInstallId').mockRejectedValue(new Error('Locked.'));

    expect(await generateItems()).toEqual(REQUEST_FAILURE);
  });
});

describe('the request', () => {
  test('satisfies the contract for a list beyond the bound on existing items', async () => {
    await app.grantPro();
    await generateItems(createList(250));

    expect(aiRequestSchema.parse(getRequests()[0]).existingItems).toHaveLength(200);
  });

  test("carries a subscriber's receipt, whatever the free quota is", async () => {
    app.stores.aiQuota.setRemainingCount(0);
    await app.grantPro();
    await generateItems();

    expect(getRequests()).toMatchObject([{ isPro: true, receipt: expect.any(String) }]);
  });

  test('is sent for suggestions at the list cap', async () => {
    const listIds = range(5).map(() => createList(1));
    await generateItems(listIds[0]);

    expect(getRequests()).toMatchObject([{ existingItems: ['Item 1'] }]);
  });
});

describe('the result', () => {
  test('has no blank items or duplicates', async () => {
    queueResponse({ items: ['Towels', ' ', 'TOWELS', '', 'Hats'] });

    expect((await generateItems()).generation.items).toEqual(['Towels', 'Hats']);
  });

  test('is cut to 30 items for a free user', async () => {
    queueResponse({ items: createTexts('Idea', 40) });

    expect((await generateItems()).generation.items).toHaveLength(30);
  });

  test('is not cut for a subscriber', async () => {
    await app.grantPro();
    queueResponse({ items: createTexts('Idea', 40) });

    expect((await generateItems()).generation.items).toHaveLength(40);
  });

  test("is cut to the remaining capacity of a free user's list", async () => {
    queueResponse({ items: ITEMS });

    expect((await generateItems(createList(28))).generation.items).toEqual(['Towels', 'Hats']);
  });

  test('repeats no item of the list, even one that the request omitted', async () => {
    await app.grantPro();
    queueResponse({ items: ['ITEM 1', 'item 250', 'Hats'] });

    expect((await generateItems(createList(250))).generation.items).toEqual(['Hats']);
  });

  test.each([
    [{ code: 'quota' }, { status: 'blocked', limit: 'ai' }],
    [
      { code: 'quota', receiptRefused: true },
      { status: 'failed', error: 'receiptRefused' },
    ],
    [{ code: 'daily' }, { status: 'failed', error: 'dailyLimit' }],
    [{ code: 'rate_limited' }, REQUEST_FAILURE],
    [{ code: 'budget_exhausted' }, REQUEST_FAILURE],
    [{ code: 'model_timeout' }, REQUEST_FAILURE],
    [null, REQUEST_FAILURE],
  ])('of the error %j is %j', async (error, expectedResult) => {
    queueError(error);

    expect(await generateItems()).toEqual(expectedResult);
  });

  test('is a failure that spends nothing if no usable item arrives', async () => {
    queueResponse({ items: [' ', ''] });

    expect(await generateItems()).toEqual(REQUEST_FAILURE);
    expect(getRemainingCount()).toBe(3);
  });
});

describe('a retry after a lost reply', () => {
  test('reuses the requestId until items arrive', async () => {
    queueError(null);
    queueError({ code: 'model_failed' });
    queueResponse({ items: ITEMS });
    for (let attempt = 0; attempt < 4; attempt += 1) {
      await generateItems();
    }

    const requestIds = getRequests().map(request => request.requestId);
    expect(requestIds.map(id => id === requestIds[0])).toEqual([true, true, true, false]);
  });

  test('is sent although the lost reply used the last generation', async () => {
    queueError(null);
    await generateItems();
    app.stores.aiQuota.setRemainingCount(0);
    queueResponse({ items: ITEMS, remaining: 0, resetsAt: RESETS_AT });

    expect((await generateItems()).status).toBe('generated');
  });
});

describe('the counter', () => {
  test("adopts the count in the server's reply", async () => {
    queueResponse({ items: ITEMS, remaining: 1, resetsAt: RESETS_AT });
    await generateItems();

    expect(getRemainingCount()).toBe(1);
  });

  test('counts locally if the reply has no count', async () => {
    queueResponse({ items: ITEMS });
    await generateItems();

    expect(getRemainingCount()).toBe(2);
  });

  test('drops to zero when the server reports the quota as used up', async () => {
    queueError({ code: 'quota', resetsAt: RESETS_AT });
    await generateItems();

    expect(getRemainingCount()).toBe(0);
  });

  test("ignores a subscriber's generations", async () => {
    await app.grantPro();
    queueResponse({ items: ITEMS });
    await generateItems();

    expect(getRemainingCount()).toBe(3);
  });

  test('survives a restart', async () => {
    app.stores.aiQuota.setRemainingCount(1);
    await app.stores.persistence.flushWrites();
    app = await app.restartStores();

    expect(getRemainingCount()).toBe(1);
  });

  test('rolls over at the start of the UTC month', () => {
    const { clock } = app.services;
    app.stores.aiQuota.setRemainingCount(0);

    clock.shiftTime(Date.parse(RESETS_AT) - clock.getTime() - 1);
    expect(getRemainingCount()).toBe(0);
    clock.shiftTime(1);
    expect(getRemainingCount()).toBe(3);
  });

  test('is not reset by setting the clock back', () => {
    app.stores.aiQuota.setRemainingCount(0);
    app.services.clock.shiftTime(-31 * millisecondsInDay);

    expect(getRemainingCount()).toBe(0);
  });

  test('ignores a quota reply that a generation has overtaken', async () => {
    const resolveQuotaCall = deferNextCall(app.services.ai.fetchQuota);
    const refresh = app.stores.aiQuota.refreshQuota();
    queueResponse({ items: ITEMS, remaining: 2, resetsAt: RESETS_AT });
    await generateItems();

    resolveQuotaCall({ remaining: 3, resetsAt: RESETS_AT });
    await refresh;

    expect(getRemainingCount()).toBe(2);
  });
});
