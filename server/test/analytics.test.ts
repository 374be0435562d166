import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { EVENT_LIMITS, SCREEN_NAMES } from '../../contract/events';
import { SERVER_DIRECTORY } from '../../dev/server/serverProcess.mts';
import { clock, database, DAY_MS, queryRows, startTestServer } from './helpers/fixtures';

const AI_USED = { type: 'ai_used' };
const FRAME = { line: 1, column: 4242 };
const CRASH = { type: 'crash', errorType: 'TypeError', isFatal: true, frames: [FRAME] };
const SCREEN_EVENTS = SCREEN_NAMES.map(screen => ({ type: 'screen_opened', screen }));

const getEventCounts = () =>
  queryRows('SELECT day::text, event, event_count::integer AS count FROM event_counts');

const runReport = (...args) =>
  promisify(execFile)(process.execPath, ['dist/report.js', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: database.url },
  });

test('equal events are added to one daily counter', async () => {
  const api = await startTestServer();
  await api.sendEvents([AI_USED, AI_USED]);
  await api.sendEvents([AI_USED]);
  expect(await getEventCounts()).toEqual([{ day: '2027-01-15', event: AI_USED, count: 3 }]);
});

test('simultaneous batches in opposite orders are all counted', async () => {
  const api = await startTestServer();
  const batches = [SCREEN_EVENTS, SCREEN_EVENTS.toReversed()];
  await Promise.all(Array.from({ length: 40 }, (_, index) => api.sendEvents(batches[index % 2])));
  expect((await getEventCounts()).map(({ count }) => count)).toEqual(SCREEN_NAMES.map(() => 40));
});

test('the largest valid batch is stored', async () => {
  const api = await startTestServer();
  const frames = Array.from({ length: EVENT_LIMITS.maxStackFrames }, (_, index) => ({
    line: 2 ** 31 - 1 - index * 12_345_677,
    column: 2 ** 31 - 1 - index * 34_567_891,
  }));
  const events = Array(EVENT_LIMITS.maxBatchSize).fill({ ...CRASH, frames });
  expect((await api.sendEvents(events)).status).toBe(204);
});

test.each([
  ['an installId', [AI_USED], { installId: 'a' }],
  ['text as the version', [AI_USED], { appVersion: '1.0-Milk' }],
  ['an unknown event type', [{ type: 'Milk' }], {}],
  ['an unknown screen', [{ type: 'screen_opened', screen: 'Milk' }], {}],
  ['a list title', [{ type: 'list_created', source: 'manual', title: 'Milk' }], {}],
  ['an error message', [{ ...CRASH, message: 'Milk' }], {}],
  ['an unknown error type', [{ ...CRASH, errorType: 'Milk' }], {}],
  ['text in a stack frame', [{ ...CRASH, frames: [{ ...FRAME, methodName: 'Milk' }] }], {}],
  ['too many events', Array(EVENT_LIMITS.maxBatchSize + 1).fill(AI_USED), {}],
])('a batch with %s is rejected', async (_name, events, fields) => {
  const api = await startTestServer();
  expect((await api.sendEvents(events, fields)).status).toBe(400);
  expect(await getEventCounts()).toEqual([]);
});

test('the report prints daily counts, then crashes by frequency', async () => {
  clock.time = Date.now();
  const api = await startTestServer();
  const rareCrash = { ...CRASH, errorType: 'RangeError' };
  await api.sendEvents([...SCREEN_EVENTS, AI_USED, rareCrash, CRASH, CRASH]);
  const { stdout } = await runReport();
  expect(stdout).toMatch(/\d{4}-\d\d-\d\d\W+13\W+0\W+1\W+3\W/);
  expect(stdout).toMatch(/2\W+ios\W+1\.0\.0\W+TypeError\W+true\W+1:4242.*\n.*RangeError/);
});

test('the report covers only the requested days', async () => {
  clock.time = Date.now() - 20 * DAY_MS;
  await (await startTestServer()).sendEvents([CRASH]);
  expect((await runReport()).stdout).not.toContain('TypeError');
  expect((await runReport('--days', '30')).stdout).toContain('TypeError');
});

test('the report rejects an invalid day count', async () => {
  await expect(runReport('--days', 'all')).rejects.toMatchObject({
    code: 1,
    stderr: '--days must be an integer from 1 to 90.\n',
  });
});
