interface Details extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** A failure whose code and message are meant for the client. */
export class HttpError extends Error {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    details: Details = {},
  ) {
    super(message, details);
    this.name = 'HttpError';
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export function unauthorised(): HttpError {
  return new HttpError(401, 'unauthorised', 'Sign in again.');
}

export function busy(retryAfterSeconds: number): HttpError {
  const message = 'The server is busy. Try again in a moment.';
  return new HttpError(429, 'busy', message, {retryAfterSeconds});
}
