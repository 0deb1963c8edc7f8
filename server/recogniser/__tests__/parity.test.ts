import fs from 'node:fs';
import path from 'node:path';
import {squarePixels} from '../../images';
import {sample} from '../../images/testing/photos';
import type {Precision} from '../Model';
import {cosine} from '../prepareImageTower';
import expected from '../testing/openClip/expected.json';
import {
  fixtureFile,
  folderPerTest,
  TINY_MODEL as model,
} from '../testing/tinyModel';
import {Worker} from '../Worker';
import {openTokeniser} from '../worker/tokenise';

const folder = folderPerTest();
const weights = {path: fixtureFile(model.weights.name)};
const tokenizerFile = fixtureFile(model.tokenizer.name);
const pixels = fs.readFileSync(fixtureFile('pixels.rgb'));

async function write(
  worker: Worker,
  tower: 'image' | 'text',
  precision: Precision,
) {
  const graphFile = path.join(folder(), 'tower.onnx');
  await worker.run('writeTower', {
    model,
    weights,
    tower,
    precision,
    graphFile,
  });
  return graphFile;
}

const embed = (precision: Precision, photos: Buffer[]) =>
  Worker.during(async worker =>
    worker.run(
      'embedPhotos',
      await write(worker, 'image', precision),
      photos,
      model.vectorLength,
    ),
  );
const closeTo = (vector: number[]) =>
  vector.map(value => expect.closeTo(value, 5));

describe('against open_clip', () => {
  test('the tokens are the same', () => {
    const tokenise = openTokeniser(tokenizerFile, model.text);
    expect(expected.texts.map(tokenise)).toEqual(expected.tokens);
  });

  test('the pixels differ only by resampling', async () => {
    const ours = await squarePixels(sample('ladybird'), model.image.input);
    const gap = ours.reduce(
      (sum, value, at) => sum + Math.abs(value - pixels[at]),
      0,
    );
    expect(gap / pixels.length).toBeLessThan(2);
  });

  test('the text vectors are the same', async () => {
    const vectors = await Worker.during(async worker => {
      const graphFile = await write(worker, 'text', model.text.precision);
      const files = {graphFile, weights, tokenizerFile};
      return worker.run('embedTexts', model, files, expected.texts);
    });
    expect(vectors.map(vector => [...vector])).toEqual(
      expected.textVectors.map(closeTo),
    );
  });

  test('the photo vector is the same', async () => {
    const [vector] = await embed('fp32', [pixels]);
    expect([...vector]).toEqual(closeTo(expected.photoVector));
  });

  test('the quantised vector agrees, whatever else is in its batch', async () => {
    const [alone] = await embed('int8', [pixels]);
    const [, inBatch] = await embed('int8', [
      Buffer.alloc(pixels.length),
      pixels,
    ]);
    expect(
      cosine(alone, Float32Array.from(expected.photoVector)),
    ).toBeGreaterThan(0.995);
    expect([...inBatch]).toEqual(closeTo([...alone]));
  });
});
