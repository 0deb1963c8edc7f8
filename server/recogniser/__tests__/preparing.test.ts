import {createHash} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net, {type AddressInfo} from 'node:net';
import path from 'node:path';
import {
  type Description,
  type Model,
  ModelStore,
  NO_PROGRESS,
  Recogniser,
  UnusableModelError,
} from '..';
import {squarePixels} from '../../images';
import {sample, sampleFile} from '../../images/testing/photos';
import {Safetensors} from '../graph/Safetensors';
import type {ByteRange} from '../Model';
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
const newStore = (of: Model = model) =>
  new ModelStore({
    model: of,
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

  test('goes through the proxy that the environment names', async () => {
    const tunnels: (string | undefined)[] = [];
    const proxy = http.createServer().on('connect', ({url}, client) => {
      tunnels.push(url);
      const target = net.connect(Number(new URL(hub.url).port), '127.0.0.1');
      client.write('HTTP/1.1 200 OK\r\n\r\n');
      client
        .on('error', () => {})
        .pipe(target.on('error', () => {}))
        .pipe(client);
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    const address = `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`;
    const env = jest.replaceProperty(process, 'env', {HTTP_PROXY: address});
    try {
      expect((await download()).equals(TINY_WEIGHTS)).toBe(true);
      expect(tunnels).toEqual([new URL(hub.url).host]);
    } finally {
      env.restore();
      proxy.close();
    }
  });

  test.each([
    [[]],
    [['cut', 'cut']],
    [['ignore-range', 'ignore-range']],
  ] as const)(
    'one tower is fetched alone, and read like the whole file: %j',
    async faults => {
      const headerEnd = 8 + TINY_WEIGHTS.readUInt32LE();
      const header = JSON.parse(TINY_WEIGHTS.toString('utf8', 8, headerEnd));
      const ranges: ByteRange[] = [
        [0, headerEnd],
        [
          headerEnd + header['visual.proj'].data_offsets[0],
          TINY_WEIGHTS.length,
        ],
      ];
      const bytes = Buffer.concat(
        ranges.map(range => TINY_WEIGHTS.subarray(...range)),
      );
      const image = {
        name: 'image',
        excerpt: {of: model.weights.name, ranges},
        expected: {
          bytes: bytes.length,
          sha256: createHash('sha256').update(bytes).digest('hex'),
        },
      };
      hub.faults = [...faults];
      const store = newStore({
        ...model,
        towerWeights: {image, text: model.weights},
      });
      const [part, whole] = [
        await store.weightsOf('image'),
        {path: path.join(FIXTURE, model.weights.name)},
      ].map(file => new Safetensors(file).tensor('visual.proj'));
      expect(part).toEqual(whole);
      expect(fs.readdirSync(folder())).toEqual(['image']);
      expect(bytes.length).toBeLessThan(TINY_WEIGHTS.length);
    },
  );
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
      const pixels = await squarePixels(sample('ladybird'), model.image.input);
      return [...(await recogniser.compare(pixels)).similarities];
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

  const zeroed = (bytes: Buffer) =>
    bytes.fill(0, Math.floor(bytes.length / 4), Math.floor(bytes.length / 2));
  const cutShort = (bytes: Buffer) =>
    bytes.subarray(0, Math.floor(bytes.length / 2));

  test.each([zeroed, cutShort])(
    'repairs every prepared file that is %p',
    async damage => {
      const right = await compare();
      const prepared = newStore().preparedPath();
      const files = fs
        .readdirSync(prepared, {recursive: true, encoding: 'utf8'})
        .map(name => path.join(prepared, name))
        .filter(file => fs.statSync(file).isFile());
      expect(files).toHaveLength(4);
      for (const file of files) {
        fs.writeFileSync(file, damage(fs.readFileSync(file)));
        expect(await compare()).toEqual(right);
      }
    },
  );

  test('stops with the cause when the damage cannot be repaired', async () => {
    await compare();
    for (const file of [
      weightsFile(),
      newStore().preparedPath('image-int8.onnx.weights'),
    ]) {
      fs.truncateSync(file, 100);
    }
    await expect(compare()).rejects.toThrow('is not the published file');
  });
});
