import {randomUUID, timingSafeEqual} from 'node:crypto';
import {type JWTPayload, jwtVerify, SignJWT} from 'jose';
import type {Session, Tokens} from '../../contract';
import {lockOpenAccount, type User} from './users';
import type {Db} from '../database';
import {DAY} from '../durations';
import type {Caller} from '../http/Caller';
import {unauthorised} from '../http/HttpError';
import type {Keys} from './Keys';

const ACCESS_LIFETIME = '15 minutes';
const IDLE_LIFETIME = 180 * DAY;
const REFRESH_TOKEN = /^([\w-]{36})\.(\d{1,9})\.([\w-]{43})$/;

interface Position {
  id: string;
  generation: number;
}

/** A session is one device. Its tokens are signed, and none is stored. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly keys: Keys,
  ) {}

  async start(user: User): Promise<Session> {
    const session = {id: randomUUID(), userId: user.id, generation: 0};
    await this.db.transaction().execute(async db => {
      await lockOpenAccount(db, user.id);
      await db
        .insertInto('sessions')
        .values({...session, refreshedAt: Date.now()})
        .execute();
    });
    return {
      ...(await this.tokensOf(session)),
      deletionToken: await new SignJWT({sub: user.id})
        .setProtectedHeader({alg: 'HS256'})
        .sign(this.keys.for('deletion')),
      user: {...user, createdAt: new Date(user.createdAt).toISOString()},
    };
  }

  /**
   * A refresh token keeps yielding its one successor until that is used, so a
   * lost reply costs nothing. Any older token is a copy, and ends the session.
   */
  async refresh(refreshToken: string): Promise<Tokens> {
    const presented = this.positionOf(refreshToken);
    if (!presented) {
      throw unauthorised();
    }
    const {id, generation} = presented;
    const session = await this.db
      .updateTable('sessions')
      .set({generation: generation + 1, refreshedAt: Date.now()})
      .where('id', '=', id)
      .where('generation', '<=', generation + 1)
      .where('refreshedAt', '>', Date.now() - IDLE_LIFETIME)
      .returningAll()
      .executeTakeFirst();
    if (!session) {
      await this.end(refreshToken);
      throw unauthorised();
    }
    return this.tokensOf(session);
  }

  async end(refreshToken: string): Promise<void> {
    const id = this.positionOf(refreshToken)?.id;
    if (id) {
      await this.db.deleteFrom('sessions').where('id', '=', id).execute();
    }
  }

  /** Asks the database each time, so that a sign-out takes effect at once. */
  async callerOf(accessToken: string): Promise<Caller> {
    const id = (await this.claimsOf(accessToken, 'access'))?.sid;
    const session =
      typeof id === 'string' &&
      (await this.db
        .selectFrom('sessions')
        .select(['userId', 'id as sessionId'])
        .where('id', '=', id)
        .executeTakeFirst());
    if (!session) {
      throw unauthorised();
    }
    return session;
  }

  async userOfDeletionToken(token: string): Promise<string | undefined> {
    return (await this.claimsOf(token, 'deletion'))?.sub;
  }

  async sweep(): Promise<void> {
    await this.db
      .deleteFrom('sessions')
      .where('refreshedAt', '<=', Date.now() - IDLE_LIFETIME)
      .execute();
  }

  private claimsOf(
    token: string,
    purpose: 'access' | 'deletion',
  ): Promise<JWTPayload | undefined> {
    return jwtVerify(token, this.keys.for(purpose), {
      algorithms: ['HS256'],
    }).then(
      ({payload}) => payload,
      () => undefined,
    );
  }

  private positionOf(refreshToken: string): Position | undefined {
    const [, id, generation, signature] =
      REFRESH_TOKEN.exec(refreshToken) ?? [];
    const position = {id, generation: Number(generation)};
    return signature &&
      timingSafeEqual(Buffer.from(signature), Buffer.from(this.sign(position)))
      ? position
      : undefined;
  }

  private sign({id, generation}: Position): string {
    return this.keys.hash('refresh', id, generation);
  }

  private async tokensOf(
    session: Position & {userId: string},
  ): Promise<Tokens> {
    const {id, generation, userId} = session;
    return {
      accessToken: await new SignJWT({sub: userId, sid: id, jti: randomUUID()})
        .setProtectedHeader({alg: 'HS256'})
        .setIssuedAt()
        .setExpirationTime(ACCESS_LIFETIME)
        .sign(this.keys.for('access')),
      refreshToken: `${id}.${generation}.${this.sign(session)}`,
    };
  }
}
