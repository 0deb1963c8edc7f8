// Which photos stay: all that were not deleted, and all that a backup names.
// Call these under the account's lock, so that neither changes meanwhile.
import type {Expression} from 'kysely';
import type {Db} from '../database';

export async function markUnwanted(
  db: Db,
  userId: string,
  keys: string[] | Expression<{photoKey: string | null}>,
): Promise<void> {
  await db
    .updateTable('photos')
    .set({isUnwanted: 1})
    .where(({and}) => and({userId, state: 'kept'}))
    .where('key', 'in', keys as string[])
    .execute();
}

/** Makes `outgoing` the unwanted photos that no backup names, among `keys`. */
export async function dropUnwanted(
  db: Db,
  userId: string,
  keys?: string[],
): Promise<void> {
  if (keys?.length === 0) {
    return;
  }
  const unnamed = db
    .updateTable('photos')
    .set({state: 'outgoing'})
    .where(({and}) => and({userId, state: 'kept', isUnwanted: 1}))
    .where(({not, exists, selectFrom}) =>
      not(
        exists(
          selectFrom('backupRecords')
            .select('photoKey')
            .where('backupRecords.userId', '=', userId)
            .whereRef('photoKey', '=', 'photos.key'),
        ),
      ),
    );
  await (keys ? unnamed.where('key', 'in', keys) : unnamed).execute();
}

export async function missingPhotos(
  db: Db,
  userId: string,
  keys: string[],
): Promise<string[]> {
  if (keys.length === 0) {
    return [];
  }
  const kept = await db
    .selectFrom('photos')
    .select('key')
    .where(({and}) => and({userId, state: 'kept'}))
    .where('key', 'in', keys)
    .execute();
  const missing = new Set(keys);
  kept.forEach(({key}) => missing.delete(key));
  return [...missing];
}
