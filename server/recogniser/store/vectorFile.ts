import {hash} from 'node:crypto';
import fs from 'node:fs/promises';
import {promisify} from 'node:util';
import zlib from 'node:zlib';
import writeFileAtomic from 'write-file-atomic';

/** Wordings of one thing. Its vector is the direction of their mean. */
export type Description = readonly string[];

/** A 32-bit scale, then a signed byte for each dimension. */
export type PackedVector = Buffer;
export const SCALE_BYTES = 4;

/** By the key of their description. */
export type Vectors = Map<string, PackedVector>;

const MAGIC = 'VEC1';
const KEY_BYTES = 8;

export function keyOf(description: Description): string {
  return hash('sha1', description.join('\n')).slice(0, KEY_BYTES * 2);
}

export function packMean(vectors: Float32Array[]): PackedVector {
  const sum = vectors[0].map((_, at) =>
    vectors.reduce((total, vector) => total + vector[at], 0),
  );
  const length = Math.hypot(...sum);
  const mean = sum.map(value => value / length);
  const scale = Math.max(...mean.map(Math.abs)) / 127;
  const packed = Buffer.alloc(SCALE_BYTES + mean.length);
  packed.writeFloatLE(scale);
  packed.set(
    Int8Array.from(mean, value => Math.round(value / scale)),
    SCALE_BYTES,
  );
  return packed;
}

export async function writeVectors(
  file: string,
  vectors: Vectors,
): Promise<void> {
  const records = [...vectors].flatMap(([key, packed]) => [
    Buffer.from(key, 'hex'),
    packed,
  ]);
  const bytes = Buffer.concat([Buffer.from(MAGIC), ...records]);
  await writeFileAtomic(
    file,
    zlib.gzipSync(bytes, {strategy: zlib.constants.Z_HUFFMAN_ONLY}),
  );
}

export async function readVectors(
  file: string,
  vectorLength: number,
): Promise<Vectors> {
  const bytes = await promisify(zlib.gunzip)(await fs.readFile(file), {
    chunkSize: 2 ** 22,
  });
  if (bytes.toString('latin1', 0, MAGIC.length) !== MAGIC) {
    throw new Error(`${file} is not a vector file of this version`);
  }
  const vectors: Vectors = new Map();
  const recordBytes = KEY_BYTES + SCALE_BYTES + vectorLength;
  for (let at = MAGIC.length; at < bytes.length; at += recordBytes) {
    vectors.set(
      bytes.toString('hex', at, at + KEY_BYTES),
      bytes.subarray(at + KEY_BYTES, at + recordBytes),
    );
  }
  return vectors;
}
