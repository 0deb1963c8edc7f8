import {createHash, randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {lockOpenAccount} from '../auth/users';
import type {Db} from '../database';
import {HttpError} from '../http/HttpError';
import {cleanJpeg} from '../images';
import type {PhotoQuota} from '../settings';
import type {PhotoStore} from './PhotoStore';
import {measureOlderPhotos, refuseOverQuota} from './quota';
import {dropUnwanted, markUnwanted} from './retention';

const REMOVED_AT_ONCE = 50;

type Named = Record<'userId' | 'key', string>;

export interface UploadOptions {
  /** Without one, the same bytes from the same user get the same key. */
  key?: string;
  /** Aborted once the sender has gone, and may already have asked to delete it. */
  signal?: AbortSignal;
}

function storeFailed(cause: unknown): never {
  const message = 'The photo store failed. Try again.';
  throw new HttpError(503, 'store_failed', message, {cause});
}

function calledOff(): HttpError {
  const message = 'The upload was deleted or given up before it was stored.';
  return new HttpError(409, 'upload_cancelled', message);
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
    private readonly quota: PhotoQuota,
  ) {}

  /** Resolves to its key. A key is stored once, and keeps its first photo. */
  async add(
    userId: string,
    upload: Buffer,
    {
      key = createHash('sha256').update(userId).update(upload).digest('hex'),
      signal,
    }: UploadOptions = {},
  ): Promise<string> {
    const knownId = await this.reclaim(this.db, {userId, key});
    if (knownId) {
      if (await this.store.sizeOf(knownId).catch(storeFailed)) {
        return key;
      }
      // The store has lost it, as after a restore from backup.
      await this.erase([knownId]);
    }
    const id = randomUUID();
    await this.db
      .insertInto('photos')
      .values({id, userId, key, state: 'incoming', createdAt: Date.now()})
      .execute();
    const jpeg = await cleanJpeg(upload).catch(async (error: unknown) => {
      await this.erase([id]);
      throw error;
    });
    await this.store.put(id, jpeg).catch(storeFailed);
    let kept = false;
    try {
      kept = await this.keep(id, {userId, key}, jpeg.length, signal);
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
    const photo = await this.db
      .selectFrom('photos')
      .select('id')
      .where(({and}) => and({userId, key, state: 'kept'}))
      .executeTakeFirst();
    return photo && this.store.get(photo.id).catch(storeFailed);
  }

  /** Removes it now, or else when the last backup stops naming it. */
  async remove(userId: string, key: string): Promise<void> {
    await this.db.transaction().execute(async db => {
      await lockOpenAccount(db, userId);
      // An upload that loses its key can't be kept, and clears up after itself.
      await db
        .updateTable('photos')
        .set({key: ''})
        .where(({and}) => and({userId, key, state: 'incoming'}))
        .execute();
      await markUnwanted(db, userId, [key]);
      await dropUnwanted(db, userId, [key]);
    });
    await this.eraseOutgoing({userId, key});
  }

  async removeAll(userId: string): Promise<void> {
    await this.db
      .updateTable('photos')
      .set({state: 'outgoing'})
      .where(({and}) => and({userId, state: 'kept'}))
      .execute();
    await this.eraseOutgoing({userId});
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

  measureOlder(): Promise<void> {
    return measureOlderPhotos(this.db, this.store);
  }

  async eraseOutgoing(scope: Partial<Named>): Promise<void> {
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

  /** The id of the photo with this key, which is wanted again if it was not. */
  private async reclaim(db: Db, photo: Named): Promise<string | undefined> {
    const known = await db
      .updateTable('photos')
      .set({isUnwanted: 0})
      .where(({and}) => and({...photo, state: 'kept'}))
      .returning('id')
      .executeTakeFirst();
    return known?.id;
  }

  private keep(
    id: string,
    photo: Named,
    bytes: number,
    signal?: AbortSignal,
  ): Promise<boolean> {
    return this.db.transaction().execute(async db => {
      await lockOpenAccount(db, photo.userId);
      if (signal?.aborted) {
        throw calledOff();
      }
      if (await this.reclaim(db, photo)) {
        return false;
      }
      await refuseOverQuota(db, photo.userId, bytes, this.quota);
      await db
        .updateTable('photos')
        .set({state: 'kept', bytes})
        .where(({and}) => and({id, key: photo.key, state: 'incoming'}))
        .returning('id')
        .executeTakeFirstOrThrow(calledOff);
      return true;
    });
  }

  private async erase(ids: string[]): Promise<void> {
    await Promise.all(ids.map(id => this.store.remove(id))).catch(storeFailed);
    await this.db.deleteFrom('photos').where('id', 'in', ids).execute();
  }
}
