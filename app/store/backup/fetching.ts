import {type BackupPage, type Profile, UNKNOWN_BACKUP} from '../../../contract';
import {withNewPass} from '../../rules/backup';
import type {Restore} from '../../rules/backupRecords';
import {applyChange, type Change, type Ledger, OWN} from '../../rules/ledger';
import {
  afterPage,
  isReadingBackup,
  nextPhotoToFetch,
  placeInLine,
  speciesWithoutFinds,
} from '../../rules/restoring';
import {newId} from '../../services/device/ids';
import {
  photoUriFor,
  prepareCopy,
  writePhoto,
} from '../../services/device/photoFiles';
import {fetchProfile} from '../catalogue';
import {keepChallengesCurrent} from '../finds';
import {updateLedger} from '../ledgerAccess';
import type {OpenAccount, Thunk} from '../types';
import {hasCode, type Job, nullIfGone} from './job';

/** Does nothing if another tab has taken the restore on since `from`. */
const advance = (
  account: OpenAccount,
  from: Restore,
  rule: (ledger: Ledger) => Change | Promise<Change>,
): Thunk =>
  updateLedger(ledger => {
    const fields = ['backupId', 'stage', 'cursor', 'lastPhoto'] as const;
    return fields.every(field => ledger.restore[OWN]?.[field] === from[field])
      ? rule(ledger)
      : {};
  }, account);

/** A device that lost a find's record can have removed its species. */
const fetchLostSpecies =
  ({records}: BackupPage): Thunk<Record<string, Profile>> =>
  async (dispatch, getState) => {
    const {species} = getState().ledger.records;
    const named = records.flatMap(({kind, data}) =>
      kind === 'observations' ? data.speciesId : [],
    );
    const profiles: Record<string, Profile> = {};
    for (const id of new Set(named.filter(one => !species[one]))) {
      const profile = await dispatch(fetchProfile(id)).catch(nullIfGone);
      if (profile) {
        profiles[id] = profile;
      }
    }
    return profiles;
  };

/** With the last record in, the device's own backup takes them all. */
function withEnding(ledger: Ledger, change: Change): Change {
  const after = applyChange(ledger, change);
  if (isReadingBackup(after.restore[OWN])) {
    return change;
  }
  const unfound = speciesWithoutFinds(after).map(id => [id, null]);
  return {
    ...change,
    species: {...change.species, ...Object.fromEntries(unfound)},
    backup: after.backup[OWN] ? {[OWN]: withNewPass(after.backup[OWN])} : {},
  };
}

export const fetchPage: Job =
  (account, caller) =>
  async (dispatch, getState, {api}) => {
    const restore = getState().ledger.records.restore[OWN];
    if (!isReadingBackup(restore)) {
      return;
    }
    const {backupId, stage: kind, cursor} = restore;
    let rule: (ledger: Ledger) => Change;
    try {
      const page = await api.readBackup(caller, backupId, {kind, cursor});
      const profiles = await dispatch(fetchLostSpecies(page));
      const newPhotoUri = (): string => photoUriFor(account.shelfId, newId());
      rule = ledger => afterPage(ledger, page, {profiles, newPhotoUri});
    } catch (error) {
      if (!hasCode(error, UNKNOWN_BACKUP)) {
        throw error;
      }
      rule = () => ({
        restore: {[OWN]: {...restore, stage: 'photos', wasCutShort: true}},
      });
    }
    await dispatch(
      advance(account, restore, ledger => withEnding(ledger, rule(ledger))),
    );
    if (kind === 'challenges') {
      await dispatch(keepChallengesCurrent());
    }
  };

export const fetchPhoto: Job =
  (account, caller) =>
  async (dispatch, getState, {api}) => {
    const {records} = getState().ledger;
    const restore = records.restore[OWN];
    const find = nextPhotoToFetch(records);
    if (!find) {
      const done: Restore = {...restore, stage: 'done'};
      return dispatch(
        advance(account, restore, () => ({restore: {[OWN]: done}})),
      );
    }
    const jpeg = await api
      .downloadPhoto(caller, find.photoKey)
      .catch(nullIfGone);
    const photo = jpeg && (await prepareCopy(jpeg));
    await dispatch(
      advance(account, restore, async ({observations}) => {
        // A file whose find was deleted meanwhile would come back as a stray.
        if (photo && observations.some(({id}) => id === find.id)) {
          await writePhoto(find.localPhotoUri, photo);
        }
        const next: Restore = {
          ...restore,
          lastPhoto: placeInLine(find),
          photosTried: restore.photosTried + 1,
          photosGone: restore.photosGone + (photo ? 0 : 1),
        };
        return {restore: {[OWN]: next}};
      }),
    );
  };
