import {END_OF_IMAGE, segmentsOf} from '../../contract/images/jpegSegments';

const ADOBE = 0xee;
const COMMENT = 0xfe;

function isMetadata(marker: number): boolean {
  return (marker >= 0xe0 && marker <= 0xef) || marker === COMMENT;
}

/**
 * The same compressed pixels without any application segment, comment or
 * trailer. Undefined for a file that has no end, or needs those to be read.
 */
export function withoutMetadata(jpeg: Uint8Array): Buffer | undefined {
  const segments = segmentsOf(jpeg);
  if (
    segments.at(-1)?.marker !== END_OF_IMAGE ||
    segments.some(({marker}) => marker === ADOBE)
  ) {
    return undefined;
  }
  const kept = segments.filter(({marker}) => !isMetadata(marker));
  return Buffer.concat([jpeg.subarray(0, 2), ...kept.map(({bytes}) => bytes)]);
}
