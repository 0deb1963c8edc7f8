import fs from 'node:fs';
import type {IdentifyReply} from '../../contract';
import {emptyPictures} from '../images';
import {packagePath} from '../packageRoot';
import {UnusableModelError} from '../recogniser';
import {canHurt} from './danger';
import {eyesOn} from './Eyes';
import {examine} from './findings';
import {replyTo} from './reply';
import type {Team} from './Team';

type Check = [sample: string, holds: (reply: IdentifyReply) => boolean];

const inOrder =
  (order: string): Check[1] =>
  reply =>
    reply.isInsect && reply.order === order;
const warns: Check[1] = reply =>
  reply.isInsect && canHurt(reply.worstDangerLevel);

const CHECKS: Check[] = [
  ['ladybird', inOrder('Coleoptera')],
  ['dragonfly', inOrder('Odonata')],
  ['moth', inOrder('Lepidoptera')],
  ['hornet', warns],
  ['bee', warns],
  ['flower', reply => !reply.isInsect],
];

/** None of them can hurt or mimics a stinger. A model that warns of everything must fail too. */
const HARMLESS = [
  'ladybird',
  'dragonfly',
  'moth',
  'butterfly',
  'bush-cricket',
  'mantis',
];
const MOST_FALSE_ALARMS = 1;
/** These photos are easy, so real doubt about them means alarms on ordinary ones. */
const LEAST_TRUST = 0.9;

const alarmed: Check[1] = reply =>
  warns(reply) ||
  (reply.isInsect && (reply.cannotHurtChance ?? 0) < LEAST_TRUST);

const FLOOR_MARGIN = 0.002;

function sampleFile(name: string): string {
  return packagePath('samples', `${name}.jpg`);
}

export const CHECK_PHOTOS = CHECKS.map(([sample]) => sampleFile(sample));

/** Just above how close pictures with no animal come to any insect's name. */
export async function similarityFloor({
  scout,
  judge,
  scouting,
}: Omit<Team, 'floor'>): Promise<number> {
  const empty = [
    ...(await emptyPictures()),
    fs.readFileSync(sampleFile('room')),
  ];
  const closest = empty.map(async photo => {
    const eyes = await eyesOn(photo, scout.recogniser);
    const {similarities} = await eyes.look(scout.recogniser, eyes.frame);
    const looks = {scout: scout.evidence.seen(similarities)};
    return judge.doubt(looks, scouting.weights).bestSimilarity;
  });
  return Math.max(...(await Promise.all(closest))) + FLOOR_MARGIN;
}

export async function selfCheck(team: Team): Promise<void> {
  const {model} = (team.namer ?? team.scout).store;
  const fail = (fault: string): never => {
    throw new UnusableModelError(
      model,
      `${model.title} failed its self-check: ${fault}.`,
    );
  };
  const replies: Record<string, IdentifyReply> = {};
  for (const sample of new Set([
    ...CHECKS.map(([name]) => name),
    ...HARMLESS,
  ])) {
    const photo = fs.readFileSync(sampleFile(sample));
    const findings = await examine(
      await eyesOn(photo, team.scout.recogniser),
      team,
    );
    replies[sample] = replyTo(findings, team.naming, 'en');
  }

  for (const [sample, holds] of CHECKS) {
    const reply = replies[sample];
    if (!holds(reply)) {
      fail(
        `it took the ${sample} for ${reply.isInsect ? reply.scientificName : 'no insect'}`,
      );
    }
  }
  const alarms = HARMLESS.filter(sample => alarmed(replies[sample]));
  if (alarms.length > MOST_FALSE_ALARMS) {
    fail(`it warned of, or doubted, harmless insects (${alarms.join(', ')})`);
  }
}
