import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { AI_TIMEOUT_MS } from '../../../contract/ai';
import type { ServerSettings } from '../settings';
import { ApiError } from './apiError';
import { checkBodyComplexity } from './bodyComplexity';
import { handleError } from './errorHandler';
import { logSerializers } from './logSerializers';

const MAX_BODY_BYTES = 512 * 1024;

export type HttpServer = ReturnType<typeof createHttpServer>;

/** Returns a Fastify instance with logging, validation and error handling, and no routes. */
export const createHttpServer = (
  settings: Pick<ServerSettings, 'LOG_LEVEL' | 'TRUSTED_PROXIES'>,
) => {
  const server = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers },
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: AI_TIMEOUT_MS,
    frameworkErrors: handleError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  server.removeContentTypeParser('text/plain');
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(async () => {
    throw new ApiError({ code: 'not_found', message: 'Route not found.' });
  });
  server.addHook('preValidation', async request => checkBodyComplexity(request.body));

  // A keep-alive connection that is busy when shutdown starts would otherwise delay it.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) {
      reply.header('connection', 'close');
    }
  });
  return server;
};
