export type PhotoFormat = 'jpeg' | 'heic' | 'other';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const END_OF_IMAGE = 0xd9;

/** Goes by the bytes: pickers hand over HEIC files that are named `.jpg`. */
export function formatOf(bytes: Uint8Array): PhotoFormat {
  if (bytes[0] === MARKER && bytes[1] === START_OF_IMAGE) {
    return 'jpeg';
  }
  const brands = String.fromCharCode(...bytes.subarray(4, 32));
  return /^ftyp.*he[iv][cxms]/s.test(brands) ? 'heic' : 'other';
}

/** Phones decode half a JPEG without complaint, and fill the rest with grey. */
export function isCutOff(bytes: Uint8Array): boolean {
  if (formatOf(bytes) !== 'jpeg') {
    return false;
  }
  // The headers are skipped, since a thumbnail in them has an end of its own.
  let scan = 2;
  while (bytes[scan] === MARKER && bytes[scan + 1] !== START_OF_SCAN) {
    const isPadding = bytes[scan + 1] === MARKER;
    scan += isPadding ? 1 : 2 + bytes[scan + 2] * 256 + bytes[scan + 3];
  }
  // Searched for, since a motion photo has its video after the end.
  for (let at = bytes.length - 2; at > scan; at--) {
    if (bytes[at] === MARKER && bytes[at + 1] === END_OF_IMAGE) {
      return false;
    }
  }
  return true;
}
