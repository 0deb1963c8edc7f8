import {QUOTA_EXCEEDED} from '../../contract';
import type {Db} from '../database';
import {HttpError} from '../http/HttpError';
import type {PhotoQuota} from '../settings';
import {MEGABYTE} from '../sizes';
import type {PhotoStore} from './PhotoStore';

const MEASURED_AT_ONCE = 50;
const MEASURED_IN_A_SWEEP = 5000;

function exceeded(limit: string): HttpError {
  const message = `An account can keep ${limit}. Delete some to add more.`;
  return new HttpError(403, QUOTA_EXCEEDED, message);
}

/** Call it under the account's lock. */
export async function refuseOverQuota(
  db: Db,
  userId: string,
  newBytes: number,
  quota: PhotoQuota,
): Promise<void> {
  const {count, bytes} = await db
    .selectFrom('photos')
    .select(({fn}) => [
      fn.countAll<number>().as('count'),
      fn.sum<number | null>('bytes').as('bytes'),
    ])
    .where(({and}) => and({userId, state: 'kept'}))
    .executeTakeFirstOrThrow();
  if (count >= quota.photos) {
    throw exceeded(`${quota.photos} photos`);
  }
  if ((bytes ?? 0) + newBytes > quota.megabytes * MEGABYTE) {
    throw exceeded(`${quota.megabytes} MB of photos`);
  }
}

/** Records the sizes of photos that were stored before sizes were. */
export async function measureOlderPhotos(
  db: Db,
  store: PhotoStore,
): Promise<void> {
  const photos = await db
    .selectFrom('photos')
    .select('id')
    .where('bytes', 'is', null)
    .where('state', '=', 'kept')
    .limit(MEASURED_IN_A_SWEEP)
    .execute();
  while (photos.length > 0) {
    const batch = photos.splice(0, MEASURED_AT_ONCE);
    const sizes = await Promise.all(batch.map(({id}) => store.sizeOf(id)));
    await db.transaction().execute(async measuring => {
      for (const [index, {id}] of batch.entries()) {
        await measuring
          .updateTable('photos')
          .set({bytes: sizes[index] ?? 0})
          .where('id', '=', id)
          .execute();
      }
    });
  }
}
