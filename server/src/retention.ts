import { purgeEventCounts } from './analytics/eventCounts';
import type { Clock } from './clock';
import type { Database } from './database';
import type { HttpServer } from './http/createHttpServer';
import { purgeRateLimitCounters } from './http/rateLimit';
import { purgeAttempts } from './quota/postgresLedger';
import { purgeUnpaidCalls } from './quota/unpaidBudget';

const PURGE_INTERVAL_MS = 10 * 60_000;

/** Deletes expired rows now and at every interval until `server` closes. */
export const schedulePurge = async (
  server: HttpServer,
  database: Database,
  clock: Clock,
): Promise<void> => {
  const purgeExpiredRows = async (): Promise<void> => {
    const time = clock.getTime();
    try {
      await purgeAttempts(database, time);
      await purgeUnpaidCalls(database, time);
      await purgeRateLimitCounters(database, time);
      await purgeEventCounts(database, time);
    } catch (error) {
      server.log.error({ err: error }, 'Purge failed');
    }
  };
  const timer = setInterval(purgeExpiredRows, PURGE_INTERVAL_MS);
  server.addHook('onClose', async () => clearInterval(timer));
  await purgeExpiredRows();
};
