import {createHmac, randomBytes} from 'node:crypto';

type Purpose =
  | 'access'
  | 'attempt'
  | 'code'
  | 'deletion'
  | 'email'
  | 'limit'
  | 'link'
  | 'refresh';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** One key for each purpose, so that no token can pass for another kind. */
export class Keys {
  constructor(private readonly secret: string) {}

  for(purpose: Purpose): Buffer {
    return createHmac('sha256', this.secret).update(purpose).digest();
  }

  hash(purpose: Purpose, ...parts: (string | number)[]): string {
    return createHmac('sha256', this.for(purpose))
      .update(JSON.stringify(parts))
      .digest('base64url');
  }
}
