import { finished } from 'node:stream';

import type { FastifyReply } from 'fastify';

import {
  AI_CHECKLIST_PATH,
  AI_QUOTA_PATH,
  aiQuotaRequestSchema,
  aiQuotaResponseSchema,
  aiRequestSchema,
  aiResponseSchema,
} from '../../../contract/ai';
import { generateChecklist, type GenerationDependencies } from '../generation/generateChecklist';
import type { HttpServer } from './createHttpServer';
import { ERROR_RESPONSE_SCHEMAS } from './errorHandler';

interface AiRouteOptions extends GenerationDependencies {
  timeoutMs: number;
}

/** Returns a signal that aborts after `timeoutMs`, or if the client disconnects before the reply. */
const createAbortSignal = (reply: FastifyReply, timeoutMs: number): AbortSignal => {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  finished(reply.raw, () => {
    clearTimeout(timer);
    if (!reply.raw.writableEnded) {
      controller.abort();
    }
  });
  return controller.signal;
};

export const registerAiRoutes = (server: HttpServer, options: AiRouteOptions): void => {
  server.post(AI_CHECKLIST_PATH, {
    schema: {
      summary: 'Generate checklist items',
      body: aiRequestSchema,
      response: { 200: aiResponseSchema, ...ERROR_RESPONSE_SCHEMAS },
    },
    handler: ({ body, log }, reply) =>
      generateChecklist(options, body, {
        log,
        signal: createAbortSignal(reply, options.timeoutMs),
      }),
  });

  // POST keeps the installId out of URLs, which proxies log.
  server.post(AI_QUOTA_PATH, {
    schema: {
      summary: 'Read the free monthly quota',
      body: aiQuotaRequestSchema,
      response: { 200: aiQuotaResponseSchema, ...ERROR_RESPONSE_SCHEMAS },
    },
    handler: ({ body }) => options.ledger.getFreeQuota(body.installId),
  });
};
