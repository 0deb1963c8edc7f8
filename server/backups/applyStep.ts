import type {BackupKind, BackupRecordKey, BackupStep} from '../../contract';
import type {Db, Tables} from '../database';
import type {BackupRow} from './summary';

type RecordRow = Tables['backupRecords'];

interface Applied {
  backup: BackupRow;
  /** The photos of the records that came, and of those that they displaced. */
  named: string[];
  unnamed: string[];
}

const nameOf = ({kind, id}: BackupRecordKey): string => `${kind}/${id}`;
const photosOf = (rows: RecordRow[]): string[] =>
  rows.flatMap(({photoKey}) => photoKey ?? []);
const bytesOf = (rows: RecordRow[]): number =>
  rows.reduce((sum, {json}) => sum + Buffer.byteLength(json), 0);

/** Writes a step's records and the backup's totals. Needs a transaction. */
export async function applyStep(
  db: Db,
  before: BackupRow,
  {step, put, remove, isComplete}: BackupStep,
): Promise<Applied> {
  const {userId, id: backupId} = before;
  const latest = new Map(put.map(record => [nameOf(record), record]));
  const added = [...latest].map(([name, record], index): RecordRow => ({
    userId,
    backupId,
    name,
    kind: record.kind,
    revision: before.revision + index + 1,
    photoKey: record.kind === 'observations' ? record.data.photoKey : null,
    json: JSON.stringify(record),
  }));

  const names = [...latest.keys(), ...remove.map(nameOf)];
  const dropped =
    names.length === 0
      ? []
      : await db
          .deleteFrom('backupRecords')
          .where(({and}) => and({userId, backupId}))
          .where('name', 'in', names)
          .returningAll()
          .execute();
  if (added.length > 0) {
    await db.insertInto('backupRecords').values(added).execute();
  }

  const growth = (kind: BackupKind): number =>
    added.filter(row => row.kind === kind).length -
    dropped.filter(row => row.kind === kind).length;
  const backup = await db
    .updateTable('backups')
    .set({
      lastStep: step,
      revision: before.revision + added.length + 1,
      finds: before.finds + growth('observations'),
      species: before.species + growth('species'),
      bytes: before.bytes + bytesOf(added) - bytesOf(dropped),
      isComplete: isComplete ? 1 : 0,
      updatedAt: Date.now(),
    })
    .where(({and}) => and({userId, id: backupId}))
    .returningAll()
    .executeTakeFirstOrThrow();
  return {backup, named: photosOf(added), unnamed: photosOf(dropped)};
}
