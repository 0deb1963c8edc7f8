import ipaddr from 'ipaddr.js';
import {sql} from 'kysely';
import type {Db} from '../database';
import {SECOND} from '../durations';
import {HttpError} from '../http/HttpError';
import type {Keys} from './Keys';

export interface Limit {
  name: string;
  max: number;
  window: number;
}

/** Whoever holds one IPv6 address holds its whole /64. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    // Some proxies add the client's port, which changes at will.
    return ip.replace(/:\d+$/, '');
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

/** Counters in the database, so that all replicas share them. */
export class Limits {
  constructor(private readonly keys: Keys) {}

  /**
   * Throws a 429 past the limit. Call it in a transaction: a refusal then
   * costs nothing, and others who spend for this subject wait their turn.
   */
  async spend(db: Db, limit: Limit, subject: string, cost = 1): Promise<void> {
    const now = Date.now();
    const fresh = {used: cost, resetsAt: now + limit.window};
    const {used, resetsAt} = await db
      .insertInto('limits')
      .values({key: this.keys.hash('limit', limit.name, subject), ...fresh})
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          used: sql`${cost} + case when limits.resets_at > ${now}
            then limits.used else 0 end`,
          resetsAt: sql`case when limits.resets_at > ${now}
            then limits.resets_at else ${fresh.resetsAt} end`,
        }),
      )
      .returning(['used', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (used > limit.max) {
      throw new HttpError(
        429,
        'too_many_attempts',
        'Too many tries. Use the link in your latest mail, or try again later.',
        {retryAfterSeconds: (resetsAt - now) / SECOND},
      );
    }
  }

  async sweep(db: Db): Promise<void> {
    await db.deleteFrom('limits').where('resetsAt', '<=', Date.now()).execute();
  }
}
