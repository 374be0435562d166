import { randomUUID } from 'node:crypto';

import { createDevReceipt } from '../../dev/server/devReceipt';
import { createCompletion } from '../../dev/server/standInModelServer.mts';
import { UNLIMITED_SETTINGS } from '../../dev/server/unlimitedSettings';
import { createApiClient } from './helpers/apiClient';
import {
  blockModel,
  clock,
  DAY_MS,
  failModel,
  model,
  queryRows,
  restoreModel,
  startProductionServer,
  startTestServer,
  waitUntil,
} from './helpers/fixtures';

const NEXT_MONTH = '2027-02-01T00:00:00.000Z';
const LEASE_MS = 20_000;
const FULL_QUOTA_STATUSES = [200, 200, 200, 429];
const createProFields = subscriptionId => ({
  isPro: true,
  receipt: createDevReceipt(subscriptionId),
});

describe('free quota', () => {
  test('a response reports the remaining quota', async () => {
    const api = await startTestServer();
    const { body } = await api.generateChecklist();
    expect(body).toEqual({ items: expect.any(Array), remaining: 2, resetsAt: NEXT_MONTH });
  });

  test('the fourth generation is refused without a model call', async () => {
    const api = await startTestServer();
    await api.generateChecklists(3);
    expect(await api.generateChecklist()).toMatchObject({
      status: 429,
      body: { code: 'quota', resetsAt: NEXT_MONTH },
    });
    expect(model.calls).toHaveLength(3);
  });

  test('a reinstalled app can read its quota', async () => {
    const api = await startTestServer();
    await api.generateChecklists(2);
    const { body } = await api.postJson('/ai/quota', { installId: api.installId });
    expect(body).toEqual({ remaining: 1, resetsAt: NEXT_MONTH });
  });

  test('it resets at the start of the UTC month', async () => {
    const api = await startTestServer();
    await api.generateChecklists(3);
    clock.time = Date.parse(NEXT_MONTH) - 1;
    expect(await api.getRemaining()).toBe(0);
    clock.time += 1;
    expect(await api.generateChecklists(4)).toEqual(FULL_QUOTA_STATUSES);
  });

  test('the letter case of an installId is ignored', async () => {
    const api = await startTestServer();
    await api.generateChecklist({ installId: api.installId.toUpperCase() });
    expect(await api.getRemaining()).toBe(2);
  });

  test('200 simultaneous requests across two processes give exactly 3 generations', async () => {
    const servers = await Promise.all([1, 2].map(() => startProductionServer(UNLIMITED_SETTINGS)));
    const installId = randomUUID();
    const responses = await Promise.all(
      Array.from({ length: 200 }, (_, index) =>
        servers[index % 2].generateChecklist({ installId }),
      ),
    );
    expect(responses.filter(({ status }) => status === 200)).toHaveLength(3);
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(197);
    expect(model.calls).toHaveLength(3);
  });

  test('quota held by a generation in progress is not reported as used up', async () => {
    const api = await startTestServer();
    await api.generateChecklists(2);
    const unblockModel = blockModel();
    const pendingResponse = api.generateChecklist();
    await waitUntil(() => model.calls.length === 3);
    expect((await api.generateChecklist()).body.code).toBe('rate_limited');
    unblockModel();
    await pendingResponse;
  });
});

describe('a failure spends nothing', () => {
  const expectFullQuota = async api => {
    restoreModel();
    expect(await api.generateChecklists(4)).toEqual(FULL_QUOTA_STATUSES);
  };

  test('model error', async () => {
    const api = await startTestServer();
    failModel(500);
    expect((await api.generateChecklist()).status).toBe(502);
    await expectFullQuota(api);
  });

  test('too few items', async () => {
    const api = await startTestServer();
    model.createResponse = () => createCompletion('{"items": ["Hat", "HAT", " ", "Towel"]}');
    expect((await api.generateChecklist()).status).toBe(502);
    await expectFullQuota(api);
  });

  test('timeout', async () => {
    const api = await startTestServer();
    const shortTimeoutApi = await startTestServer({ GENERATION_TIMEOUT_MS: '100' });
    blockModel();
    const response = await shortTimeoutApi.generateChecklist({ installId: api.installId });
    expect(response).toMatchObject({ status: 504, body: { code: 'model_timeout' } });
    await expectFullQuota(api);
  });

  test('client disconnect, which also aborts the model call', async () => {
    const api = await startTestServer();
    blockModel();
    const controller = new AbortController();
    const pendingResponse = api.generateChecklist({}, { signal: controller.signal });
    await waitUntil(() => model.calls.length === 1);
    controller.abort();
    await expect(pendingResponse).rejects.toMatchObject({ name: 'AbortError' });
    await waitUntil(() => model.calls[0].reply.raw.destroyed);
    await waitUntil(async () => (await queryRows('TABLE generation_attempts')).length === 0);
    await expectFullQuota(api);
  });

  test('server killed during the model call', async () => {
    const api = await startTestServer();
    const server = await startProductionServer();
    blockModel();
    const outcomes = Promise.allSettled([server.generateChecklist({ installId: api.installId })]);
    await waitUntil(() => model.calls.length === 1);
    await server.stop('SIGKILL');
    expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
    clock.time = Date.now();
    expect(await api.getRemaining()).toBe(3);
    clock.time += LEASE_MS;
    await expectFullQuota(api);
  });

  test('model response that arrives after the lease has expired', async () => {
    const api = await startTestServer();
    const unblockModel = blockModel();
    const pendingResponse = api.generateChecklist();
    await waitUntil(() => model.calls.length === 1);
    clock.time += LEASE_MS;
    unblockModel();
    expect((await pendingResponse).status).toBe(500);
    await expectFullQuota(api);
  });
});

describe('retry with the same requestId', () => {
  const fields = { requestId: randomUUID() };

  test('two retries are not charged', async () => {
    const api = await startTestServer();
    expect(await api.generateChecklists(3, fields)).toEqual([200, 200, 200]);
    expect(await api.getRemaining()).toBe(2);
  });

  test('a third retry is charged', async () => {
    const api = await startTestServer();
    await api.generateChecklists(4, fields);
    expect(await api.getRemaining()).toBe(1);
  });

  test('it succeeds when the lost response used the last generation', async () => {
    const api = await startTestServer();
    await api.generateChecklists(2);
    expect(await api.generateChecklists(4, fields)).toEqual([200, 200, 200, 429]);
  });

  test('failed retries neither refund the charge nor use the allowance', async () => {
    const api = await startTestServer();
    await api.generateChecklist(fields);
    failModel(500);
    await api.generateChecklists(3, fields);
    expect(await api.getRemaining()).toBe(2);
    restoreModel();
    expect((await api.generateChecklist(fields)).body.remaining).toBe(2);
  });

  test('a retry that overlaps the original request is charged once', async () => {
    const api = await startTestServer();
    const unblockModel = blockModel();
    const responses = Promise.all([api.generateChecklist(fields), api.generateChecklist(fields)]);
    await waitUntil(() => model.calls.length === 2);
    unblockModel();
    await responses;
    expect(await api.getRemaining()).toBe(2);
  });
});

describe('Pro quota', () => {
  const startExhaustedServer = async () => {
    const api = await startTestServer();
    const responses = await Promise.all(
      Array.from({ length: 100 }, () => api.generateChecklist(createProFields('a'))),
    );
    expect(responses.map(({ status }) => status)).toEqual(Array(100).fill(200));
    return api;
  };

  test('the 101st generation is refused until the next UTC day', async () => {
    const api = await startExhaustedServer();
    expect(await api.generateChecklist(createProFields('a'))).toMatchObject({
      status: 429,
      body: { code: 'daily', resetsAt: '2027-01-16T00:00:00.000Z' },
    });
    clock.time += DAY_MS / 2;
    expect((await api.generateChecklist(createProFields('a'))).status).toBe(200);
  });

  test('it is counted against both the subscription and the installId', async () => {
    const api = await startExhaustedServer();
    const otherInstall = createApiClient(api.url);
    expect((await otherInstall.generateChecklist(createProFields('a'))).body.code).toBe('daily');
    expect((await api.generateChecklist(createProFields('b'))).body.code).toBe('daily');
    expect((await otherInstall.generateChecklist(createProFields('b'))).status).toBe(200);
  });

  test('a Pro generation neither charges nor reports the free quota', async () => {
    // On the first of a month, the daily and the monthly period start together.
    clock.time = Date.parse(NEXT_MONTH);
    const api = await startTestServer();
    const { body } = await api.generateChecklist(createProFields('a'));
    expect(Object.keys(body)).toEqual(['items']);
    expect(await api.getRemaining()).toBe(3);
  });
});
