import type {IdentifyReply} from '../../contract';
import {type Progress, TERMINAL_PROGRESS} from '../recogniser';
import {type EngineOptions, openEngine} from './engine';
import {BusyError, type Identifier} from './Identifier';
import {regionOf} from './regions';
import {replyTo} from './reply';
import {readModelSettings} from './settings';

export const MAX_WAITING_PHOTOS = 64;
const RETRY_AFTER_SECONDS = 5;

export interface StartOptions extends Pick<EngineOptions, 'catalogue'> {
  /** Where MODEL, MODEL_DIR and HF_ENDPOINT are read. */
  env?: NodeJS.ProcessEnv;
  progress?: Progress;
}

/** Rejects with a ModelError that says what to do when no model can be had. */
export async function startIdentifier({
  catalogue,
  env = process.env,
  progress = TERMINAL_PROGRESS,
}: StartOptions): Promise<Identifier> {
  const engine = await openEngine({
    ...readModelSettings(env),
    catalogue,
    progress,
  });
  const {store, recogniser, judge, calibration, standInReason} = engine;
  let waiting = 0;

  return {
    status: {model: store.model.title, standInReason},
    async identify(photo, {language, place}): Promise<IdentifyReply> {
      if (waiting >= MAX_WAITING_PHOTOS) {
        throw new BusyError(RETRY_AFTER_SECONDS);
      }
      waiting++;
      try {
        const [similarities, region] = await Promise.all([
          recogniser.compare(photo),
          place && regionOf(place),
        ]);
        const assessment = judge.assess(similarities, calibration, region);
        return replyTo(assessment, engine, language);
      } finally {
        waiting--;
      }
    },
    close: () => recogniser.close(),
  };
}
