import {
  BACKUP_VERSION,
  type BackupDeletionQuery,
  type BackupPage,
  type BackupPageQuery,
  type BackupStep,
  type BackupStepReply,
  type BackupSummary,
  STALE_BACKUP,
  UNKNOWN_BACKUP,
} from '../../contract';
import {lockOpenAccount} from '../auth/users';
import type {Database, Db} from '../database';
import {HttpError} from '../http/HttpError';
import type {PhotoLibrary} from '../photos/PhotoLibrary';
import {dropUnwanted, markUnwanted, missingPhotos} from '../photos/retention';
import {applyStep} from './applyStep';
import {refuseOversize} from './sizeLimit';
import {type BackupRow, summaryOf} from './summary';

const PAGE_RECORDS = 200;
/** About ten seconds at 50 kbit/s. */
const PAGE_BYTES = 64 * 1024;

/** Devices choose the ids, so an id counts only within its account. */
export type BackupKey = Pick<BackupRow, 'userId' | 'id'>;

function unknownBackup(): HttpError {
  return new HttpError(404, UNKNOWN_BACKUP, 'There is no such backup.');
}

function stale(advice: string): HttpError {
  return new HttpError(409, STALE_BACKUP, `The backup has changed. ${advice}`);
}

function find(db: Db, key: BackupKey): Promise<BackupRow | undefined> {
  return db
    .selectFrom('backups')
    .selectAll()
    .where(({and}) => and(key))
    .executeTakeFirst();
}

function begin(db: Db, key: BackupKey, first: BackupStep): Promise<BackupRow> {
  if (first.after !== null) {
    throw unknownBackup();
  }
  return db
    .insertInto('backups')
    .values({
      ...key,
      version: first.version,
      lastStep: first.step,
      revision: 0,
      finds: 0,
      species: 0,
      bytes: 0,
      isComplete: 0,
      createdAt: Date.now(),
      updatedAt: Date.now(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Each device's copy of its collection. Every change is one transaction under
 * the account's lock, so a kill leaves it whole or absent on any replica.
 */
export class Backups {
  constructor(
    private readonly database: Database,
    private readonly photos: PhotoLibrary,
  ) {}

  async list(userId: string): Promise<BackupSummary[]> {
    const backups = await this.database.db
      .selectFrom('backups')
      .selectAll()
      .where('userId', '=', userId)
      .orderBy('updatedAt', 'desc')
      .execute();
    return backups.map(summaryOf);
  }

  /** Only the device that took the last step can take the next, or repeat it. */
  write(key: BackupKey, step: BackupStep): Promise<BackupStepReply> {
    return this.change(key, async db => {
      const before = (await find(db, key)) ?? (await begin(db, key, step));
      if (![step.after, step.step].includes(before.lastStep)) {
        throw stale('Begin one of your own, under a new id.');
      }
      const {backup, named, unnamed} = await applyStep(db, before, step);
      if (backup.bytes > before.bytes || before.revision === 0) {
        await refuseOversize(db, backup);
      }
      await dropUnwanted(db, key.userId, unnamed);
      return {
        backup: summaryOf(backup),
        missingPhotos: await missingPhotos(db, key.userId, named),
      };
    });
  }

  /** A rewritten record moves to the end, so a reader never passes one by. */
  async read(
    key: BackupKey,
    {kind, cursor}: BackupPageQuery,
  ): Promise<BackupPage> {
    const {db} = this.database;
    const rows = await db
      .selectFrom('backupRecords')
      .select(['revision', 'json'])
      .where(({and}) => and({userId: key.userId, backupId: key.id, kind}))
      .where('revision', '>', cursor)
      .orderBy('revision')
      .limit(PAGE_RECORDS + 1)
      .execute();
    // Asked last, so that a backup deleted meanwhile can't pass for a whole one.
    if (!(await find(db, key))) {
      throw unknownBackup();
    }
    let bytes = 0;
    const page = rows
      .slice(0, PAGE_RECORDS)
      .filter(({json}) => (bytes += Buffer.byteLength(json)) <= PAGE_BYTES);
    return {
      version: BACKUP_VERSION,
      records: page.map(({json}) => JSON.parse(json)),
      cursor: page.at(-1)?.revision ?? cursor,
      isLast: page.length === rows.length,
    };
  }

  async delete(
    key: BackupKey,
    {revision, photos}: BackupDeletionQuery,
  ): Promise<void> {
    const {userId, id: backupId} = key;
    await this.change(key, async db => {
      const backup = await find(db, key);
      if (backup && backup.revision !== revision) {
        throw stale('Look at it again before you delete it.');
      }
      if (photos === 'delete') {
        const itsPhotos = db
          .selectFrom('backupRecords')
          .select('photoKey')
          .where(({and}) => and({userId, backupId}));
        await markUnwanted(db, userId, itsPhotos);
      }
      await db
        .deleteFrom('backups')
        .where(({and}) => and(key))
        .execute();
      await dropUnwanted(db, userId);
    });
    this.database.eraseDeletedRows?.();
  }

  private async change<Result>(
    {userId}: BackupKey,
    edit: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.database.db.transaction().execute(async db => {
      await lockOpenAccount(db, userId);
      return edit(db);
    });
    await this.photos.eraseOutgoing({userId});
    return result;
  }
}
