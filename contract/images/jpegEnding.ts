import {
  END_OF_IMAGE,
  joined,
  MARKER,
  RESTARTS,
  type Segment,
  segmentsOf,
  START_OF_SCAN,
} from './jpegSegments';

const PROGRESSIVE_FRAME = 0xc2;
const FRAMES = [0xc0, 0xc1, PROGRESSIVE_FRAME];
const COEFFICIENTS = 64;
const END = [MARKER, END_OF_IMAGE];

/** How many of a block's coefficients this scan gives their last bit. */
function finishedBy({bytes}: Segment, isProgressive: boolean): number {
  const channels = bytes[4];
  const [first, last, bits] = bytes.subarray(5 + 2 * channels);
  if (!isProgressive) {
    return channels * COEFFICIENTS;
  }
  return bits % 16 === 0 ? channels * (last - first + 1) : 0;
}

function hasEveryScan(segments: Segment[]): boolean {
  const frame = segments.find(({marker}) => FRAMES.includes(marker));
  const finished = segments
    .filter(({marker}) => marker === START_OF_SCAN)
    .map(scan => finishedBy(scan, frame?.marker === PROGRESSIVE_FRAME))
    .reduce((sum, count) => sum + count, 0);
  return frame !== undefined && finished >= frame.bytes[9] * COEFFICIENTS;
}

/** Decodes to speckles, whichever restart marker a decoder is waiting for. */
function noise(): Uint8Array {
  const run = Array.from({length: 512}, (_, at) => (at * at * 31 + at) % 251);
  return joined(run, ...RESTARTS.map(restart => [MARKER, restart, ...run]));
}

/**
 * The JPEG with its end marker, which some phones leave out. Rejects one that
 * is cut off, which decoders would fill up with grey and not complain of.
 *
 * A decoder stops reading at the last pixel. So a picture is whole if noise
 * after its last byte makes no difference to what `draw` makes of it.
 */
export async function withEndMarker(
  jpeg: Uint8Array,
  draw: (jpeg: Uint8Array<ArrayBuffer>) => Promise<Uint8Array>,
): Promise<Uint8Array> {
  const segments = segmentsOf(jpeg);
  if (segments[segments.length - 1]?.marker === END_OF_IMAGE) {
    return jpeg;
  }
  if (hasEveryScan(segments)) {
    const body = jpeg[jpeg.length - 1] === MARKER ? jpeg.subarray(0, -1) : jpeg;
    const mended = joined(body, END);
    const plain = await draw(mended);
    const noisy = await draw(joined(body, noise(), END));
    if (
      plain.length === noisy.length &&
      plain.every((byte, at) => byte === noisy[at])
    ) {
      return mended;
    }
  }
  throw new Error('The file ends before the picture does.');
}
