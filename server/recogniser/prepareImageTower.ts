import fs from 'node:fs';
import {squarePixels} from '../images';
import {UnusableModelError} from './errors';
import type {Precision} from './models/Model';
import type {ModelStore} from './store/ModelStore';
import {Worker} from './Worker';

const LEAST_AGREEMENT = 0.95;

export function cosine(a: Float32Array, b: Float32Array): number {
  return a.reduce((sum, value, at) => sum + value * b[at], 0);
}

async function build(
  store: ModelStore,
  precision: Precision,
  graphFile: string,
  checkPhotos: string[],
): Promise<void> {
  const {model, progress} = store;
  const weightsFile = await store.published(model.weights);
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
        weightsFile,
        tower: 'image',
        precision: as,
        graphFile: file,
      });
      return worker.run('embedPhotos', file, photos);
    });

  const scratch = store.preparedPath('scratch');
  fs.mkdirSync(scratch, {recursive: true});
  const exact = await embed('fp32', `${scratch}/reference.onnx`);
  fs.rmSync(scratch, {recursive: true});
  const vectors = await embed(precision, graphFile);
  const agreement = Math.min(
    ...vectors.map((vector, at) => cosine(vector, exact[at])),
  );
  if (!(agreement >= LEAST_AGREEMENT)) {
    throw new UnusableModelError(
      `${model.title} failed its self-check: its ${precision} vectors agree ` +
        `with full precision only to ${agreement.toFixed(3)}.`,
    );
  }
  store.remember(`image-${precision}`, {agreement});
}

/** Returns the graph's file, which is trusted only once its check is on record. */
export async function prepareImageTower(
  store: ModelStore,
  precision: Precision,
  checkPhotos: string[],
): Promise<string> {
  const graphFile = store.preparedPath(`image-${precision}.onnx`);
  const isReady = (): boolean => !!store.recall(`image-${precision}`);
  if (!isReady()) {
    await store.exclusively(async () => {
      if (!isReady()) {
        await build(store, precision, graphFile, checkPhotos);
      }
    });
  }
  return graphFile;
}
