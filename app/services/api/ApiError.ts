export type ApiErrorKind =
  /** No reply at all: no network, or the request was called off. */
  | 'unreachable'
  | 'signedOut'
  /** A 429, or the server's disk is full. It says when to come back. */
  | 'busy'
  /** Any other 4xx. */
  | 'refused'
  /** A time-out, any other 5xx or a reply that breaks the contract. */
  | 'fault';

export interface ApiErrorDetails {
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`The request failed: ${kind} ${details.status ?? ''}`.trim());
    this.name = 'ApiError';
  }
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.details.status === status;
}
