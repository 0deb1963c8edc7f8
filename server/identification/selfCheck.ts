import fs from 'node:fs';
import {type IdentifyReply, isWorse} from '../../contract';
import {emptyPictures} from '../images';
import {packagePath} from '../packageRoot';
import {UnusableModelError} from '../recogniser';
import type {Calibration} from './calibration';
import type {Assessment} from './Judge';
import {replyTo} from './reply';

type Check = [sample: string, holds: (reply: IdentifyReply) => boolean];

const inOrder =
  (order: string): Check[1] =>
  reply =>
    reply.isInsect && reply.order === order;
const warns: Check[1] = reply =>
  reply.isInsect && isWorse(reply.worstDangerLevel, 'mild');

const CHECKS: Check[] = [
  ['ladybird', inOrder('Coleoptera')],
  ['dragonfly', inOrder('Odonata')],
  ['moth', inOrder('Lepidoptera')],
  ['hornet', warns],
  ['bee', warns],
  ['flower', reply => !reply.isInsect],
];

const FLOOR_MARGIN = 0.002;

function sampleFile(name: string): string {
  return packagePath('samples', `${name}.jpg`);
}

export const CHECK_PHOTOS = CHECKS.map(([sample]) => sampleFile(sample));

/** Returns the similarity floor, just above pictures that show no animal. */
export async function selfCheck(
  title: string,
  assess: (photo: Buffer) => Promise<Assessment>,
  calibration: Calibration,
): Promise<number> {
  const assessSample = (name: string): Promise<Assessment> =>
    assess(fs.readFileSync(sampleFile(name)));
  const empty = await Promise.all([
    ...(await emptyPictures()).map(assess),
    assessSample('room'),
  ]);
  const floor =
    Math.max(...empty.map(({bestSimilarity}) => bestSimilarity)) + FLOOR_MARGIN;

  for (const [sample, holds] of CHECKS) {
    const reply = replyTo(
      await assessSample(sample),
      {calibration, floor},
      'en',
    );
    if (!holds(reply)) {
      const answer = reply.isInsect ? reply.scientificName : 'no insect';
      throw new UnusableModelError(
        `${title} failed its self-check: it took the ${sample} for ${answer}.`,
      );
    }
  }
  return floor;
}
