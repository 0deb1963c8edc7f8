import axios, {
  AxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {z} from 'zod';
import {
  errorReplySchema,
  REQUEST_TIMEOUT_MS,
  STORAGE_FULL,
} from '../../../contract';
import {ApiError} from './ApiError';
import {paced} from './pace';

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
  const details = {status, code: errorReplySchema.safeParse(data).data?.error};
  if (status === 429 || details.code === STORAGE_FULL) {
    const retryAfterSeconds = Number(headers['retry-after']) || undefined;
    return new ApiError('busy', {...details, retryAfterSeconds});
  }
  return new ApiError(status >= 500 ? 'fault' : 'refused', details);
}

/** A request that asks for progress is held to a pace, and any other to 30 s. */
export function createTransport(baseURL: string): Send {
  const http = axios.create({baseURL, timeout: REQUEST_TIMEOUT_MS});
  return async (request, replySchema, onHeaders) => {
    const transfer =
      (request.onUploadProgress ?? request.onDownloadProgress) &&
      paced(request);
    const {data, headers} = await http
      .request(transfer?.request ?? request)
      .catch((error: AxiosError) => {
        throw transfer?.wasTooSlow()
          ? new ApiError('fault')
          : toApiError(error);
      })
      .finally(transfer?.release);
    const reply = replySchema.safeParse(data);
    if (!reply.success) {
      throw new ApiError('fault');
    }
    onHeaders?.(headers);
    return reply.data;
  };
}
