import {imageSize} from 'image-size';
import {PHOTO_LONG_SIDE} from '../../../../contract';
import {
  formatOf,
  MAX_MEGAPIXELS,
  megapixelsOf,
} from '../../../../contract/images/format';
import {withEndMarker} from '../../../../contract/images/jpegEnding';
import {asUnreadablePhoto, UnreadablePhotoError} from '../photoErrors';
import type {PreparedPhoto, RawPhoto} from '../types';
import {decodePhoto} from './decoder';
import {discardOriginal, readOriginal, writeOriginal} from './originals';
import {type DecodedPhoto, fitWithin} from './picture';

const THUMBNAIL_LONG_SIDE = 512;

function isHuge(bytes: Uint8Array): boolean {
  try {
    const {images = [], ...main} = imageSize(bytes);
    return [main, ...images].some(size => megapixelsOf(size) > MAX_MEGAPIXELS);
  } catch {
    // Whether it is a photo at all is for the decoder to say.
    return false;
  }
}

async function shrink(uri: string, bytes: Uint8Array): Promise<PreparedPhoto> {
  const photo = await decodePhoto(uri, formatOf(bytes));
  try {
    const [full, thumbnail] = await Promise.all([
      photo.toJpeg(fitWithin(photo, PHOTO_LONG_SIDE)),
      photo.toJpeg(fitWithin(photo, THUMBNAIL_LONG_SIDE)),
    ]);
    return {full, thumbnail};
  } finally {
    photo.release();
  }
}

async function shrinkCopy(bytes: Uint8Array): Promise<PreparedPhoto> {
  const uri = writeOriginal(new Uint8Array(bytes));
  return shrink(uri, bytes).finally(() => discardOriginal(uri));
}

async function prepare(uri: string): Promise<PreparedPhoto> {
  const bytes = await readOriginal(uri);
  if (isHuge(bytes)) {
    throw new UnreadablePhotoError('tooLarge');
  }
  const whole =
    formatOf(bytes) === 'jpeg'
      ? await withEndMarker(bytes, async jpeg => (await shrinkCopy(jpeg)).full)
      : bytes;
  return whole === bytes ? shrink(uri, bytes) : shrinkCopy(whole);
}

/** Uses up the temporary file, whether or not it can be read. */
export function preparePhoto({uri}: RawPhoto): Promise<PreparedPhoto> {
  return prepare(uri)
    .catch(asUnreadablePhoto)
    .finally(() => discardOriginal(uri));
}

/** For a photo that was prepared on another device: it lacks only a thumbnail. */
export async function prepareCopy(
  full: Uint8Array<ArrayBuffer>,
): Promise<PreparedPhoto> {
  const uri = writeOriginal(full);
  let photo: DecodedPhoto | undefined;
  try {
    photo = await decodePhoto(uri, 'jpeg');
    const size = fitWithin(photo, THUMBNAIL_LONG_SIDE);
    return {full, thumbnail: await photo.toJpeg(size)};
  } catch {
    // One photo that won't decode must not hold up a restore.
    return {full, thumbnail: full};
  } finally {
    photo?.release();
    discardOriginal(uri);
  }
}
