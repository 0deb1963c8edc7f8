import {isStepDue, nextMissingPhoto} from '../../rules/backup';
import type {OwnBackup, Restore} from '../../rules/backupRecords';
import {OWN} from '../../rules/ledger';
import {canRestore, isReadingBackup} from '../../rules/restoring';
import type {State} from '../types';

export const selectOwnBackup = ({ledger}: State): OwnBackup | undefined =>
  ledger.records.backup[OWN];

export const selectRestore = ({ledger}: State): Restore | undefined =>
  ledger.records.restore[OWN];

export const selectCanRestore = ({ledger}: State): boolean =>
  ledger.complete && canRestore(ledger.records);

export const selectIsBackupUndecided = (state: State): boolean =>
  state.ledger.records.observations.length > 0 &&
  !selectOwnBackup(state) &&
  !isReadingBackup(selectRestore(state));

export const selectIsBackupBehind = ({ledger: {records}}: State): boolean =>
  isStepDue(records, false) || nextMissingPhoto(records) !== undefined;
