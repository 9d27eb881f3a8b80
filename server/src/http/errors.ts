import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, ERROR_STATUS } from '@daily-play/domain/api/errors';
import { BODY_LIMIT_BYTES } from './limits';

const FOREIGN_KEY_VIOLATION = '23503';
const RETRY_AFTER_SECONDS = 2;

export const notFound = (what: string) => new ApiError('not_found', `There is no such ${what}.`);

function toApiError(error: FastifyError | ApiError) {
  if (error instanceof ApiError) return error;
  if (error.code === FOREIGN_KEY_VIOLATION) return notFound('child, game or skill');
  if (error.statusCode === 413)
    return new ApiError('too_large', `A body may have ${BODY_LIMIT_BYTES} bytes at most.`);
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid', error.message);
  return new ApiError('internal', 'Something went wrong on our side.', { cause: error });
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, cause, retryAfterSeconds = RETRY_AFTER_SECONDS } = toApiError(error);
  const status = ERROR_STATUS[code];
  if (cause) request.log[code === 'internal' ? 'error' : 'warn']({ err: cause }, code);
  if (status === 429 || status === 503) reply.header('retry-after', retryAfterSeconds);
  reply.status(status).send({ error: { code, message } });
}

export const invalid = (field: string, cause: string) => new ApiError('invalid', `${field}: ${cause}`);
