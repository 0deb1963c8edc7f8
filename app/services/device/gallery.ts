import {MAX_FILE_MEGABYTES} from '../../../contract/images/format';
import {asUnreadablePhoto, UnreadablePhotoError} from './photoErrors';
import {fingerprintOf} from './photos/fingerprint';
import {originOf} from './photos/origin';
import {discardOriginal, readOriginal} from './photos/originals';
import type {ChosenFile, RawPhoto} from './types';

export {choosePhotos} from './photos/chooser';

/** Learns what the file says of itself, and keeps none of it in memory. */
export async function readChosen({
  uri,
  byteCount,
}: ChosenFile): Promise<RawPhoto> {
  if (byteCount > MAX_FILE_MEGABYTES * 1e6) {
    throw new UnreadablePhotoError('tooLarge');
  }
  const bytes = await readOriginal(uri).catch(asUnreadablePhoto);
  return {
    uri,
    fingerprint: fingerprintOf(bytes),
    ...originOf(bytes, new Date()),
  };
}

/** Removes the picker's temporary copy. The gallery's own is never touched. */
export function releaseChosen({uri}: ChosenFile): void {
  discardOriginal(uri);
}
