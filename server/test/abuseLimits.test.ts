import { randomUUID } from 'node:crypto';

import { createDevReceipt } from '../../dev/server/devReceipt';
import { createCompletion } from '../../dev/server/standInModelServer.mts';
import { clock, DAY_MS, failModel, model, restoreModel, startTestServer } from './helpers/fixtures';

const generateAsNewInstall = (api, forwardedFor = '198.51.100.1') =>
  api.generateChecklist(
    { installId: randomUUID() },
    { headers: { 'x-forwarded-for': forwardedFor } },
  );

describe('per-address rate limit', () => {
  const LIMIT_OF_ONE = { GENERATION_RATE_LIMIT: '1' };

  test('by default it stops invented installIds after 120 generations', async () => {
    const api = await startTestServer();
    const responses = await Promise.all(
      Array.from({ length: 121 }, () => generateAsNewInstall(api)),
    );
    const refusals = responses.filter(({ status }) => status !== 200);
    expect(refusals).toMatchObject([{ status: 429, body: { code: 'rate_limited' } }]);
    expect(model.calls).toHaveLength(120);
  });

  test('replicas share it', async () => {
    await generateAsNewInstall(await startTestServer(LIMIT_OF_ONE));
    const response = await generateAsNewInstall(await startTestServer(LIMIT_OF_ONE));
    expect(response.status).toBe(429);
  });

  test('it resets after the time in Retry-After', async () => {
    const api = await startTestServer(LIMIT_OF_ONE);
    await generateAsNewInstall(api);
    expect((await generateAsNewInstall(api)).headers.get('retry-after')).toBe('3600');
    clock.time += 3_600_000;
    expect((await generateAsNewInstall(api)).status).toBe(200);
  });

  test.each([
    ['separates clients behind a proxy', '198.51.100.1', '198.51.100.2', 200],
    ['separates clients behind two proxies', '192.0.2.1, 10.0.0.1', '192.0.2.2, 10.0.0.1', 200],
    ['ignores an address that the client prepends', '192.0.2.1', '192.0.2.2, 192.0.2.1', 429],
    ['counts an IPv6 /64 prefix as one address', '2001:db8::1', '2001:db8::2', 429],
  ])('it %s', async (_name, firstHeader, secondHeader, expectedStatus) => {
    const api = await startTestServer(LIMIT_OF_ONE);
    await generateAsNewInstall(api, firstHeader);
    expect((await generateAsNewInstall(api, secondHeader)).status).toBe(expectedStatus);
  });

  test.each(['none', '10.0.0.0/8'])(
    'it ignores X-Forwarded-For from loopback with TRUSTED_PROXIES=%s',
    async TRUSTED_PROXIES => {
      const api = await startTestServer({ ...LIMIT_OF_ONE, TRUSTED_PROXIES });
      await generateAsNewInstall(api, '198.51.100.1');
      expect((await generateAsNewInstall(api, '198.51.100.2')).status).toBe(429);
    },
  );

  test('events have their own limit', async () => {
    const api = await startTestServer({ ...LIMIT_OF_ONE, REQUEST_RATE_LIMIT: '1' });
    await api.sendEvents([{ type: 'ai_used' }]);
    expect((await api.sendEvents([{ type: 'ai_used' }])).status).toBe(429);
    expect((await api.generateChecklist()).status).toBe(200);
  });

  test.each(['/health', '/ready'])('%s is exempt', async path => {
    const api = await startTestServer({ REQUEST_RATE_LIMIT: '1' });
    await api.sendRequest(path);
    expect((await api.sendRequest(path)).status).toBe(200);
  });
});

describe('unpaid daily budget', () => {
  test('it bounds simultaneous model calls', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '5' });
    const responses = await Promise.all(
      Array.from({ length: 30 }, () => generateAsNewInstall(api)),
    );
    expect(responses.filter(({ body }) => body.code === 'budget_exhausted')).toHaveLength(25);
    expect(model.calls).toHaveLength(5);
  });

  test('it resets on the next UTC day', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '1' });
    expect(await api.generateChecklists(2)).toEqual([200, 503]);
    clock.time += DAY_MS;
    expect((await api.generateChecklist()).body.remaining).toBe(1);
  });

  test('it does not apply to paying subscribers', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '0' });
    expect((await api.generateChecklist()).status).toBe(503);
    expect((await api.generateChecklist({ receipt: createDevReceipt('a') })).status).toBe(200);
  });

  test('it counts an unusable reply, which the provider bills', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '1' });
    model.createResponse = () => createCompletion('No.');
    expect(await api.generateChecklists(2)).toEqual([502, 503]);
  });

  test('a provider outage does not use it up', async () => {
    const api = await startTestServer({ UNPAID_DAILY_BUDGET: '1' });
    failModel(503);
    await api.generateChecklists(2);
    restoreModel();
    expect((await api.generateChecklist()).status).toBe(200);
  });
});
