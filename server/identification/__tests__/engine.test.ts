import fs from 'node:fs';
import path from 'node:path';
import {loadCatalogue} from '../../catalogue';
import {NO_PROGRESS} from '../../recogniser';
import {hubPerTest} from '../../recogniser/testing/mockHub';
import {
  FIXTURE,
  folderPerTest,
  TINY_ENTRY,
} from '../../recogniser/testing/tinyModel';
import {waitFor} from '../../testing/waitFor';
import {loadCalibration} from '../calibration';
import {type Engine, openEngine} from '../engine';
import type {ModelEntry} from '../models';
import {SIGLIP_2, SIGLIP_2_LARGE} from '../models/siglip2';
import {storeOf} from '../openTeam';
import {selfCheck} from '../selfCheck';
import {readModelSettings} from '../settings';

const FIRST_START_MS = 600_000;
const REFUSED = 'The hub refused BioCLIP 2 (HTTP 403).';
// Some tests start the real scout four times.
jest.setTimeout(180_000);

const catalogue = loadCatalogue();
const few = {...catalogue, species: catalogue.species.slice(0, 300)};
const folder = folderPerTest();
const hub = hubPerTest();
let notes: string[];
let real: Engine;

const options = () => ({
  modelDir: folder(),
  hub: hub.url,
  catalogue: few,
  progress: {...NO_PROGRESS, note: (note: string) => notes.push(note)},
});

/** The tiny random model plays the default namer, and the real scout its stand-in. */
async function start(model?: ModelEntry, whileOpen?: () => Promise<unknown>) {
  const cast = {scout: SIGLIP_2, namer: TINY_ENTRY, standIn: SIGLIP_2};
  const {status, close} = await openEngine({...options(), model}, cast);
  await whileOpen?.();
  await close();
  return [status.model, status.standInReason];
}

beforeAll(async () => {
  const settings = readModelSettings({...process.env, MODEL: SIGLIP_2.id});
  real = await openEngine({...settings, catalogue, progress: NO_PROGRESS});
}, FIRST_START_MS);
afterAll(() => real.close());

beforeEach(() => {
  notes = [];
  const {store} = real.team.scout;
  const prepared = storeOf(SIGLIP_2, options()).preparedPath();
  fs.mkdirSync(path.dirname(prepared));
  fs.symlinkSync(store.preparedPath(), prepared);
});

test('a refused default gives way, and later starts ask again without waiting', async () => {
  hub.faults = [403, 'stall'];
  expect(await start()).toEqual(['SigLIP 2', REFUSED]);
  const asked = () => waitFor('a second request', () => hub.requests[1]);
  expect(await start(undefined, asked)).toEqual(['SigLIP 2', REFUSED]);
  expect(notes).toContainEqual(expect.stringContaining('Asking the hub again'));
});

test('once the hub says yes, the next start fetches the default', async () => {
  hub.faults = [403];
  await start();
  await start(undefined, () =>
    waitFor('a yes', () => notes.find(note => note.includes('now offers'))),
  );
  hub.faults = ['corrupt'];
  expect(await start()).toEqual([
    'SigLIP 2',
    expect.stringContaining('arrived damaged'),
  ]);
  // Its random weights run beside the scout, and are found out.
  expect(await start()).toEqual([
    'SigLIP 2',
    expect.stringContaining('BioCLIP 2 failed its self-check'),
  ]);
});

test('a broken download is no reason to switch', async () => {
  hub.faults = ['corrupt'];
  await expect(start()).rejects.toThrow('arrived damaged');
});

test('a model that was asked for by name never gives way', async () => {
  hub.faults = [403];
  await expect(start(TINY_ENTRY)).rejects.toThrow(
    /refused BioCLIP 2.*Set MODEL/,
  );
});

describe('the folder of an earlier release', () => {
  const offline = () => (hub.url = 'http://127.0.0.1:1');
  function markAsRun({id}: ModelEntry) {
    const prepared = path.join(folder(), id, 'prepared-1');
    fs.mkdirSync(prepared, {recursive: true});
    fs.writeFileSync(
      path.join(prepared, 'image-int8.json'),
      '{"agreement":0.99}',
    );
  }

  test('starts with no network, on the scout alone', async () => {
    markAsRun(SIGLIP_2);
    offline();
    expect(await start()).toEqual([
      'SigLIP 2',
      expect.stringContaining('SigLIP 2 works alone'),
    ]);
  });

  test('with only BioCLIP 2 in it, runs that alone as far as the self-check', async () => {
    fs.rmSync(path.join(folder(), SIGLIP_2.id), {recursive: true});
    markAsRun(TINY_ENTRY);
    fs.cpSync(FIXTURE, path.join(folder(), TINY_ENTRY.id), {recursive: true});
    offline();
    await expect(start()).rejects.toThrow('BioCLIP 2 failed its self-check');
    expect(notes).toContainEqual(
      expect.stringContaining('BioCLIP 2 works alone'),
    );
  });

  test('has its calibration set aside, with a message', () => {
    const store = storeOf(SIGLIP_2, options());
    fs.writeFileSync(
      path.join(store.folder, 'calibration.json'),
      '{"version":1,"weights":{"name":144}}',
    );
    expect(loadCalibration(store, 'scout')).toEqual(real.team.scouting);
    expect(notes).toEqual([
      expect.stringContaining('is from an older version'),
    ]);
  });
});

test('a model that cries wolf fails the self-check', async () => {
  const {naming} = real.team;
  const scout = Object.fromEntries(
    Object.entries(naming.weights.scout ?? {}).map(([feature, weight]) => [
      feature,
      weight * 0.36,
    ]),
  );
  const blurred = {...naming, weights: {...naming.weights, scout}};
  await expect(
    selfCheck({
      ...real.team,
      naming: blurred,
      scouting: {...real.team.scouting, naming: blurred},
    }),
  ).rejects.toThrow('it warned of, or doubted, harmless insects');
});

test('MODEL takes an id or a repository, and a wrong setting is named', () => {
  expect(
    readModelSettings({MODEL: 'google/siglip2-large-patch16-256'}).model,
  ).toBe(SIGLIP_2_LARGE);
  expect(() => readModelSettings({MODEL: 'gpt'})).toThrow(
    'bioclip-2, siglip-2-large, siglip-2',
  );
  expect(() => readModelSettings({HF_ENDPOINT: 'hub'})).toThrow('HF_ENDPOINT');
});
