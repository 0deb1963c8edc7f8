import {withMarks} from '../rules/backup';
import {discardWaiting} from '../rules/deleting';
import type {Change, Ledger} from '../rules/ledger';
import {deletePhoto} from '../services/device/photoFiles';
import {assertOpen, updateLedger} from './ledgerAccess';
import {cancelUpload} from './queue/upload';
import {ledgerChanged} from './slices/ledger';
import {discardEnded} from './slices/queue';
import type {OpenAccount, Thunk} from './types';

/** The queue deletes any file that this misses. */
function deleteFilesOf({removals = {}}: Change): Promise<unknown> {
  return Promise.allSettled(
    Object.values(removals).map(
      removal => removal && deletePhoto(removal.localPhotoUri),
    ),
  );
}

/**
 * Recording a deletion takes room too. On a full disk the photos go first to
 * make some, and if that is not enough the records go without the journal.
 */
export const writeDeletion =
  (decide: (ledger: Ledger) => Change, owner: OpenAccount): Thunk =>
  dispatch => {
    const afterMakingRoom = async (ledger: Ledger): Promise<Change> => {
      const change = decide(ledger);
      await deleteFilesOf(change);
      return change;
    };
    const withoutRoom = async (ledger: Ledger): Promise<Change> => {
      const change = withMarks(ledger, decide(ledger));
      await owner.storage.writeWithoutRoom(change);
      assertOpen(owner);
      dispatch(ledgerChanged(change));
      return {};
    };
    return dispatch(updateLedger(decide, owner))
      .catch(() => dispatch(updateLedger(afterMakingRoom, owner)))
      .catch(() => dispatch(updateLedger(withoutRoom, owner)));
  };

/** Applies one of the rules of deleting, and frees the photos' space at once. */
export const remove =
  (rule: (ledger: Ledger, id: string) => Change, id: string): Thunk =>
  async (dispatch, _, {account}) => {
    assertOpen(account);
    let change: Change = {};
    await dispatch(
      writeDeletion(ledger => (change = rule(ledger, id)), account),
    );
    await deleteFilesOf(change);
  };

/** Ends the time for Undo. Until then, a killed app keeps the photo. */
export const finishDiscard =
  (id: string): Thunk =>
  async dispatch => {
    try {
      await dispatch(remove(discardWaiting, id));
      cancelUpload(id);
    } finally {
      dispatch(discardEnded(id));
    }
  };
