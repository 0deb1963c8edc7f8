import sharp, {type Metadata} from 'sharp';
import {asDamagedPhoto, UnreadablePhotoError} from './UnreadablePhotoError';

export const MAX_MEGAPIXELS = 64;

// No photo is read twice, so libvips' cache would only hold memory.
sharp.cache(false);

/** Tested on the first bytes, so that no other decoder ever sees an upload. */
const READABLE = [
  /^\xff\xd8\xff/,
  /^\x89PNG/,
  /^RIFF.{4}WEBP/s,
  /^GIF8/,
  /^.{4}ftypavi[fs]/s,
];

const SAVE_AS = 'Use a JPEG, PNG or WebP photo.';
const REFUSALS: [RegExp, string][] = [
  [/^$/, 'This file is empty.'],
  [
    /^.{4}ftyp(hei|hev|mif1|msf1)/s,
    `This is a HEIC photo, which only the phone app can read. ${SAVE_AS}`,
  ],
  [/<svg[\s>]/i, `This is an SVG drawing, not a photo. ${SAVE_AS}`],
];

/** Reads the header alone, and refuses what must not be decoded. */
export async function inspect(bytes: Buffer): Promise<Metadata> {
  const start = bytes.toString('latin1', 0, 1024);
  if (!READABLE.some(signature => signature.test(start))) {
    throw new UnreadablePhotoError(
      REFUSALS.find(([signature]) => signature.test(start))?.[1] ??
        `This file is not a photo that can be read. ${SAVE_AS}`,
    );
  }
  const metadata = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(asDamagedPhoto);
  const megapixels = (metadata.width * metadata.height) / 1e6;
  if (megapixels > MAX_MEGAPIXELS) {
    throw new UnreadablePhotoError(
      `This photo has ${Math.ceil(megapixels)} megapixels, and the limit is ` +
        `${MAX_MEGAPIXELS}. Use a smaller copy.`,
    );
  }
  return metadata;
}
