import {BACKUP_FULL, MAX_BACKUP_MEGABYTES} from '../../contract';
import type {Db} from '../database';
import {HttpError} from '../http/HttpError';
import {MEGABYTE} from '../sizes';
import type {BackupRow} from './summary';

export const MAX_ACCOUNT_MEGABYTES = 250;
/** A school computer that forgets its profile begins a new one each lesson. */
export const MAX_BACKUPS = 1000;

/** Call it after a backup has grown, in the transaction that it should undo. */
export async function refuseOversize(db: Db, grown: BackupRow): Promise<void> {
  const account = await db
    .selectFrom('backups')
    .select(({fn}) => [
      fn.countAll<number>().as('backups'),
      fn.sum<number>('bytes').as('bytes'),
    ])
    .where('userId', '=', grown.userId)
    .executeTakeFirstOrThrow();
  if (grown.bytes > MAX_BACKUP_MEGABYTES * MEGABYTE) {
    const message = `A backup can hold ${MAX_BACKUP_MEGABYTES} MB of records.`;
    throw new HttpError(403, BACKUP_FULL, message);
  }
  if (
    account.backups > MAX_BACKUPS ||
    account.bytes > MAX_ACCOUNT_MEGABYTES * MEGABYTE
  ) {
    throw new HttpError(
      403,
      BACKUP_FULL,
      `An account can keep ${MAX_BACKUPS} backups, of ${MAX_ACCOUNT_MEGABYTES} MB together. Delete an old one.`,
    );
  }
}
