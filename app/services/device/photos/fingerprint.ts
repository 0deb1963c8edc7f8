import murmurhash from 'murmurhash';

// Hashing all of a large file would hold a phone's screen still for a second.
const SAMPLES = 100_000;

export function fingerprintOf(bytes: Uint8Array): string {
  const step = Math.ceil(bytes.length / SAMPLES) || 1;
  const sample = Uint8Array.from(
    {length: Math.floor(bytes.length / step)},
    (_, at) => bytes[at * step],
  );
  return `${bytes.length.toString(36)}-${murmurhash.v3(sample).toString(36)}`;
}
