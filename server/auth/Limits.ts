import ipaddr from 'ipaddr.js';
import {sql} from 'kysely';
import {TOO_MANY_ATTEMPTS} from '../../contract';
import type {Db} from '../database';
import {MINUTE, SECOND} from '../durations';
import {HttpError} from '../http/HttpError';
import type {Keys} from './Keys';

const PAUSED = {
  codes: 'Too many wrong codes. Links still work, and codes will',
  mails: 'Too many mails. Those already sent still work. Ask for another',
};

export interface Limit {
  name: string;
  max: number;
  window: number;
  /** What a refusal pauses. */
  pauses: keyof typeof PAUSED;
}

/** Whoever holds one IPv6 address holds its whole /64. */
export function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) {
    // Some proxies add the client's port, which changes at will.
    return ip.replace(/:\d+$/, '');
  }
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

function tooMany({pauses}: Limit, wait: number): HttpError {
  const minutes = Math.ceil(wait / MINUTE);
  const when = new Intl.RelativeTimeFormat('en').format(
    minutes > 90 ? Math.ceil(minutes / 60) : minutes,
    minutes > 90 ? 'hour' : 'minute',
  );
  return new HttpError(429, TOO_MANY_ATTEMPTS, `${PAUSED[pauses]} ${when}.`, {
    retryAfterSeconds: wait / SECOND,
  });
}

/** Counters in the database, so that all replicas share them. */
export class Limits {
  constructor(private readonly keys: Keys) {}

  /**
   * Throws a 429 past the limit. Call it in a transaction: a refusal then
   * costs nothing, and others who spend for this subject wait their turn.
   */
  async spend(db: Db, limit: Limit, subject: string, cost = 1): Promise<void> {
    const refusal = await this.count(db, limit, subject, cost);
    if (refusal) {
      throw refusal;
    }
  }

  /** Like `spend`, but resolves to the refusal and leaves the cost counted. */
  async count(
    db: Db,
    limit: Limit,
    subject: string,
    cost = 1,
  ): Promise<HttpError | undefined> {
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
    return used > limit.max ? tooMany(limit, resetsAt - now) : undefined;
  }

  async sweep(db: Db): Promise<void> {
    await db.deleteFrom('limits').where('resetsAt', '<=', Date.now()).execute();
  }
}
