import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {z} from 'zod';
import {errorReplySchema} from '../../../contract';
import {ApiError} from './ApiError';

const TIMEOUT_MS = 30_000;

export type Send = <Schema extends z.ZodType>(
  request: AxiosRequestConfig,
  replySchema: Schema,
  onHeaders?: (headers: AxiosResponse['headers']) => void,
) => Promise<z.infer<Schema>>;

function toApiError({code, response}: AxiosError): ApiError {
  if (!response?.status) {
    const timedOut =
      code === AxiosError.ETIMEDOUT || code === AxiosError.ECONNABORTED;
    return new ApiError(timedOut ? 'fault' : 'unreachable');
  }
  const {status, data, headers} = response;
  if (status === 429) {
    const retryAfterSeconds = Number(headers['retry-after']) || undefined;
    return new ApiError('busy', {status, retryAfterSeconds});
  }
  return new ApiError(status >= 500 ? 'fault' : 'refused', {
    status,
    code: errorReplySchema.safeParse(data).data?.error,
  });
}

export function createTransport(baseURL: string): Send {
  const http = axios.create({baseURL, timeout: TIMEOUT_MS});
  return async (request, replySchema, onHeaders) => {
    const {data, headers} = await http
      .request(request)
      .catch((error: AxiosError) => {
        throw toApiError(error);
      });
    const reply = replySchema.safeParse(data);
    if (!reply.success) {
      throw new ApiError('fault');
    }
    onHeaders?.(headers);
    return reply.data;
  };
}
