import {comparisonGraph} from '../graph/comparison';
import {writeTower} from '../graph/writeTower';
import type {Model} from '../models/Model';
import {openGraph, type Run} from './session';
import {openTextEncoder, type TextEncoder, type TextFiles} from './textEncoder';

// What this process has open. Each task opens what it lacks.
const imageTowers = new Map<string, Promise<Run>>();
let textEncoder: Promise<TextEncoder> | undefined;
let comparison: Run | undefined;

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

async function embedPhotos(
  graphFile: string,
  photos: Uint8Array[],
): Promise<Float32Array> {
  const side = Math.sqrt(photos[0].length / 3);
  const run = await imageTower(graphFile);
  return run(Buffer.concat(photos), [photos.length, side, side, 3]);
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
  ): Promise<Float32Array[]> {
    return rowsOf(await embedPhotos(graphFile, photos), photos.length);
  },

  async setDescriptions(
    packed: Uint8Array,
    vectorLength: number,
  ): Promise<void> {
    comparison = await openGraph(comparisonGraph(packed, vectorLength));
  },

  async comparePhotos(
    graphFile: string,
    photos: Uint8Array[],
  ): Promise<Float32Array[]> {
    if (!comparison) {
      throw new Error('No descriptions have been set');
    }
    const count = photos.length;
    const vectors = await embedPhotos(graphFile, photos);
    const dims = [count, vectors.length / count];
    return rowsOf(await comparison(vectors, dims), count);
  },
};
