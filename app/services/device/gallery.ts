import {choosePhoto} from './photos/chooser';
import {originOf} from './photos/origin';
import {readOriginal} from './photos/originals';
import type {RawPhoto} from './types';

/** Resolves to null when the user cancels. */
export async function pickPhoto(): Promise<RawPhoto | null> {
  const uri = await choosePhoto();
  return uri === null ? null : {uri, ...originOf(await readOriginal(uri))};
}
