import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import {
  ERROR_STATUS,
  type ErrorCode,
  type ErrorResponse,
  errorResponseSchema,
} from '../../../contract/ai';
import { ModelError } from '../generation/modelClient';
import { ApiError } from './apiError';

export const ERROR_RESPONSE_SCHEMAS = { '4xx': errorResponseSchema, '5xx': errorResponseSchema };

const MAX_MESSAGE_LENGTH = 500;
const CLIENT_ERROR_CODES: Record<number, ErrorCode> = {
  [ERROR_STATUS.payload_too_large]: 'payload_too_large',
  [ERROR_STATUS.unsupported_media_type]: 'unsupported_media_type',
};

const getErrorBody = (error: FastifyError): ErrorResponse => {
  if (error instanceof ApiError) {
    return error.body;
  }
  if (error instanceof ModelError) {
    const code = error.reason === 'aborted' ? 'model_timeout' : 'model_failed';
    return { code, message: error.message };
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = CLIENT_ERROR_CODES[error.statusCode] ?? 'invalid_request';
    return { code, message: error.message.slice(0, MAX_MESSAGE_LENGTH) };
  }
  return { code: 'internal', message: 'Internal server error.' };
};

export const handleError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void => {
  const body = getErrorBody(error);
  const { code } = body;
  if (error instanceof ModelError) {
    const { reason, upstreamStatus } = error;
    request.log.warn({ code, reason, upstreamStatus }, 'Generation failed');
  } else if (code === 'internal') {
    request.log.error({ code, err: error }, 'Request failed');
  } else {
    request.log[code === 'budget_exhausted' ? 'warn' : 'info']({ code }, 'Request refused');
  }
  void reply.status(ERROR_STATUS[code]).send(body);
};
