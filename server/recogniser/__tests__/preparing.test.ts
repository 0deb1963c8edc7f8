import fs from 'node:fs';
import path from 'node:path';
import {
  type Description,
  ModelStore,
  NO_PROGRESS,
  Recogniser,
  UnusableModelError,
} from '..';
import {sample, sampleFile} from '../../images/testing/photos';
import {cosine} from '../prepareImageTower';
import {hubPerTest} from '../testing/mockHub';
import expected from '../testing/openClip/expected.json';
import {
  FIXTURE,
  folderPerTest,
  TINY_MODEL as model,
  TINY_WEIGHTS,
} from '../testing/tinyModel';

const folder = folderPerTest();
const hub = hubPerTest();
const newStore = () =>
  new ModelStore({
    model,
    folder: folder(),
    hub: hub.url,
    progress: NO_PROGRESS,
  });
const weightsFile = () => path.join(folder(), model.weights.name);
const download = async () =>
  fs.readFileSync(await newStore().published(model.weights));

describe('downloading', () => {
  test('resumes where a connection broke', async () => {
    hub.faults = ['cut', 503];
    expect((await download()).equals(TINY_WEIGHTS)).toBe(true);
    expect(hub.requests.map(({range}) => range)).toEqual([
      undefined,
      'bytes=1000-',
      'bytes=1000-',
    ]);
  });

  test.each([
    ['a part', 5000, []],
    ['a part that the hub will not resume', 5000, ['ignore-range' as const]],
    ['the whole file, unchecked', TINY_WEIGHTS.length, []],
  ])('finishes when a killed start left %s', async (_, length, faults) => {
    fs.writeFileSync(`${weightsFile()}.part`, TINY_WEIGHTS.subarray(0, length));
    hub.faults = faults;
    expect((await download()).equals(TINY_WEIGHTS)).toBe(true);
  });

  test('keeps nothing of a file with the wrong hash', async () => {
    hub.faults = ['corrupt'];
    await expect(download()).rejects.toThrow('arrived damaged');
    expect(fs.readdirSync(folder())).toEqual([]);
  });

  test('names a wrong file that was put there by hand, and leaves it', async () => {
    fs.writeFileSync(weightsFile(), 'something else');
    await expect(download()).rejects.toThrow('is not the published file');
    expect(fs.existsSync(weightsFile())).toBe(true);
  });

  test('does not ask again after a refusal', async () => {
    hub.faults = [403];
    await expect(download()).rejects.toThrow(UnusableModelError);
    expect(hub.requests).toHaveLength(1);
  });
});

describe('preparing', () => {
  const open = () =>
    Recogniser.open({store: newStore(), checkPhotos: [sampleFile('ladybird')]});

  async function compare(
    descriptions: Description[] = [['a bee'], ['a wasp', 'a hornet']],
  ) {
    const recogniser = await open();
    try {
      await recogniser.describe(descriptions);
      return [...(await recogniser.compare(sample('ladybird')))];
    } finally {
      await recogniser.close();
    }
  }

  test('two starts at once download once, and a third needs no files of the publisher', async () => {
    const [first, second] = await Promise.all([compare(), compare()]);
    fs.rmSync(weightsFile());
    expect(second).toEqual(first);
    expect(await compare()).toEqual(first);
    expect(hub.requests.map(({file}) => file)).toEqual([
      model.weights.name,
      model.tokenizer.name,
    ]);
  });

  test('files put there by hand need no hub, and only new names are encoded', async () => {
    fs.cpSync(FIXTURE, folder(), {recursive: true});
    const [bee] = await compare();
    const names = newStore().preparedPath('names');
    await compare([['a bee']]);
    expect(fs.readdirSync(names)).toHaveLength(1);
    expect((await compare([['a moth'], ['a bee']]))[1]).toBeCloseTo(bee, 5);
    expect(fs.readdirSync(names)).toHaveLength(2);
    expect(hub.requests).toEqual([]);
  });

  test('the fingerprint follows the descriptions', async () => {
    const prints = [];
    for (const name of ['a bee', 'a bee', 'a wasp']) {
      const recogniser = await open();
      prints.push(await recogniser.describe([['a moth'], [name]]));
      await recogniser.close();
    }
    expect(prints.map(print => print === prints[0])).toEqual([
      true,
      true,
      false,
    ]);
  });

  test('a similarity is the cosine of the photo and the description', async () => {
    const similarities = await compare([
      [expected.texts[0]],
      [expected.texts[2]],
    ]);
    const cosines = [0, 2].map(at =>
      cosine(
        Float32Array.from(expected.textVectors[at]),
        Float32Array.from(expected.photoVector),
      ),
    );
    expect(similarities).toEqual(
      cosines.map(value => expect.closeTo(value, 1)),
    );
  });

  test('trusts neither the graph nor the lock of a killed start', async () => {
    const lock = path.join(folder(), 'lock');
    fs.mkdirSync(lock);
    fs.utimesSync(lock, 0, 0);
    fs.mkdirSync(newStore().preparedPath());
    fs.writeFileSync(
      newStore().preparedPath('image-int8.onnx'),
      'half a graph',
    );
    expect((await compare()).map(Number.isFinite)).toEqual([true, true]);
  });

  test('finishes a long list in the background', async () => {
    const recogniser = await open();
    await recogniser.describe(
      Array.from({length: 1100}, (_, at) => [`moth ${at}`]),
      2,
    );
    const early = await recogniser.compare(sample('moth'));
    await recogniser.complete;
    const late = await recogniser.compare(sample('moth'));
    await recogniser.close();
    expect([early[0], early[1099]]).toEqual([late[0], NaN]);
    expect(late.every(Number.isFinite)).toBe(true);
  });
});
