import PQueue from 'p-queue';
import sharp from 'sharp';
import {formatOf, megapixelsOf} from '../../contract/images/format';
import {cleanApart} from './decoder/cleanApart';
import {inspect} from './inspect';
import {redrawIfNeeded} from './redraw';
import {asDamagedPhoto} from './UnreadablePhotoError';

// A progressive or interlaced file is held whole while it is decoded.
const LARGE_MEGAPIXELS = 8;
const HUGE_MEGAPIXELS = 51;
const largePhotos = new PQueue({concurrency: 1});

async function cleanFormOf(bytes: Buffer): Promise<Buffer> {
  if (['heic', 'tiff'].includes(formatOf(bytes))) {
    return cleanApart(bytes);
  }
  const photo = await inspect(bytes);
  const megapixels = megapixelsOf(photo);
  if (megapixels > HUGE_MEGAPIXELS) {
    return cleanApart(bytes);
  }
  return megapixels > LARGE_MEGAPIXELS
    ? largePhotos.add(() => redrawIfNeeded(bytes, photo))
    : redrawIfNeeded(bytes, photo);
}

/**
 * Decodes the clean form of a photo with `read`. Cleaning a clean photo changes
 * no pixel, which is why a stored upload and its original get the same answer.
 */
export async function readClean<Result>(
  bytes: Buffer,
  read: (jpeg: Buffer) => Promise<Result>,
): Promise<Result> {
  return read(await cleanFormOf(bytes)).catch(asDamagedPhoto);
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
