import {createHmac, randomBytes} from 'node:crypto';
import type {Db} from '../database';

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

/** Made by whichever replica starts first. */
export async function storedSecret(db: Db): Promise<string> {
  const {value} = await db
    .insertInto('secrets')
    .values({name: 'signing', value: randomToken()})
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({name: 'signing'}),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
