import {createHash, randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {QUOTA_EXCEEDED} from '../../contract';
import {lockOpenAccount} from '../auth/users';
import type {Db} from '../database';
import {HttpError} from '../http/HttpError';
import {cleanJpeg} from '../images';
import type {PhotoStore} from './PhotoStore';

const REMOVED_AT_ONCE = 50;

interface Scope {
  userId?: string;
  key?: string;
}

function storeFailed(cause: unknown): never {
  throw new HttpError(
    503,
    'store_failed',
    'The photo store failed. Try again.',
    {
      cause,
    },
  );
}

/**
 * Each user's photos. A row is `incoming` before its bytes are written and
 * `outgoing` before they are removed, so wherever a crash falls, a `kept` photo
 * is whole and the sweep can find all the rest.
 */
export class PhotoLibrary {
  constructor(
    private readonly db: Db,
    private readonly store: PhotoStore,
    private readonly quota: number,
  ) {}

  /** The same bytes from the same user get the same key, and are stored once. */
  async add(userId: string, upload: Buffer): Promise<string> {
    const key = createHash('sha256')
      .update(userId)
      .update(upload)
      .digest('hex');
    const knownId = await this.keptId(this.db, userId, key);
    if (knownId) {
      if (await this.store.get(knownId).catch(storeFailed)) {
        return key;
      }
      // The store has lost it, as after a restore from backup.
      await this.erase([knownId]);
    }
    const jpeg = await cleanJpeg(upload);
    const id = randomUUID();
    await this.db
      .insertInto('photos')
      .values({id, userId, key, state: 'incoming', createdAt: Date.now()})
      .execute();
    await this.store.put(id, jpeg).catch(storeFailed);
    let kept = false;
    try {
      kept = await this.keep(id, userId, key);
    } catch (error) {
      // After any other failure the commit may have gone through all the same.
      if (error instanceof HttpError) {
        await this.erase([id]);
      }
      throw error;
    }
    if (!kept) {
      await this.erase([id]);
    }
    return key;
  }

  async read(userId: string, key: string): Promise<Buffer | undefined> {
    const id = await this.keptId(this.db, userId, key);
    return id ? this.store.get(id).catch(storeFailed) : undefined;
  }

  async remove(userId: string, key: string): Promise<void> {
    await this.discard({userId, key});
  }

  async removeAll(userId: string): Promise<void> {
    await this.discard({userId});
  }

  /** Removes what crashes and failed removals have left. */
  async sweep(abandonedBefore: number): Promise<void> {
    await this.db
      .updateTable('photos')
      .set({state: 'outgoing'})
      .where('state', '<>', sql.lit('kept' as const))
      .where('createdAt', '<=', abandonedBefore)
      .execute();
    await this.eraseOutgoing({});
  }

  private async keptId(
    db: Db,
    userId: string,
    key: string,
  ): Promise<string | undefined> {
    const photo = await db
      .selectFrom('photos')
      .select('id')
      .where(({and}) => and({userId, key, state: 'kept'}))
      .executeTakeFirst();
    return photo?.id;
  }

  private keep(id: string, userId: string, key: string): Promise<boolean> {
    return this.db.transaction().execute(async db => {
      await lockOpenAccount(db, userId);
      if (await this.keptId(db, userId, key)) {
        return false;
      }
      const {count} = await db
        .selectFrom('photos')
        .select(({fn}) => fn.countAll<number>().as('count'))
        .where(({and}) => and({userId, state: 'kept'}))
        .executeTakeFirstOrThrow();
      if (count >= this.quota) {
        throw new HttpError(
          403,
          QUOTA_EXCEEDED,
          `An account can keep ${this.quota} photos. Delete some to add more.`,
        );
      }
      await db
        .updateTable('photos')
        .set({state: 'kept'})
        .where(({and}) => and({id, state: 'incoming'}))
        .returning('id')
        .executeTakeFirstOrThrow(() =>
          storeFailed(new Error('The upload was swept as abandoned')),
        );
      return true;
    });
  }

  private async discard(scope: Scope): Promise<void> {
    await this.db
      .updateTable('photos')
      .set({state: 'outgoing'})
      .where(({and}) => and({...scope, state: 'kept'}))
      .execute();
    await this.eraseOutgoing(scope);
  }

  private async eraseOutgoing(scope: Scope): Promise<void> {
    const photos = await this.db
      .selectFrom('photos')
      .select('id')
      // Spelled as in the index of unsettled photos, for SQLite to use it.
      .where('state', '<>', sql.lit('kept' as const))
      .where(({and}) => and({...scope, state: 'outgoing'}))
      .execute();
    const ids = photos.map(({id}) => id);
    while (ids.length > 0) {
      await this.erase(ids.splice(0, REMOVED_AT_ONCE));
    }
  }

  private async erase(ids: string[]): Promise<void> {
    await Promise.all(ids.map(id => this.store.remove(id))).catch(storeFailed);
    await this.db.deleteFrom('photos').where('id', 'in', ids).execute();
  }
}
