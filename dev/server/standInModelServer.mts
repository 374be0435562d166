import Fastify, { type FastifyReply } from 'fastify';

import { createStandInReply } from './standInModel.mts';

export interface ChatRequest {
  messages: { role: string; content: string }[];
}

type Responder = (request: ChatRequest, reply: FastifyReply) => unknown;

export const createCompletion = (content: string | null, finishReason = 'stop') => ({
  choices: [{ index: 0, finish_reason: finishReason, message: { role: 'assistant', content } }],
});

export const createStandInCompletion = ({ messages }: ChatRequest) =>
  createCompletion(createStandInReply(messages.at(-1)?.content ?? '{}'));

/** Serves an OpenAI-compatible chat completions endpoint on an OS-assigned loopback port. */
export const startStandInModelServer = async (createResponse: Responder) => {
  const server = Fastify({ forceCloseConnections: true });
  server.post<{ Body: ChatRequest }>('/v1/chat/completions', async ({ body }, reply) =>
    createResponse(body, reply),
  );
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return {
    settings: {
      MODEL_BASE_URL: `${origin}/v1`,
      MODEL_NAME: 'stand-in',
      MODEL_API_KEY: 'stand-in-key',
    },
    close: () => server.close(),
  };
};
