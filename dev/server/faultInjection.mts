import { AsyncLocalStorage } from 'node:async_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { AI_CHECKLIST_PATH, AI_TIMEOUT_MS, type AiRequest } from '../../contract/ai';
import { type ModelClient, ModelError } from '../../server/src/generation/modelClient';
import { ApiError } from '../../server/src/http/apiError';
import type { HttpServer } from '../../server/src/http/createHttpServer';
import { createLimitRefusal, getQuota } from '../../server/src/quota/quotaRules';
import { FAULT_KINDS, type FaultKind, NEXT_FAULT_PATH } from './faultKinds';

const faultRequestSchema = z.object({ installId: z.guid(), kind: z.enum(FAULT_KINDS) });

/**
 * Adds the route that schedules a fault for an installId's next generation. Returns a wrapper of
 * `modelClient` that raises the model faults, so that they run the server's real refund path.
 */
export const registerFaultInjection = (
  server: HttpServer,
  modelClient: ModelClient,
): ModelClient => {
  const faultsByInstallId = new Map<string, FaultKind>();
  const requestFault = new AsyncLocalStorage<FaultKind | undefined>();

  server.post(NEXT_FAULT_PATH, { schema: { body: faultRequestSchema } }, ({ body }, reply) => {
    faultsByInstallId.set(body.installId, body.kind);
    return reply.status(204).send();
  });

  server.addHook('preHandler', (request, _reply, done) => {
    if (request.routeOptions.url !== AI_CHECKLIST_PATH) {
      done();
      return;
    }
    const { installId } = request.body as AiRequest;
    const fault = faultsByInstallId.get(installId);
    faultsByInstallId.delete(installId);
    if (fault === 'quota' || fault === 'daily') {
      const quota = getQuota(fault === 'daily' ? 'pro' : 'free', Date.now());
      done(new ApiError(createLimitRefusal(quota)));
    } else {
      requestFault.run(fault, done);
    }
  });

  return {
    getCompletion: async (prompt, signal) => {
      const fault = requestFault.getStore();
      if (fault === 'error') {
        throw new ModelError('request_failed', 500);
      }
      if (fault === 'slow') {
        await sleep(AI_TIMEOUT_MS, undefined, { signal });
      }
      return fault === 'empty' ? '{"items": []}' : modelClient.getCompletion(prompt, signal);
    },
  };
};
