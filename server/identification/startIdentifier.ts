import PQueue from 'p-queue';
import type {IdentifyReply} from '../../contract';
import {type Progress, TERMINAL_PROGRESS} from '../recogniser';
import {openEngine} from './engine';
import {eyesOn} from './Eyes';
import {examine} from './findings';
import {BusyError, type Identifier, type IdentifyOptions} from './Identifier';
import type {TeamOptions} from './openTeam';
import {regionOf} from './regions';
import {replyTo} from './reply';
import {readModelSettings} from './settings';
import type {Team} from './Team';

export const MAX_WAITING_PHOTOS = 64;
const RETRY_AFTER_SECONDS = 5;
/** Enough to keep the models busy. Each holds its decoded pixels meanwhile. */
export const PHOTOS_AT_ONCE = 3;

export interface StartOptions extends Pick<TeamOptions, 'catalogue'> {
  /** Where MODEL, MODEL_DIR and HF_ENDPOINT are read. */
  env?: NodeJS.ProcessEnv;
  progress?: Progress;
}

export async function identifyWith(
  team: Team,
  photo: Buffer,
  {language, place, region, focus}: IdentifyOptions,
): Promise<IdentifyReply> {
  const [eyes, regionOfPlace] = await Promise.all([
    eyesOn(photo, team.scout.recogniser),
    place && regionOf(place),
  ]);
  const hints = {focus, region: place ? regionOfPlace : region};
  return replyTo(await examine(eyes, team, hints), team.naming, language);
}

/** Rejects with a ModelError that says what to do when no model can be had. */
export async function startIdentifier({
  catalogue,
  env = process.env,
  progress = TERMINAL_PROGRESS,
}: StartOptions): Promise<Identifier> {
  const {team, status, close} = await openEngine({
    ...readModelSettings(env),
    catalogue,
    progress,
  });
  const queue = new PQueue({concurrency: PHOTOS_AT_ONCE});

  return {
    status,
    close,
    async identify(photo, options): Promise<IdentifyReply> {
      if (queue.size + queue.pending >= MAX_WAITING_PHOTOS) {
        throw new BusyError(RETRY_AFTER_SECONDS);
      }
      return queue.add(() => identifyWith(team, photo, options));
    },
  };
}
