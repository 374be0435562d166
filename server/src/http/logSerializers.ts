import type { FastifyError, FastifyRequest } from 'fastify';

/** Replaces Fastify's defaults, which log the client's address, the URL and error messages. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),

  // An error message can quote user text, and the first lines of `stack` repeat the message.
  err: ({ name, code, message = '', stack = '' }: FastifyError) => ({
    type: name,
    code,
    message: '[redacted]',
    stack: stack.split('\n').slice(message.split('\n').length).join('\n'),
  }),
};
