import fs from 'node:fs';
import {crc32} from 'node:zlib';
import {squarePixels} from '../images';
import {UnusableModelError} from './errors';
import {sidecarOf} from './graph/writeTower';
import type {Precision} from './Model';
import type {ModelStore} from './store/ModelStore';
import {Worker} from './Worker';

const LEAST_AGREEMENT = 0.95;

export function cosine(a: Float32Array, b: Float32Array): number {
  return a.reduce((sum, value, at) => sum + value * b[at], 0);
}

/** Quick enough for every start. It guards against accidents, not forgery. */
function checksumOf(graphFile: string): number {
  const chunk = Buffer.alloc(2 ** 20);
  let sum = 0;
  for (const file of [graphFile, sidecarOf(graphFile)].filter(fs.existsSync)) {
    const descriptor = fs.openSync(file, 'r');
    for (let length; (length = fs.readSync(descriptor, chunk)) > 0;) {
      sum = crc32(chunk.subarray(0, length), sum);
    }
    fs.closeSync(descriptor);
  }
  return sum;
}

async function build(
  store: ModelStore,
  precision: Precision,
  graphFile: string,
  checkPhotos: string[],
): Promise<void> {
  const {model, progress} = store;
  const weights = await store.weightsOf('image');
  progress.note(`Preparing ${model.title}…`);
  const photos = await Promise.all(
    checkPhotos.map(file =>
      squarePixels(fs.readFileSync(file), model.image.input),
    ),
  );
  const embed = (as: Precision, file: string): Promise<Float32Array[]> =>
    Worker.during(async worker => {
      await worker.run('writeTower', {
        model,
        weights,
        tower: 'image',
        precision: as,
        graphFile: file,
      });
      return worker.run('embedPhotos', file, photos, model.vectorLength);
    });

  const exact = await store.withScratchFile(file => embed('fp32', file));
  const vectors = await embed(precision, graphFile);
  const agreement = Math.min(
    ...vectors.map((vector, at) => cosine(vector, exact[at])),
  );
  if (!(agreement >= LEAST_AGREEMENT)) {
    throw new UnusableModelError(
      model,
      `${model.title} failed its self-check: its ${precision} vectors agree ` +
        `with full precision only to ${agreement.toFixed(3)}.`,
    );
  }
}

/** Returns the graph's file, which is trusted only while it is as it was checked. */
export async function prepareImageTower(
  store: ModelStore,
  precision: Precision,
  checkPhotos: string[],
): Promise<string> {
  const name = `image-${precision}`;
  const graphFile = store.preparedPath(`${name}.onnx`);
  const isIntact = (): boolean => store.recall(name) === checksumOf(graphFile);
  if (!isIntact()) {
    await store.exclusively(async () => {
      if (isIntact()) {
        return;
      }
      if (store.recall(name) !== undefined) {
        store.progress.note(`${graphFile} is damaged, and will be repaired.`);
      }
      await build(store, precision, graphFile, checkPhotos);
      store.remember(name, checksumOf(graphFile));
    });
  }
  return graphFile;
}
