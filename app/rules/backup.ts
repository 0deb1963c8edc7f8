// What the backup still lacks. A change marks its own records, and a pass sends
// all that were there before, so a save costs the same in any collection.
import {BACKUP_KINDS, type BackupKind} from '../../contract';
import type {OwnBackup, Unsent} from './backupRecords';
import {type Change, type Ledger, OWN} from './ledger';
import {isReadingBackup} from './restoring';

export const NO_BACKUP: OwnBackup = {
  isOn: false,
  id: null,
  after: null,
  step: null,
  pass: null,
  passesBegun: 0,
  missingPhotos: [],
  completedAt: null,
};

export const markIdOf = ({kind, id}: Pick<Unsent, 'kind' | 'id'>): string =>
  `${kind}/${id}`;

export function withNewPass(backup: OwnBackup): OwnBackup {
  return {
    ...backup,
    pass: {kind: BACKUP_KINDS[0], id: ''},
    passesBegun: backup.passesBegun + 1,
  };
}

/** Leaves the server's backup as it is, and sends everything to a new one. */
export function begunAnew({isOn, passesBegun}: OwnBackup): OwnBackup {
  return withNewPass({...NO_BACKUP, isOn, passesBegun});
}

export function switchBackup({backup}: Ledger, isOn: boolean): Change {
  return {backup: {[OWN]: withNewPass({...(backup[OWN] ?? NO_BACKUP), isOn})}};
}

/** Restored finds must not mix with those that the device's backup still has. */
export function makeWayFor({backup}: Ledger, restoredId: string): Change {
  return backup[OWN] && backup[OWN].id !== restoredId
    ? {backup: {[OWN]: begunAnew(backup[OWN])}}
    : {};
}

/** Points or a streak that start again from nothing must not replace the old. */
function replacesLostRecord(ledger: Ledger, change: Change): boolean {
  return (['user', 'streak'] as const).some(
    kind => change[kind]?.[OWN] && !ledger[kind][OWN],
  );
}

/** Adds to a change the marks that bring it to the backup, in the same write. */
export function withMarks(ledger: Ledger, change: Change): Change {
  const backup = ledger.backup[OWN] as OwnBackup | undefined;
  if (!backup?.id) {
    return change;
  }
  if (replacesLostRecord(ledger, change)) {
    return {...change, backup: {[OWN]: begunAnew(backup)}};
  }
  // A new pass follows either of these, and misses only what was deleted.
  const awaitsPass = !backup.isOn || isReadingBackup(ledger.restore[OWN]);
  const marksOf = (kind: BackupKind): Unsent[] =>
    Object.entries(change[kind] ?? {}).map(([id, record]) => ({
      kind,
      id,
      isDeleted: record === null,
      during: backup.step,
    }));
  const marks = BACKUP_KINDS.flatMap(marksOf)
    .filter(
      mark => !awaitsPass || mark.isDeleted || ledger.unsent[markIdOf(mark)],
    )
    .map(mark => [markIdOf(mark), mark]);
  return {...change, unsent: {...change.unsent, ...Object.fromEntries(marks)}};
}

/** A backup that is full still takes deletions. An empty one is never begun. */
export function isStepDue(ledger: Ledger, isFull: boolean): boolean {
  const backup = ledger.backup[OWN] as OwnBackup | undefined;
  if (!backup?.isOn || isReadingBackup(ledger.restore[OWN])) {
    return false;
  }
  const marks = Object.values(ledger.unsent);
  if (isFull) {
    return backup.after !== null && marks.some(({isDeleted}) => isDeleted);
  }
  return backup.id
    ? backup.pass !== null || marks.length > 0
    : ledger.observations.length > 0;
}

export function nextMissingPhoto({backup}: Ledger): string | undefined {
  return backup[OWN]?.isOn ? backup[OWN].missingPhotos[0] : undefined;
}
