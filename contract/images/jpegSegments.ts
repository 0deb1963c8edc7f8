export const MARKER = 0xff;
export const START_OF_SCAN = 0xda;
export const END_OF_IMAGE = 0xd9;
export const RESTARTS = [0xd0, 0xd1, 0xd2, 0xd3, 0xd4, 0xd5, 0xd6, 0xd7];

const COLOUR_PROFILE = 0xe2;
const MAX_SEGMENT_LENGTH = 0xffff;

export interface Segment {
  marker: number;
  /** From the marker on. A scan includes its compressed pixels. */
  bytes: Uint8Array;
}

/** Passes over stuffed zeros, padding and restarts, as decoders do. */
function nextMarker(jpeg: Uint8Array, from: number): number {
  let at = jpeg.indexOf(MARKER, from);
  while (at >= 0 && at + 1 < jpeg.length) {
    const next = jpeg[at + 1];
    if (next !== 0 && next !== MARKER && !RESTARTS.includes(next)) {
      return at;
    }
    at = jpeg.indexOf(MARKER, at + 1);
  }
  return jpeg.length;
}

/** Those after the start marker, up to the end marker if there is one. */
export function segmentsOf(jpeg: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let at = nextMarker(jpeg, 2);
  while (at < jpeg.length) {
    const marker = jpeg[at + 1];
    if (marker === END_OF_IMAGE) {
      return [...segments, {marker, bytes: jpeg.subarray(at, at + 2)}];
    }
    const endOfHeader = at + 2 + (jpeg[at + 2] * 256 + jpeg[at + 3] || 2);
    const next = nextMarker(jpeg, endOfHeader);
    const end = marker === START_OF_SCAN ? next : endOfHeader;
    segments.push({marker, bytes: jpeg.subarray(at, end)});
    at = next;
  }
  return segments;
}

export function joined(...parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(parts.reduce((sum, p) => sum + p.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** Says which colours the JPEG's numbers stand for, and changes none of them. */
export function withColourProfile(
  jpeg: Uint8Array,
  profile: Uint8Array,
): Uint8Array<ArrayBuffer> {
  const label = [...'ICC_PROFILE\0\x01\x01'].map(one => one.charCodeAt(0));
  const length = 2 + label.length + profile.length;
  // Only a printer's profile is too long, and a photo's pixels are not inks.
  if (profile.length === 0 || length > MAX_SEGMENT_LENGTH) {
    return joined(jpeg);
  }
  const rest = segmentsOf(jpeg).filter(({marker}) => marker !== COLOUR_PROFILE);
  return joined(
    jpeg.subarray(0, 2),
    [MARKER, COLOUR_PROFILE, Math.floor(length / 256), length % 256, ...label],
    profile,
    ...rest.map(({bytes}) => bytes),
  );
}
