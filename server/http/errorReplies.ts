import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {type ErrorReply, errorReplySchema} from '../../contract';
import {BusyError} from '../identification/Identifier';
import {UnreadablePhotoError} from '../images';
import {HttpError} from './HttpError';

const FRAMEWORK_CODES: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  413: 'request_too_large',
  415: 'unsupported_media_type',
};

/** The part of a route's `response` schema that all routes share. */
export const ERROR_RESPONSES = {
  '4xx': errorReplySchema.describe('A refusal'),
  '5xx': errorReplySchema.describe('A failure, worth trying again'),
};

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof BusyError) {
    const {message, retryAfterSeconds} = error;
    return new HttpError(429, 'busy', message, {retryAfterSeconds});
  }
  const {validation, statusCode = 500, message} = error;
  if (validation) {
    const faults = validation.map(({instancePath, message: fault}) =>
      instancePath.length > 1 ? `${instancePath.slice(1)}: ${fault}` : fault,
    );
    return new HttpError(422, 'invalid_request', faults.join('; '));
  }
  if (error instanceof UnreadablePhotoError) {
    return new HttpError(422, 'unreadable_photo', message);
  }
  if (statusCode >= 400 && statusCode < 500) {
    const code = FRAMEWORK_CODES[statusCode] ?? 'malformed_request';
    return new HttpError(statusCode, code, message);
  }
  return new HttpError(500, 'server_error', 'The server failed. Try again.', {
    cause: error,
  });
}

export function replyWithError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const {status, code, message, retryAfterSeconds, cause} = toHttpError(error);
  if (cause) {
    request.log[status < 500 ? 'warn' : 'error']({err: cause}, code);
  }
  if (retryAfterSeconds !== undefined) {
    reply.header('retry-after', Math.max(1, Math.ceil(retryAfterSeconds)));
  }
  if (status === 401) {
    reply.header('www-authenticate', 'Bearer');
  }
  reply.code(status).send({error: code, message} satisfies ErrorReply);
}
