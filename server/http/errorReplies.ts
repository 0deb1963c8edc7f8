import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import {type ErrorReply, errorReplySchema} from '../../contract';
import {BusyError} from '../identification/Identifier';
import {UnreadablePhotoError} from '../images';
import {busy, HttpError} from './HttpError';
import {isOutOfRoom, storageFull} from './StorageRoom';

const FRAMEWORK_CODES: Record<number, string> = {
  403: 'forbidden',
  404: 'not_found',
  408: 'request_timeout',
  413: 'request_too_large',
  415: 'unsupported_media_type',
  431: 'request_too_large',
};

const PARSER_STATUSES: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** The part of a route's `response` schema that all routes share. */
export const ERROR_RESPONSES = {
  '4xx': errorReplySchema.describe('A refusal'),
  '5xx': errorReplySchema.describe('A failure, worth trying again'),
};

function codeOf(status: number): string {
  return FRAMEWORK_CODES[status] ?? 'malformed_request';
}

function toHttpError(error: FastifyError): HttpError {
  if (isOutOfRoom(error)) {
    return storageFull(error);
  }
  if (error instanceof HttpError) {
    return error;
  }
  if (error instanceof BusyError) {
    return busy(error.retryAfterSeconds);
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
    return new HttpError(statusCode, codeOf(statusCode), message);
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

/** For a request that Node's parser gave up on, which has no reply object. */
export function refuseUnparsed(error: ConnectionError, socket: Socket): void {
  refuseOnSocket(PARSER_STATUSES[error.code] ?? 400, socket);
}

export function refuseOnSocket(status: number, socket: Socket): void {
  const message = String(STATUS_CODES[status]);
  const body = JSON.stringify({
    error: codeOf(status),
    message,
  } satisfies ErrorReply);
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${status} ${message}\r\nContent-Type: application/json\r\n` +
        `Content-Length: ${body.length}\r\nConnection: close\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
