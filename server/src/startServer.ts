import { addEventCounts } from './analytics/eventCounts';
import type { Clock } from './clock';
import { connectDatabase } from './database';
import type { ModelClient } from './generation/modelClient';
import { registerAiRoutes } from './http/aiRoutes';
import { createHttpServer, type HttpServer } from './http/createHttpServer';
import { registerEventRoutes } from './http/eventRoutes';
import { registerHealthRoutes } from './http/healthRoutes';
import { registerOpenApi } from './http/openApi';
import { registerRateLimit } from './http/rateLimit';
import { migrateDatabase } from './migrateDatabase';
import { createPostgresLedger } from './quota/postgresLedger';
import type { ReceiptVerifier } from './receipts/receiptVerifier';
import { schedulePurge } from './retention';
import type { ServerSettings } from './settings';

export interface ServerDependencies {
  clock: Clock;
  modelClient: ModelClient;
  receiptVerifier: ReceiptVerifier;
}

/**
 * Migrates the database, adds the API to `server` and listens. Closing the server waits for
 * requests in progress, then closes the connection pool.
 */
export const startServer = async (
  settings: ServerSettings,
  dependencies: ServerDependencies,
  server: HttpServer = createHttpServer(settings),
): Promise<HttpServer> => {
  const { clock } = dependencies;
  const database = await connectDatabase(settings.DATABASE_URL);
  server.addHook('onClose', () => database.end());
  try {
    await migrateDatabase(settings.DATABASE_URL, server.log);
    await schedulePurge(server, database, clock);
    await registerRateLimit(server, database, clock, settings);
    await registerOpenApi(server);
    registerHealthRoutes(server, database);
    registerEventRoutes(server, batch => addEventCounts(database, clock.getTime(), batch));
    registerAiRoutes(server, {
      ...dependencies,
      ledger: createPostgresLedger(database, clock, settings.UNPAID_DAILY_BUDGET),
      timeoutMs: settings.GENERATION_TIMEOUT_MS,
    });
    await server.listen({ host: settings.HOST, port: settings.PORT });
    return server;
  } catch (error) {
    await server.close();
    throw error;
  }
};
