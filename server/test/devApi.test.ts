import { createDevReceipt } from '../../dev/server/devReceipt';
import { startDevApi } from '../../dev/server/startDevApi.mts';
import { createApiClient } from './helpers/apiClient';
import { addCleanup, database, model } from './helpers/fixtures';
import { startDatabaseProxy } from './helpers/databaseProxy';

const startApi = async env => {
  const devApi = await startDevApi({ port: 0, env });
  addCleanup(devApi.close);
  return { ...devApi, ...createApiClient(devApi.url) };
};

const scheduleFault = (api, kind) =>
  api.postJson('/dev/ai/next', { installId: api.installId, kind });

describe.each(['real', 'fake'])('%s server', variant => {
  const startVariant = env =>
    startApi({ DATABASE_URL: variant === 'real' ? database.url : undefined, ...env });

  test('states which parts are real', async () => {
    const { summaryLines } = await startVariant();
    expect(summaryLines.join('\n')).toMatch(new RegExp(`Server: ${variant}.*\nModel: stand-in`));
  });

  test('enforces the free quota', async () => {
    const api = await startVariant();
    expect(await api.generateChecklists(4)).toEqual([200, 200, 200, 429]);
  });

  test('accepts a development receipt', async () => {
    const api = await startVariant();
    const fields = { isPro: true, receipt: createDevReceipt('a') };
    expect(await api.generateChecklists(4, fields)).toEqual([200, 200, 200, 200]);
  });

  test('suggests new items for an existing list', async () => {
    const api = await startVariant();
    const existingItems = (await api.generateChecklist()).body.items;
    const { items } = (await api.generateChecklist({ existingItems })).body;
    expect(new Set([...existingItems, ...items]).size).toBe(20);
  });

  test('accepts events', async () => {
    const api = await startVariant();
    expect((await api.sendEvents([{ type: 'ai_used' }])).status).toBe(204);
  });

  test.each([
    ['quota', 'quota', {}],
    ['daily', 'daily', {}],
    ['error', 'model_failed', {}],
    ['empty', 'model_failed', {}],
    ['slow', 'model_timeout', { GENERATION_TIMEOUT_MS: '100' }],
  ])('the fault %s gives the code %s and spends nothing', async (kind, code, env) => {
    const api = await startVariant(env);
    await scheduleFault(api, kind);
    expect((await api.generateChecklist()).body.code).toBe(code);
    expect(await api.getRemaining()).toBe(3);
  });

  test("a fault applies only to its installId's next generation", async () => {
    const api = await startVariant();
    await scheduleFault(api, 'error');
    expect(await createApiClient(api.url).generateChecklists(1)).toEqual([200]);
    expect(await api.generateChecklists(2)).toEqual([502, 200]);
  });
});

test('calls the configured model', async () => {
  const api = await startApi(model.settings);
  await api.generateChecklist();
  expect(model.calls).toHaveLength(1);
});

test('rejects an incomplete model configuration', async () => {
  await expect(startApi({ MODEL_NAME: 'small' })).rejects.toThrow('MODEL_BASE_URL is missing');
});

test('reports an unreachable database in one line', async () => {
  const proxy = await startDatabaseProxy();
  proxy.disconnect();
  await expect(startApi({ DATABASE_URL: proxy.url })).rejects.toThrow(
    /^Cannot connect to PostgreSQL at DATABASE_URL: .+$/,
  );
});
