import type {Observation, WaitingObservation} from '../rules/records';
import {readChosen, releaseChosen} from '../services/device/gallery';
import {UnreadablePhotoError} from '../services/device/photoErrors';
import type {ChosenFile} from '../services/device/types';
import {addPhoto} from './finds';
import {assertOpen, catchUp} from './ledgerAccess';
import {selectObservations, selectWaiting} from './selectors';
import type {State, Thunk} from './types';

export type KnownPhoto = Observation | WaitingObservation;

export interface ImportReport {
  addedIds: string[];
  /** These files are kept for a second import. The caller releases them. */
  repeats: {file: ChosenFile; known: KnownPhoto}[];
  refused: {file: ChosenFile; error: unknown}[];
}

interface ImportOptions {
  allowRepeats: boolean;
  onProgress(done: number): void;
}

function photoWith(state: State, wanted?: string): KnownPhoto | undefined {
  const matches = ({fingerprint}: KnownPhoto): boolean =>
    fingerprint === wanted;
  return (
    selectWaiting(state).find(matches) ??
    selectObservations(state).find(matches)
  );
}

/** Queues gallery files, with only one of them in memory at a time. */
export const importPhotos =
  (
    files: ChosenFile[],
    {allowRepeats, onProgress}: ImportOptions,
  ): Thunk<ImportReport> =>
  async (dispatch, getState, {account}) => {
    const report: ImportReport = {addedIds: [], repeats: [], refused: []};
    const importOne = async (file: ChosenFile): Promise<void> => {
      const photo = await readChosen(file);
      // After a sign-out, the rest must not go to whoever signs in next.
      assertOpen(account);
      const known = !allowRepeats && photoWith(getState(), photo.fingerprint);
      if (known) {
        report.repeats.push({file, known});
      } else {
        report.addedIds.push(await dispatch(addPhoto(photo, 'gallery')));
      }
    };

    await dispatch(catchUp());
    for (const [index, file] of files.entries()) {
      onProgress(index);
      try {
        await importOne(file);
      } catch (error) {
        // A bad file loses only itself. A full disk would fail all the rest too.
        const isItsOwnFault = error instanceof UnreadablePhotoError;
        const lost = isItsOwnFault ? [file] : files.slice(index);
        lost.forEach(releaseChosen);
        report.refused.push(...lost.map(one => ({file: one, error})));
        if (!isItsOwnFault) {
          break;
        }
      }
    }
    return report;
  };
