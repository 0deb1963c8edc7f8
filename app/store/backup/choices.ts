import type {BackupSummary} from '../../../contract';
import {begunAnew, makeWayFor, switchBackup} from '../../rules/backup';
import {OWN} from '../../rules/ledger';
import {beginRestore, canRestore} from '../../rules/restoring';
import {assertOpen, updateLedger} from '../ledgerAccess';
import {limitChanged} from '../slices/backup';
import {queueNudged} from '../slices/queue';
import type {Thunk} from '../types';
import {selectOwnBackup} from './selectors';

export const retryBackup = (): Thunk => async dispatch => {
  dispatch(limitChanged(null));
  dispatch(queueNudged());
};

export const chooseBackup =
  (isOn: boolean): Thunk =>
  async dispatch => {
    await dispatch(updateLedger(ledger => switchBackup(ledger, isOn)));
    await dispatch(retryBackup());
  };

export const fetchBackups =
  (): Thunk<BackupSummary[]> =>
  async (_, __, {api, account}) => {
    assertOpen(account);
    return (await api.listBackups(account)).backups;
  };

export const restoreBackup =
  (backup: BackupSummary): Thunk =>
  async dispatch => {
    await dispatch(
      updateLedger(ledger =>
        canRestore(ledger)
          ? {...beginRestore(ledger, backup), ...makeWayFor(ledger, backup.id)}
          : {},
      ),
    );
    dispatch(queueNudged());
  };

export const dismissRestore = (): Thunk =>
  updateLedger(({restore}) =>
    restore[OWN]?.stage === 'done' ? {restore: {[OWN]: null}} : {},
  );

/** Deleting this device's own switches it off, or it would come straight back. */
export const deleteBackup =
  ({id, revision}: BackupSummary): Thunk =>
  async (dispatch, getState, {api, account}) => {
    assertOpen(account);
    const isOwn = selectOwnBackup(getState())?.id === id;
    await api.deleteBackup(account, id, {revision, photos: 'delete'});
    await dispatch(
      updateLedger(
        ({backup: {[OWN]: own}}) =>
          isOwn ? {backup: {[OWN]: begunAnew({...own, isOn: false})}} : {},
        account,
      ),
    );
    await dispatch(retryBackup());
  };
