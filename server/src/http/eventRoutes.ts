import { z } from 'zod';

import { type EventBatch, eventBatchSchema, EVENTS_PATH } from '../../../contract/events';
import type { HttpServer } from './createHttpServer';
import { ERROR_RESPONSE_SCHEMAS } from './errorHandler';

export const registerEventRoutes = (
  server: HttpServer,
  saveBatch: (batch: EventBatch) => Promise<void>,
): void => {
  server.post(EVENTS_PATH, {
    schema: {
      summary: 'Count anonymous analytics events',
      body: eventBatchSchema,
      response: { 204: z.undefined(), ...ERROR_RESPONSE_SCHEMAS },
    },
    handler: async (request, reply) => {
      await saveBatch(request.body);
      return reply.status(204).send();
    },
  });
};
