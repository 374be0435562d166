import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY, startServerProcess } from '../../dev/server/serverProcess.mts';
import { connectDatabase, runTransaction } from '../src/database';
import { startDatabaseProxy } from './helpers/databaseProxy';
import {
  addCleanup,
  blockModel,
  database,
  model,
  queryRows,
  startProductionServer,
  startTestServer,
  waitUntil,
} from './helpers/fixtures';

describe('startup', () => {
  test('missing settings are named in one line', async () => {
    await expect(startServerProcess({ MODEL_NAME: 'small', MODEL_API_KEY: '' })).rejects.toThrow(
      /^Exit code 1: .*DATABASE_URL is missing, MODEL_BASE_URL is missing, MODEL_API_KEY is missing\.$/,
    );
  });

  test.each([
    ['DATABASE_URL', 'localhost'],
    ['PORT', 'http'],
    ['GENERATION_TIMEOUT_MS', '20000'],
    ['TRUSTED_PROXIES', 'true'],
    ['UNPAID_DAILY_BUDGET', '-1'],
    ['MODEL_BASE_URL', 'v1'],
    ['MODEL_EXTRA_BODY', '{max_tokens'],
    ['MODEL_EXTRA_BODY', '[]'],
  ])('%s=%s is rejected', async (name, value) => {
    await expect(startTestServer({ [name]: value })).rejects.toThrow(`${name} is invalid`);
  });

  test('a port in use stops the process', async () => {
    const { port } = new URL((await startTestServer()).url);
    await expect(startProductionServer({ PORT: port })).rejects.toThrow(
      /^Exit code 1.*EADDRINUSE/s,
    );
  });

  test('replicas that start together apply each migration once', async () => {
    const replicas = await Promise.all([1, 2, 3, 4].map(() => startTestServer()));
    const responses = await Promise.all(replicas.map(replica => replica.generateChecklist()));
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(
      await queryRows('SELECT name FROM migrations GROUP BY name HAVING count(*) > 1'),
    ).toEqual([]);
  });

  test('the build runs outside the checkout with only its production dependencies', async () => {
    const releaseDirectory = await mkdtemp(join(tmpdir(), 'listwren-release-'));
    addCleanup(() => rm(releaseDirectory, { recursive: true }));
    for (const path of [
      'package.json',
      'package-lock.json',
      'server/package.json',
      'server/dist',
      'server/migrations',
    ]) {
      await cp(join(SERVER_DIRECTORY, '..', path), join(releaseDirectory, path), {
        recursive: true,
      });
    }
    const npmArguments = [
      'ci',
      '--workspace=server',
      '--omit=dev',
      '--prefer-offline',
      '--no-audit',
    ];
    await promisify(execFile)('npm', npmArguments, { cwd: releaseDirectory });
    expect(existsSync(join(releaseDirectory, 'node_modules/react-native'))).toBe(false);

    const server = await startProductionServer({}, join(releaseDirectory, 'server'));
    expect((await server.generateChecklist()).status).toBe(200);
  }, 180_000);
});

test('SIGTERM lets a generation in progress finish', async () => {
  const server = await startProductionServer();
  const unblockModel = blockModel();
  const pendingResponse = server.generateChecklist();
  await waitUntil(() => model.calls.length === 1);
  const exitCode = server.stop('SIGTERM');
  await waitUntil(() => server.outputLines.some(line => line.includes('Shutting down')));
  unblockModel();
  expect(await pendingResponse).toMatchObject({ status: 200, body: { remaining: 2 } });
  expect(await exitCode).toBe(0);
});

test('every log line is JSON', async () => {
  const server = await startProductionServer();
  await server.generateChecklist();
  await server.stop();
  expect(server.outputLines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: { method: 'POST', route: '/ai/checklist' } }),
  );
});

test('the OpenAPI document describes every route from its schema', async () => {
  const api = await startTestServer();
  const { paths } = (await api.sendRequest('/openapi.json')).body;
  expect(Object.keys(paths).sort()).toEqual([
    '/ai/checklist',
    '/ai/quota',
    '/events',
    '/health',
    '/ready',
  ]);
  const { schema } = paths['/ai/checklist'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual([
    'installId',
    'isPro',
    'receipt',
    'title',
    'description',
    'locale',
  ]);
});

describe('database outage', () => {
  let proxy;
  let api;

  beforeEach(async () => {
    proxy = await startDatabaseProxy();
    api = await startProductionServer({ DATABASE_URL: proxy.url });
  });

  test('the server is live but not ready, and calls no model', async () => {
    proxy.disconnect();
    expect((await api.sendRequest('/health')).status).toBe(200);
    expect((await api.sendRequest('/ready')).status).toBe(503);
    expect((await api.generateChecklist()).body.code).toBe('internal');
    expect(model.calls).toHaveLength(0);
  });

  test('the server recovers after losing its connections during a transaction', async () => {
    const pool = await connectDatabase(database.url);
    addCleanup(() => pool.end());
    await runTransaction(pool, async client => {
      await client.query('LOCK TABLE generation_attempts');
      const pendingResponse = api.generateChecklist();
      const blockedQuery =
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'";
      await waitUntil(async () => (await pool.query(blockedQuery)).rowCount > 0);
      // The probe leaves a second, idle connection in the server's pool.
      await api.sendRequest('/ready');
      proxy.disconnect();
      expect((await pendingResponse).status).toBe(500);
    });
    proxy.reconnect();
    expect((await api.sendRequest('/ready')).status).toBe(200);
    expect((await api.generateChecklist()).body.remaining).toBe(2);
  });
});
