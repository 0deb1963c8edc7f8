import sharp, {type Metadata} from 'sharp';
import {
  formatOf,
  MAX_MEGAPIXELS,
  megapixelsOf,
  type Size,
} from '../../contract/images/format';
import {asDamagedPhoto, UnreadablePhotoError} from './UnreadablePhotoError';

export {MAX_MEGAPIXELS};

// No photo is read twice, so libvips' cache would only hold memory.
sharp.cache(false);

/** Tested on the first bytes, so that no other decoder ever sees an upload. */
const ALSO_READABLE = [
  /^\x89PNG/,
  /^RIFF.{4}WEBP/s,
  /^GIF8/,
  /^.{4}ftypavi[fs]/s,
];

const SAVE_AS = 'Use a JPEG, HEIC, PNG, WebP or TIFF photo.';
const REFUSALS: [RegExp, string][] = [
  [/^$/, 'This file is empty.'],
  [/<svg[\s>]/i, `This is an SVG drawing, not a photo. ${SAVE_AS}`],
];

export function refuseIfHuge(size: Size): void {
  const megapixels = megapixelsOf(size);
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UnreadablePhotoError(
      `This photo has ${Math.ceil(megapixels)} megapixels, and the limit is ` +
        `${MAX_MEGAPIXELS}. Use a smaller copy.`,
    );
  }
}

/** Reads the header alone, and refuses what must not be decoded. */
export async function inspect(bytes: Buffer): Promise<Metadata> {
  const start = bytes.toString('latin1', 0, 1024);
  if (
    formatOf(bytes) === 'other' &&
    !ALSO_READABLE.some(signature => signature.test(start))
  ) {
    throw new UnreadablePhotoError(
      REFUSALS.find(([signature]) => signature.test(start))?.[1] ??
        `This file is not a photo that can be read. ${SAVE_AS}`,
    );
  }
  const metadata = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(asDamagedPhoto);
  refuseIfHuge(metadata);
  return metadata;
}
