import fs from 'node:fs';
import path from 'node:path';
import {
  BusyError,
  type Identifier,
  MAX_WAITING_PHOTOS,
  startIdentifier,
} from '..';
import {identifyReplySchema} from '../../../contract';
import {loadCatalogue} from '../../catalogue';
import {cleanJpeg, emptyPictures} from '../../images';
import {sample, VARIANTS} from '../../images/testing/photos';
import {NO_PROGRESS, SIGLIP_2} from '../../recogniser';
import {hubPerTest} from '../../recogniser/testing/mockHub';
import {folderPerTest, TINY_MODEL} from '../../recogniser/testing/tinyModel';
import {openEngine} from '../engine';
import {readModelSettings} from '../settings';

const FIRST_START_MS = 600_000;
const catalogue = loadCatalogue();
let identifier: Identifier;
const identify = async (photo: Buffer) =>
  identifyReplySchema.parse(await identifier.identify(photo, {language: 'en'}));

beforeAll(async () => {
  identifier = await startIdentifier({
    catalogue,
    env: {...process.env, MODEL: SIGLIP_2.id},
  });
}, FIRST_START_MS);
afterAll(() => identifier.close());

describe('SigLIP 2', () => {
  test.each(VARIANTS)('knows the ladybird in %s', async (_, make) => {
    expect(await identify(await make())).toMatchObject({
      scientificName: 'Coccinella septempunctata',
      sureGroup: {phrase: 'a ladybird'},
    });
  });

  test('answers a stored photo exactly as its original', async () => {
    const original = await VARIANTS[5][1]();
    expect(await identify(await cleanJpeg(original))).toEqual(
      await identify(original),
    );
  });

  test('warns of a hornet', async () => {
    expect(await identify(sample('hornet'))).toMatchObject({
      family: 'Vespidae',
      worstDangerLevel: 'dangerous',
    });
  });

  test.each([
    ['spider', 'spider-or-tick'],
    ['woodlouse', null],
    ['flower', null],
  ])('refuses the %s', async (name, lookedLike) => {
    expect(await identify(sample(name))).toMatchObject({
      isInsect: false,
      lookedLike,
    });
  });

  test('sees no insect in a blank frame', async () => {
    const replies = await Promise.all((await emptyPictures()).map(identify));
    expect(replies.filter(({isInsect}) => isInsect)).toEqual([]);
  });

  test('turns photos away past its queue, and then recovers', async () => {
    const waiting = Array.from({length: MAX_WAITING_PHOTOS}, () =>
      identify(Buffer.alloc(0)),
    );
    const tooMany = identify(sample('moth'));
    await Promise.allSettled([...waiting, tooMany]);
    await expect(tooMany).rejects.toThrow(BusyError);
    expect(await identify(sample('moth'))).toMatchObject({
      order: 'Lepidoptera',
    });
  });
});

describe('which model runs', () => {
  const folder = folderPerTest();
  const hub = hubPerTest();

  /** The tiny random model plays the default, beside the real stand-in. */
  async function start(model?: typeof TINY_MODEL) {
    const standIn = path.join(folder(), SIGLIP_2.id);
    if (!fs.existsSync(standIn)) {
      fs.symlinkSync(
        path.join(readModelSettings(process.env).modelDir, SIGLIP_2.id),
        standIn,
      );
    }
    const few = {...catalogue, species: catalogue.species.slice(0, 300)};
    const engine = await openEngine(
      {
        model,
        modelDir: folder(),
        hub: hub.url,
        catalogue: few,
        progress: NO_PROGRESS,
      },
      TINY_MODEL,
    );
    await engine.recogniser.close();
    return [engine.store.model.id, engine.standInReason];
  }

  test('a refused default gives way, and is not asked for again', async () => {
    hub.faults = [403];
    const expected = ['siglip-2', 'The hub refused BioCLIP 2 (HTTP 403).'];
    expect([await start(), await start()]).toEqual([expected, expected]);
    expect(hub.requests).toHaveLength(1);
  });

  test('a default that fails its self-check gives way', async () => {
    expect(await start()).toEqual([
      'siglip-2',
      expect.stringContaining('failed its self-check'),
    ]);
  });

  test('a broken download is no reason to switch', async () => {
    hub.faults = ['corrupt'];
    await expect(start()).rejects.toThrow('arrived damaged');
  });

  test('a model that was asked for by name never gives way', async () => {
    hub.faults = [403];
    await expect(start(TINY_MODEL)).rejects.toThrow(
      /refused BioCLIP 2.*Set MODEL/,
    );
  });

  test('a wrong setting is named', () => {
    expect(() => readModelSettings({MODEL: 'gpt'})).toThrow(
      'bioclip-2 or siglip-2',
    );
    expect(() => readModelSettings({HF_ENDPOINT: 'hub'})).toThrow(
      'HF_ENDPOINT',
    );
  });
});
