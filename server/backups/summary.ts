import type {BackupSummary} from '../../contract';
import type {Tables} from '../database';

export type BackupRow = Tables['backups'];

/** Leaves out the last step, with which any device could write to it. */
export function summaryOf(backup: BackupRow): BackupSummary {
  const {id, version, revision, finds, species, bytes} = backup;
  return {
    id,
    version,
    revision,
    finds,
    species,
    bytes,
    isComplete: backup.isComplete === 1,
    createdAt: new Date(backup.createdAt).toISOString(),
    updatedAt: new Date(backup.updatedAt).toISOString(),
  };
}
