import { setTimeout as sleep } from 'node:timers/promises';

import { startServerProcess } from '../../../dev/server/serverProcess.mts';
import {
  createStandInCompletion,
  startStandInModelServer,
} from '../../../dev/server/standInModelServer.mts';
import { standInReceiptVerifier } from '../../../dev/server/standInReceiptVerifier.mts';
import { createTemporaryDatabase, queryDatabase } from '../../../dev/server/temporaryDatabase.mts';
import { createModelClient } from '../../src/generation/createModelClient';
import { modelSettingsSchema, parseSettings, serverSettingsSchema } from '../../src/settings';
import { startServer } from '../../src/startServer';
import { createApiClient } from './apiClient';

export const START_TIME = Date.parse('2027-01-15T12:00:00Z');
export const DAY_MS = 86_400_000;
/** Shorter than the generation timeout, so that the latter cannot satisfy a predicate. */
const WAIT_TIMEOUT_MS = 15_000;

/** Importing this module gives each test an empty database and a stand-in model server. */
export let database;
export let model;
export const clock = { time: START_TIME, getTime: () => clock.time };

const cleanups = [];

/** Runs `cleanup` after the current test, in reverse order of registration. */
export const addCleanup = cleanup => cleanups.unshift(cleanup);

export const waitUntil = async predicate => {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await predicate())) {
    if (Date.now() > deadline) {
      throw new Error(`Timeout after ${WAIT_TIMEOUT_MS} ms waiting for ${predicate}`);
    }
    await sleep(10);
  }
};

/** Blocks model responses until the returned function is called. */
export const blockModel = () => {
  let unblockModel;
  const unblocked = new Promise(resolve => (unblockModel = resolve));
  model.createResponse = request => unblocked.then(() => createStandInCompletion(request));
  return unblockModel;
};

export const failModel = (status, body = {}) => {
  model.createResponse = (_request, reply) => reply.status(status).send(body);
};

export const restoreModel = () => {
  model.createResponse = createStandInCompletion;
};

export const queryRows = sql => queryDatabase(database.url, sql);

const createEnvironment = overrides => ({
  DATABASE_URL: database.url,
  ...model.settings,
  ...overrides,
});

/** Starts the server in this process, on a clock that the test sets through `clock.time`. */
export const startTestServer = async (overrides, receiptVerifier = standInReceiptVerifier) => {
  const env = createEnvironment({ PORT: '0', LOG_LEVEL: 'silent', ...overrides });
  const server = await startServer(parseSettings(serverSettingsSchema, env), {
    clock,
    modelClient: createModelClient(parseSettings(modelSettingsSchema, env)),
    receiptVerifier,
  });
  addCleanup(() => {
    server.server.closeAllConnections();
    return server.close();
  });
  return createApiClient(server.listeningOrigin);
};

/** Starts the built production entry as a child process. */
export const startProductionServer = async (overrides, directory) => {
  const server = await startServerProcess(createEnvironment(overrides), directory);
  addCleanup(() => server.stop('SIGKILL'));
  return { ...server, ...createApiClient(server.url) };
};

beforeAll(async () => {
  database = await createTemporaryDatabase(process.env.DATABASE_URL);
});

beforeEach(async () => {
  clock.time = START_TIME;
  const calls = [];
  const modelServer = await startStandInModelServer((body, reply) => {
    calls.push({ body, reply });
    return model.createResponse(body, reply);
  });
  model = { calls, settings: modelServer.settings };
  restoreModel();
  addCleanup(modelServer.close);
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) {
    await cleanup();
  }
  if (database) {
    await queryRows('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
  }
});

afterAll(() => database?.drop());
