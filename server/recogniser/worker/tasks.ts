import {comparisonGraph} from '../graph/comparison';
import {writeTower} from '../graph/writeTower';
import type {Model} from '../Model';
import {SCALE_BYTES} from '../store/vectorFile';
import {openGraph, type Run} from './session';
import {openTextEncoder, type TextEncoder, type TextFiles} from './textEncoder';

export interface Likeness {
  /** A cosine for each description. */
  similarities: Float32Array;
  /** For each patch, row by row, the cosines with those meant for patches. */
  patches: Float32Array[];
}

type Compare = (vectors: Float32Array) => Promise<Float32Array[]>;

// What this process has open. Each task opens what it lacks.
const imageTowers = new Map<string, Promise<Run>>();
let textEncoder: Promise<TextEncoder> | undefined;
let described:
  {vectorLength: number; withAll: Compare; withFirst?: Compare} | undefined;

export function imageTower(graphFile: string): Promise<Run> {
  const tower = imageTowers.get(graphFile) ?? openGraph(graphFile);
  imageTowers.set(graphFile, tower);
  return tower;
}

function rowsOf(values: Float32Array, count: number): Float32Array[] {
  const length = values.length / count;
  return Array.from({length: count}, (_, row) =>
    values.slice(row * length, (row + 1) * length),
  );
}

/** For each photo its own vector, followed by those of any patches. */
async function embed(
  graphFile: string,
  photos: Uint8Array[],
): Promise<Float32Array[]> {
  const side = Math.sqrt(photos[0].length / 3);
  const run = await imageTower(graphFile);
  const dims = [photos.length, side, side, 3];
  return rowsOf(await run(Buffer.concat(photos), dims), photos.length);
}

async function comparer(packed: Uint8Array, length: number): Promise<Compare> {
  const run = await openGraph(comparisonGraph(packed, length));
  return async vectors => {
    const count = vectors.length / length;
    return rowsOf(await run(vectors, [count, length]), count);
  };
}

export const TASKS = {
  writeTower,

  async embedTexts(
    model: Model,
    files: TextFiles,
    texts: string[],
  ): Promise<Float32Array[]> {
    const {encode} = await (textEncoder ??= openTextEncoder(model, files));
    return encode(texts);
  },

  async embedPhotos(
    graphFile: string,
    photos: Uint8Array[],
    vectorLength: number,
  ): Promise<Float32Array[]> {
    const rows = await embed(graphFile, photos);
    return rows.map(vectors => vectors.slice(0, vectorLength));
  },

  async setDescriptions(
    packed: Uint8Array,
    vectorLength: number,
    forPatches: number,
  ): Promise<void> {
    const first = packed.subarray(0, forPatches * (SCALE_BYTES + vectorLength));
    described = {
      vectorLength,
      withAll: await comparer(packed, vectorLength),
      withFirst: forPatches ? await comparer(first, vectorLength) : undefined,
    };
  },

  async comparePhotos(
    graphFile: string,
    photos: Uint8Array[],
  ): Promise<Likeness[]> {
    if (!described) {
      throw new Error('No descriptions have been set');
    }
    const {vectorLength, withAll, withFirst} = described;
    const likenesses: Likeness[] = [];
    for (const vectors of await embed(graphFile, photos)) {
      const [similarities] = await withAll(vectors.slice(0, vectorLength));
      const patches = (await withFirst?.(vectors.slice(vectorLength))) ?? [];
      likenesses.push({similarities, patches});
    }
    return likenesses;
  },
};
