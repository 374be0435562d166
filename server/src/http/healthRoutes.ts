import { z } from 'zod';

import type { Database } from '../database';
import type { HttpServer } from './createHttpServer';

const statusSchema = z.object({ status: z.enum(['ok', 'unavailable']) });
const PROBE_OPTIONS = { config: { rateLimit: false } } as const;

export const registerHealthRoutes = (server: HttpServer, database: Database): void => {
  server.get('/health', {
    ...PROBE_OPTIONS,
    schema: { summary: 'Liveness: the process responds', response: { 200: statusSchema } },
    handler: async (_request, reply) => reply.send({ status: 'ok' }),
  });

  server.get('/ready', {
    ...PROBE_OPTIONS,
    schema: {
      summary: 'Readiness: the database responds',
      response: { 200: statusSchema, 503: statusSchema },
    },
    handler: async (request, reply) => {
      try {
        await database.query('SELECT 1');
        return reply.send({ status: 'ok' });
      } catch (error) {
        request.log.warn({ err: error }, 'Database unavailable');
        return reply.status(503).send({ status: 'unavailable' });
      }
    },
  });
};
