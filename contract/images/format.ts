export type PhotoFormat = 'jpeg' | 'heic' | 'tiff' | 'other';

/** A "200-megapixel" phone has up to 202. */
export const MAX_MEGAPIXELS = 210;
/** Of a file that is read where it lies. An upload's limit is lower. */
export const MAX_FILE_MEGABYTES = 200;

export interface Size {
  width: number;
  height: number;
}

export function megapixelsOf({width, height}: Size): number {
  return (width * height) / 1e6;
}

const SIGNATURES: [PhotoFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['heic', /^.{4}ftyp.*he[iv][cxms]/s],
  ['tiff', /^(II[*+]\0|MM\0[*+])/],
];

/** Goes by the bytes: pickers hand over HEIC files that are named `.jpg`. */
export function formatOf(bytes: Uint8Array): PhotoFormat {
  const start = String.fromCharCode(...bytes.subarray(0, 36));
  return SIGNATURES.find(([, pattern]) => pattern.test(start))?.[0] ?? 'other';
}
