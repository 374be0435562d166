import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { HttpServer } from './createHttpServer';

/** Serves an OpenAPI document made from the schemas of the routes registered after this call. */
export const registerOpenApi = async (server: HttpServer): Promise<void> => {
  await server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Listwren API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
};
