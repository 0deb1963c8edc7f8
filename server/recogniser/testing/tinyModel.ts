import {createHash} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type {Model} from '..';
import type {ModelEntry} from '../../identification/models';
import {BIOCLIP_2} from '../../identification/models/bioclip2';

export const FIXTURE = path.join(__dirname, 'openClip');
export const fixtureFile = (name: string): string => path.join(FIXTURE, name);
export const TINY_WEIGHTS = fs.readFileSync(
  fixtureFile(BIOCLIP_2.weights.name),
);

const {wordings, ...model} = BIOCLIP_2;
const {image, text, weights} = model;

/** BioCLIP 2's own row, with nothing changed but its sizes. */
export const TINY_MODEL: Model = {
  ...model,
  vectorLength: 16,
  weights: {
    name: weights.name,
    expected: {
      bytes: TINY_WEIGHTS.length,
      sha256: createHash('sha256').update(TINY_WEIGHTS).digest('hex'),
    },
  },
  image: {
    ...image,
    width: 48,
    heads: 3,
    blocks: image.blocks.slice(0, 2),
    input: {...image.input, side: 56},
  },
  text: {...text, width: 32, heads: 2, blocks: text.blocks.slice(0, 2)},
};

export const TINY_ENTRY: ModelEntry = {...TINY_MODEL, wordings};

/** A new folder for each test, removed after it. */
export function folderPerTest(): () => string {
  let folder: string;
  beforeEach(() => {
    folder = fs.mkdtempSync(path.join(os.tmpdir(), 'recogniser-'));
  });
  afterEach(() => fs.rmSync(folder, {recursive: true, force: true}));
  return () => folder;
}
