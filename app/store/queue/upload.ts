import {keyOf} from '../../rules/deleting';
import type {Removal} from '../../rules/records';
import {linkedController} from '../../services/api/linkedController';
import {uploadAdvanced, uploadEnded} from '../slices/queue';
import type {OpenAccount, Thunk} from '../types';

/** How to call off each upload that is under way, by its photo's id. */
const underWay = new Map<string, () => void>();

/** On a weak signal, a discarded photo would hold up the next for minutes. */
export function cancelUpload(id: string): void {
  underWay.get(id)?.();
}

/** Answers the photo's key on the server. */
export const upload =
  (account: OpenAccount, photo: Removal, file: Blob): Thunk<string> =>
  async (dispatch, _, {api}) => {
    const {signal, abort, unlink} = linkedController(account.signal);
    underWay.set(photo.id, abort);
    try {
      const {photoKey} = await api.uploadPhoto(
        {accountId: account.accountId, signal},
        file,
        {
          key: keyOf(photo),
          onProgress: share => dispatch(uploadAdvanced(share)),
        },
      );
      return photoKey;
    } finally {
      underWay.delete(photo.id);
      unlink();
      dispatch(uploadEnded());
    }
  };
