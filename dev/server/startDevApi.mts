import { systemClock } from '../../server/src/clock';
import { createModelClient } from '../../server/src/generation/createModelClient';
import { registerAiRoutes } from '../../server/src/http/aiRoutes';
import { createHttpServer, type HttpServer } from '../../server/src/http/createHttpServer';
import { registerEventRoutes } from '../../server/src/http/eventRoutes';
import {
  type Environment,
  modelSettingsSchema,
  parseSettings,
  serverSettingsSchema,
  timeoutSettingsSchema,
} from '../../server/src/settings';
import { type ServerDependencies, startServer } from '../../server/src/startServer';
import { registerFaultInjection } from './faultInjection.mts';
import { createInMemoryLedger } from './inMemoryLedger.mts';
import { standInModel } from './standInModel.mts';
import { standInReceiptVerifier } from './standInReceiptVerifier.mts';
import { UNLIMITED_SETTINGS } from './unlimitedSettings';

const HOST = '127.0.0.1';

interface DevApiOptions {
  port: number;
  env: Environment;
}

interface DevApi {
  url: string;
  /** One line for each part, stating whether it is real or a stand-in. */
  summaryLines: string[];
  close(): Promise<void>;
}

const startRealServer = async (
  server: HttpServer,
  dependencies: ServerDependencies,
  { port, env }: DevApiOptions,
) => {
  const variables = { ...UNLIMITED_SETTINGS, ...env, HOST, PORT: String(port) };
  await startServer(parseSettings(serverSettingsSchema, variables), dependencies, server);
};

const startFakeServer = async (
  server: HttpServer,
  dependencies: ServerDependencies,
  { port, env }: DevApiOptions,
) => {
  const timeoutMs = parseSettings(timeoutSettingsSchema, env).GENERATION_TIMEOUT_MS;
  registerAiRoutes(server, { ...dependencies, ledger: createInMemoryLedger(), timeoutMs });
  registerEventRoutes(server, async () => {});
  await server.listen({ host: HOST, port });
};

/** Starts the real server if `env` has DATABASE_URL, and a fake one without a database otherwise. */
export const startDevApi = async (options: DevApiOptions): Promise<DevApi> => {
  const { env } = options;
  const hasModel = env.MODEL_BASE_URL || env.MODEL_NAME || env.MODEL_API_KEY;
  const modelClient = hasModel
    ? createModelClient(parseSettings(modelSettingsSchema, env))
    : standInModel;
  // Model failures are warnings, and the stand-in model fails only on request.
  const server = createHttpServer({ LOG_LEVEL: hasModel ? 'warn' : 'error', TRUSTED_PROXIES: [] });
  const dependencies = {
    clock: systemClock,
    modelClient: registerFaultInjection(server, modelClient),
    receiptVerifier: standInReceiptVerifier,
  };
  const startApi = env.DATABASE_URL ? startRealServer : startFakeServer;
  await startApi(server, dependencies, options);

  return {
    url: server.listeningOrigin,
    summaryLines: [
      env.DATABASE_URL
        ? 'Server: real, on PostgreSQL'
        : 'Server: fake, in memory (set DATABASE_URL for the real one)',
      hasModel
        ? `Model: real (${env.MODEL_NAME})`
        : 'Model: stand-in (set MODEL_BASE_URL, MODEL_NAME and MODEL_API_KEY for a real one)',
      'Receipt verifier: stand-in',
    ],
    close: async () => {
      server.server.closeAllConnections();
      await server.close();
    },
  };
};
