import { once } from 'node:events';
import { createServer } from 'node:http';

import { createCompletion } from '../../dev/server/standInModelServer.mts';
import { logSerializers } from '../src/http/logSerializers';
import {
  addCleanup,
  clock,
  DAY_MS,
  failModel,
  model,
  queryRows,
  startProductionServer,
  startTestServer,
} from './helpers/fixtures';

const MARKER = 'zqxmarker';
const MARKED_FIELDS = {
  title: MARKER,
  description: `a\n    at ${MARKER} (a.js:1:2)`,
  existingItems: [MARKER],
  locale: MARKER,
  isPro: true,
  receipt: MARKER,
  renewalInfo: MARKER,
};

/** Returns the rows of every table, keyed by table name. */
const dumpDatabase = async () => {
  const tables = await queryRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const entries = tables.map(async ({ tablename }) => [
    tablename,
    await queryRows(`TABLE ${tablename}`),
  ]);
  return Object.fromEntries(await Promise.all(entries));
};

test('user text reaches no log line or database row', async () => {
  const server = await startProductionServer({ LOG_LEVEL: 'trace' });
  const responses = [];
  for (const completion of [
    createCompletion(JSON.stringify({ items: [1, 2, 3].map(index => `${MARKER} ${index}`) })),
    createCompletion(`{"items": ["${MARKER}`),
    createCompletion(MARKER, 'length'),
    { choices: MARKER },
  ]) {
    model.createResponse = () => completion;
    responses.push(await server.generateChecklist(MARKED_FIELDS));
  }
  failModel(400, { error: { message: MARKER, code: MARKER, type: MARKER } });
  responses.push(
    await server.generateChecklist(MARKED_FIELDS),
    await server.generateChecklist({ ...MARKED_FIELDS, installId: MARKER }),
    await server.generateChecklist({}, { headers: { 'content-type': `text/${MARKER}` } }),
    await server.postText('/ai/checklist', `{"title": ${MARKER}`),
    await server.sendEvents([{ type: 'ai_used', [MARKER]: MARKER }]),
    await server.sendRequest(`/${MARKER}?title=${MARKER}`),
    await server.sendRequest(`/${MARKER}%E0%A4%A`),
  );
  await queryRows('ALTER TABLE generation_attempts RENAME TO unavailable_attempts');
  responses.push(await server.generateChecklist(MARKED_FIELDS));
  await server.stop();

  expect(responses.map(({ status }) => status)).toEqual([
    200, 502, 502, 502, 502, 400, 415, 400, 400, 404, 400, 500,
  ]);
  expect(server.outputLines.join('\n')).toContain('Request failed');
  expect(server.outputLines.join('\n')).not.toContain(MARKER);
  expect(JSON.stringify(await dumpDatabase())).not.toContain(MARKER);
});

test('an error is logged with its stack frames and without its message', () => {
  const entry = logSerializers.err(new TypeError(MARKED_FIELDS.description));
  expect(entry).toMatchObject({
    type: 'TypeError',
    stack: expect.stringContaining('privacy.test'),
  });
  expect(JSON.stringify(entry)).not.toContain(MARKER);
});

test('the client address is neither stored nor logged', async () => {
  const server = await startProductionServer();
  const address = '198.51.100.77';
  await server.generateChecklist({}, { headers: { 'x-forwarded-for': address } });
  await server.stop();
  const tables = await dumpDatabase();
  expect(tables.rate_limit_counters).toHaveLength(1);
  expect(JSON.stringify([tables, server.outputLines])).not.toContain(address);
});

test('tracing and debug variables of the model SDKs have no effect', async () => {
  const tracedUrls = [];
  const collector = createServer((request, response) => {
    tracedUrls.push(request.url);
    response.end('{}');
  });
  await once(collector.listen(0, '127.0.0.1'), 'listening');
  addCleanup(() => collector.close());
  const collectorUrl = `http://127.0.0.1:${collector.address().port}`;
  const server = await startProductionServer({
    LANGSMITH_TRACING: 'true',
    LANGSMITH_TRACING_V2: 'true',
    LANGCHAIN_TRACING: 'true',
    LANGCHAIN_TRACING_V2: 'true',
    LANGSMITH_ENDPOINT: collectorUrl,
    LANGCHAIN_ENDPOINT: collectorUrl,
    LANGSMITH_GATEWAY: collectorUrl,
    LANGSMITH_API_KEY: 'test-key',
    LANGCHAIN_CALLBACKS_BACKGROUND: 'false',
    LANGCHAIN_VERBOSE: 'true',
    OPENAI_LOG: 'debug',
  });
  expect((await server.generateChecklist({ title: MARKER })).status).toBe(200);
  await server.stop();
  expect(tracedUrls).toEqual([]);
  expect(server.outputLines.join('\n')).not.toContain(MARKER);
});

test.each([
  [0, ['event_counts', 'generation_attempts', 'rate_limit_counters', 'unpaid_model_calls']],
  [1, ['event_counts', 'generation_attempts']],
  [17, ['event_counts']],
  [89, ['event_counts']],
  [90, []],
])('after %i days, only %j have rows', async (dayCount, expectedTables) => {
  const api = await startTestServer();
  await api.generateChecklist();
  await api.sendEvents([{ type: 'ai_used' }]);
  clock.time += dayCount * DAY_MS;
  // A server purges when it starts.
  await startTestServer();
  const tables = await dumpDatabase();
  const populatedTables = Object.keys(tables).filter(
    name => name !== 'migrations' && tables[name].length > 0,
  );
  expect(populatedTables.sort()).toEqual(expectedTables);
});
