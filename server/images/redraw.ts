import sharp, {type Metadata, type SharpOptions} from 'sharp';
import {PHOTO_LONG_SIDE} from '../../contract';
import {withEndMarker} from '../../contract/images/jpegEnding';
import {asDamagedPhoto} from './UnreadablePhotoError';
import {withoutMetadata} from './withoutMetadata';

const QUALITY = 92;

/** A profile's name is in ASCII or UTF-16. */
const SRGB_PROFILE = /s\0?R\0?G\0?B/;

function needsNoRedrawing(photo: Metadata): boolean {
  return (
    photo.space === 'srgb' &&
    (photo.orientation ?? 1) === 1 &&
    Math.max(photo.width, photo.height) <= PHOTO_LONG_SIDE &&
    (!photo.icc || SRGB_PROFILE.test(photo.icc.toString('latin1')))
  );
}

export function redraw(
  bytes: Uint8Array | Uint8ClampedArray,
  options?: SharpOptions,
): Promise<Buffer> {
  // Cameras write harmless oddities that libjpeg reports as warnings.
  return sharp(bytes, {autoOrient: true, failOn: 'error', ...options})
    .resize(PHOTO_LONG_SIDE, PHOTO_LONG_SIDE, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({background: 'white'})
    .toColourspace('srgb')
    .jpeg({quality: QUALITY})
    .toBuffer()
    .catch(asDamagedPhoto);
}

/** The clean form of a photo that has passed inspection. */
export async function redrawIfNeeded(
  bytes: Uint8Array,
  photo: Metadata,
): Promise<Buffer> {
  if (photo.format !== 'jpeg') {
    // A scanner may write the whole picture as one strip, past libtiff's limit.
    return redraw(bytes, {unlimited: photo.format === 'tiff'});
  }
  const jpeg = await withEndMarker(bytes, redraw).catch(asDamagedPhoto);
  return (needsNoRedrawing(photo) && withoutMetadata(jpeg)) || redraw(jpeg);
}
