import {
  BACKUP_FULL,
  BACKUP_VERSION,
  type BackupPage,
  type BackupPageQuery,
  type BackupRecord,
  type BackupStep,
  backupStepSchema,
  type BackupSummary,
  MAX_STEP_BYTES,
  STALE_BACKUP,
  UNKNOWN_BACKUP,
} from '../../../../contract';
import {ApiError} from '../ApiError';

interface Kept {
  lastStep: string;
  summary: BackupSummary;
  rows: {revision: number; record: BackupRecord}[];
}

const refused = (status: number, code?: string) =>
  new ApiError('refused', {status, code});

/** The server's side of docs/backup-api.md, for one account. */
export class FakeBackups {
  kept = new Map<string, Kept>();
  /** Every step as it arrived, before any field was dropped. */
  steps: string[] = [];
  maxRecords = Infinity;
  pageSize = 200;
  /** So many of the next steps are stored, but never answered. */
  repliesToLose = 0;

  list(): BackupSummary[] {
    return [...this.kept.values()].map(({summary}) => summary);
  }

  records(id: string): BackupRecord[] {
    return this.kept.get(id)!.rows.map(({record}) => record);
  }

  names(photoKey: string): boolean {
    return [...this.kept.keys()]
      .flatMap(id => this.records(id))
      .some(({data}) => 'photoKey' in data && data.photoKey === photoKey);
  }

  write(id: string, sent: BackupStep): BackupSummary {
    const json = JSON.stringify(sent);
    this.steps.push(json);
    if (new TextEncoder().encode(json).length > MAX_STEP_BYTES) {
      throw refused(413);
    }
    const {step, after, put, remove, isComplete} = backupStepSchema.parse(
      JSON.parse(json),
    );
    const before = this.kept.get(id);
    if (!before && after !== null) {
      throw refused(404, UNKNOWN_BACKUP);
    }
    if (before && ![after, step].includes(before.lastStep)) {
      throw refused(409, STALE_BACKUP);
    }
    const gone = new Set([...put, ...remove].map(one => one.kind + one.id));
    const latest = new Map(put.map(one => [one.kind + one.id, one]));
    let revision = (before?.summary.revision ?? 0) + 1;
    const rows = (before?.rows ?? [])
      .filter(({record}) => !gone.has(record.kind + record.id))
      .concat(
        [...latest.values()].map(record => ({record, revision: ++revision})),
      );
    if (rows.length > Math.max(this.maxRecords, before?.rows.length ?? 0)) {
      throw refused(403, BACKUP_FULL);
    }
    const count = (kind: string) =>
      rows.filter(({record}) => record.kind === kind).length;
    const now = new Date().toISOString();
    const summary = {
      id,
      version: BACKUP_VERSION,
      revision,
      finds: count('observations'),
      species: count('species'),
      bytes: JSON.stringify(rows).length,
      isComplete,
      createdAt: before?.summary.createdAt ?? now,
      updatedAt: now,
    };
    this.kept.set(id, {lastStep: step, summary, rows});
    if (this.repliesToLose > 0) {
      this.repliesToLose--;
      throw new ApiError('unreachable');
    }
    return summary;
  }

  read(id: string, {kind, cursor}: BackupPageQuery): BackupPage {
    const rest = this.kept
      .get(id)
      ?.rows.filter(row => row.revision > cursor && row.record.kind === kind);
    if (!rest) {
      throw refused(404, UNKNOWN_BACKUP);
    }
    const page = rest.slice(0, this.pageSize);
    return {
      version: BACKUP_VERSION,
      records: page.map(({record}) => record),
      cursor: page.at(-1)?.revision ?? cursor,
      isLast: page.length === rest.length,
    };
  }

  delete(id: string, revision: number): void {
    if ((this.kept.get(id)?.summary.revision ?? revision) !== revision) {
      throw refused(409, STALE_BACKUP);
    }
    this.kept.delete(id);
  }
}
