import {
  BACKUP_FULL,
  QUOTA_EXCEEDED,
  STALE_BACKUP,
  UNKNOWN_BACKUP,
} from '../../../contract';
import {begunAnew, isStepDue, nextMissingPhoto} from '../../rules/backup';
import {
  afterStep,
  isUnderWay,
  type PlannedStep,
  planStep,
} from '../../rules/backupSteps';
import {type Change, type Ledger, OWN} from '../../rules/ledger';
import {hasStatus} from '../../services/api/ApiError';
import {newId} from '../../services/device/ids';
import {photoFormPart} from '../../services/device/photoFiles';
import {updateLedger} from '../ledgerAccess';
import {limitChanged} from '../slices/backup';
import {hasCode, type Job} from './job';

export const sendStep: Job =
  (account, caller) =>
  async (dispatch, getState, {api}) => {
    const isFull = getState().backup.limit === 'records';
    let planned = undefined as PlannedStep | undefined;
    await dispatch(
      updateLedger(ledger => {
        if (isStepDue(ledger, isFull)) {
          planned = planStep(ledger, isFull, newId);
        }
        return planned ? {backup: {[OWN]: planned.backup}} : {};
      }, account),
    );
    const plan = planned;
    if (!plan) {
      return;
    }
    const settle = (rule: (ledger: Ledger) => Change): Promise<void> =>
      dispatch(
        updateLedger(
          ledger => (isUnderWay(ledger, plan) ? rule(ledger) : {}),
          account,
        ),
      );

    try {
      const reply = await api.sendBackupStep(caller, plan.backup.id, plan.step);
      await settle(ledger => afterStep(ledger, plan, reply));
    } catch (error) {
      if (hasCode(error, BACKUP_FULL)) {
        dispatch(limitChanged('records'));
        return;
      }
      if (!hasCode(error, STALE_BACKUP) && !hasCode(error, UNKNOWN_BACKUP)) {
        throw error;
      }
      await settle(({backup}) => ({backup: {[OWN]: begunAnew(backup[OWN])}}));
    }
    if (plan.step.remove.length > 0) {
      // That may have made room.
      dispatch(limitChanged(null));
    }
  };

/** Gives the server a photo that the backup names, if this device has it. */
export const sendMissingPhoto: Job =
  (account, caller) =>
  async (dispatch, getState, {api}) => {
    const {records} = getState().ledger;
    const key = nextMissingPhoto(records)!;
    const find = records.observations.find(({photoKey}) => photoKey === key);
    const file =
      find && (await photoFormPart(find.localPhotoUri).catch(() => null));
    try {
      if (file) {
        await api.uploadPhoto(caller, file, {key});
      }
    } catch (error) {
      if (hasCode(error, QUOTA_EXCEEDED)) {
        dispatch(limitChanged('photos'));
        return;
      }
      // A file that the server will never take must not hold up the others.
      if (!hasStatus(error, 413) && !hasStatus(error, 422)) {
        throw error;
      }
    }
    await dispatch(
      updateLedger(({backup: {[OWN]: backup}}) => {
        const missingPhotos = backup.missingPhotos.filter(one => one !== key);
        return {backup: {[OWN]: {...backup, missingPhotos}}};
      }, account),
    );
  };
