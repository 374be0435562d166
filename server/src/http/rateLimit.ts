import { createHash } from 'node:crypto';

import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
  normalizeIP,
} from '@fastify/rate-limit';

import { AI_CHECKLIST_PATH } from '../../../contract/ai';
import type { Clock } from '../clock';
import type { Database } from '../database';
import type { ServerSettings } from '../settings';
import { ApiError } from './apiError';
import type { HttpServer } from './createHttpServer';

const WINDOW_MS = 60 * 60_000;
const BUCKET_HEX_DIGITS = 5;

interface Counter {
  current: number;
  /** Milliseconds until the window ends. */
  ttl: number;
}

/**
 * Returns a 20-bit hash of an IPv4 address or IPv6 /64 prefix. About 4,096 IPv4 addresses share
 * each value, so a stored counter cannot be traced to one address.
 */
const getAddressBucket = (address: string): string =>
  createHash('sha256').update(normalizeIP(address)).digest('hex').slice(0, BUCKET_HEX_DIGITS);

/** Returns a fixed-window store whose counters all replicas share. */
const createStoreClass = (database: Database, clock: Clock): FastifyRateLimitStoreCtor =>
  class PostgresStore implements FastifyRateLimitStore {
    incr(key: string, callback: (error: Error | null, counter?: Counter) => void): void {
      const time = clock.getTime();
      database
        .query<Counter>(
          `INSERT INTO rate_limit_counters AS counter (key, request_count, expires_at)
           VALUES ($1, 1, $3)
           ON CONFLICT (key) DO UPDATE SET
             request_count =
               CASE WHEN counter.expires_at > $2 THEN counter.request_count + 1 ELSE 1 END,
             expires_at = CASE WHEN counter.expires_at > $2 THEN counter.expires_at ELSE $3 END
           RETURNING request_count AS current, date_part('epoch', expires_at - $2) * 1000 AS ttl`,
          [key, new Date(time), new Date(time + WINDOW_MS)],
        )
        .then(({ rows }) => callback(null, rows[0]), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };

/** Limits requests per address and route, on the routes registered after this call. */
export const registerRateLimit = async (
  server: HttpServer,
  database: Database,
  clock: Clock,
  { GENERATION_RATE_LIMIT, REQUEST_RATE_LIMIT }: ServerSettings,
): Promise<void> => {
  await server.register(rateLimit, {
    store: createStoreClass(database, clock),
    timeWindow: WINDOW_MS,
    keyGenerator: ({ routeOptions, ip }) => `${routeOptions.url} ${getAddressBucket(ip)}`,
    max: ({ routeOptions }) =>
      routeOptions.url === AI_CHECKLIST_PATH ? GENERATION_RATE_LIMIT : REQUEST_RATE_LIMIT,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError({ code: 'rate_limited', message: `Too many requests. Retry in ${after}.` }),
  });
};

export const purgeRateLimitCounters = async (database: Database, time: number): Promise<void> => {
  await database.query('DELETE FROM rate_limit_counters WHERE expires_at <= $1', [new Date(time)]);
};
