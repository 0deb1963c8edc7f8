import {
  BACKUP_KINDS,
  BACKUP_VERSION,
  type BackupRecord,
  type BackupRecordKey,
  backupRecordKeySchema,
  backupRecordSchema,
  type BackupStep,
  type BackupStepReply,
  MAX_STEP_BYTES,
} from '../../contract';
import {markIdOf} from './backup';
import type {OwnBackup} from './backupRecords';
import {byId, type Change, type Ledger, OWN} from './ledger';

/** Room for the step's own fields. */
const ENVELOPE_BYTES = 256;

export interface PlannedStep {
  /** With the step under way. It is stored before the step is sent. */
  backup: OwnBackup & {id: string};
  step: BackupStep;
  /** What the step settles, once it is acknowledged. */
  markIds: string[];
  pass: OwnBackup['pass'];
}

type Records = Record<BackupRecordKey['kind'], Record<string, unknown>>;

interface Item extends BackupRecordKey {
  isOfPass?: boolean;
  isDeleted?: boolean;
}

function* restOfPass(records: Records, pass: BackupRecordKey): Generator<Item> {
  for (const kind of BACKUP_KINDS.slice(BACKUP_KINDS.indexOf(pass.kind))) {
    const ids = Object.keys(records[kind])
      .filter(id => kind !== pass.kind || id > pass.id)
      .sort();
    yield* ids.map(id => ({kind, id, isOfPass: true}));
  }
}

/** A species is put before its finds, and removed after them. */
function* itemsToSend(
  {backup, unsent}: Ledger,
  records: Records,
  isFull: boolean,
): Generator<Item> {
  const {pass} = backup[OWN];
  const marks = Object.values(unsent).sort(
    (a, b) => BACKUP_KINDS.indexOf(a.kind) - BACKUP_KINDS.indexOf(b.kind),
  );
  if (!isFull) {
    yield* pass ? restOfPass(records, pass) : [];
    yield* marks.filter(({isDeleted}) => !isDeleted);
  }
  yield* marks.filter(({isDeleted}) => isDeleted).reverse();
}

/** Only the allowed fields. A record that is merely missing gives nothing. */
function entryOf(
  {kind, id, isDeleted}: Item,
  records: Records,
): BackupRecord | BackupRecordKey | undefined {
  const data = records[kind][id];
  return isDeleted && !data
    ? backupRecordKeySchema.safeParse({kind, id}).data
    : backupRecordSchema.safeParse({kind, id, data}).data;
}

export function planStep(
  ledger: Ledger,
  isFull: boolean,
  newId: () => string,
): PlannedStep {
  const stored = ledger.backup[OWN];
  const id = stored.id ?? newId();
  const step: BackupStep = {
    version: BACKUP_VERSION,
    step: stored.step ?? newId(),
    after: stored.after,
    put: [],
    remove: [],
    isComplete: !isFull,
  };
  const records = {...ledger, observations: byId(ledger.observations)};
  const markIds: string[] = [];
  let {pass} = stored;
  let isPassOver = !isFull;
  let bytes = ENVELOPE_BYTES;
  for (const item of itemsToSend(ledger, records, isFull)) {
    const entry = entryOf(item, records);
    bytes += new TextEncoder().encode(`${JSON.stringify(entry ?? '')},`).length;
    if (bytes > MAX_STEP_BYTES) {
      step.isComplete = false;
      isPassOver &&= !item.isOfPass;
      break;
    }
    if (entry && 'data' in entry) {
      step.put.push(entry);
    } else if (entry) {
      step.remove.push(entry);
    }
    if (item.isOfPass) {
      pass = {kind: item.kind, id: item.id};
    } else {
      markIds.push(markIdOf(item));
    }
  }
  return {
    backup: {...stored, id, step: step.step},
    step,
    markIds,
    pass: isPassOver ? null : pass,
  };
}

/** False once another tab has settled the step, or the backup was given up. */
export function isUnderWay({backup}: Ledger, {step}: PlannedStep): boolean {
  return backup[OWN]?.step === step.step;
}

export function afterStep(
  {backup: {[OWN]: backup}, unsent}: Ledger,
  {step, markIds, pass, backup: {passesBegun}}: PlannedStep,
  {backup: {updatedAt}, missingPhotos}: BackupStepReply,
): Change {
  const settled = markIds.filter(id => unsent[id]?.during !== step.step);
  return {
    unsent: Object.fromEntries(settled.map(id => [id, null])),
    backup: {
      [OWN]: {
        ...backup,
        after: step.step,
        step: null,
        pass: backup.passesBegun === passesBegun ? pass : backup.pass,
        missingPhotos: [
          ...new Set([...backup.missingPhotos, ...missingPhotos]),
        ],
        completedAt: step.isComplete ? updatedAt : backup.completedAt,
      },
    },
  };
}
