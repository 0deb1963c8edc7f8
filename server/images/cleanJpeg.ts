import PQueue from 'p-queue';
import sharp, {type Metadata} from 'sharp';
import {PHOTO_LONG_SIDE} from '../../contract';
import {inspect} from './inspect';
import {withoutMetadata} from './jpegSegments';
import {asDamagedPhoto} from './UnreadablePhotoError';

const QUALITY = 92;

// A progressive or interlaced file is held whole while it is decoded.
const LARGE_PIXELS = 8e6;
const largePhotos = new PQueue({concurrency: 1});

/** A profile's name is in ASCII or UTF-16. */
const SRGB_PROFILE = /s\0?R\0?G\0?B/;

function needsNoRedrawing(photo: Metadata): boolean {
  return (
    photo.format === 'jpeg' &&
    photo.space === 'srgb' &&
    (photo.orientation ?? 1) === 1 &&
    Math.max(photo.width, photo.height) <= PHOTO_LONG_SIDE &&
    (!photo.icc || SRGB_PROFILE.test(photo.icc.toString('latin1')))
  );
}

function redraw(bytes: Buffer): Promise<Buffer> {
  // Cameras write harmless oddities that libjpeg reports as warnings.
  return sharp(bytes, {autoOrient: true, failOn: 'error'})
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

/**
 * Decodes the clean form of a photo with `read`. Cleaning a clean photo changes
 * no pixel, which is why a stored upload and its original get the same answer.
 */
export async function readClean<Result>(
  bytes: Buffer,
  read: (jpeg: Buffer) => Promise<Result>,
): Promise<Result> {
  const photo = await inspect(bytes);
  const jpeg =
    (needsNoRedrawing(photo) && withoutMetadata(bytes)) ||
    (await (photo.width * photo.height > LARGE_PIXELS
      ? largePhotos.add(() => redraw(bytes))
      : redraw(bytes)));
  return read(jpeg).catch(asDamagedPhoto);
}

/** Upright, sRGB, opaque, at most 1600 px, and free of metadata. */
export function cleanJpeg(bytes: Buffer): Promise<Buffer> {
  return readClean(bytes, async jpeg => {
    // Decoding at the smallest scale is the cheapest proof that it is whole.
    await sharp(jpeg, {failOn: 'error'})
      .resize(64, 64, {fit: 'fill', kernel: 'nearest'})
      .raw()
      .toBuffer();
    return jpeg;
  });
}
