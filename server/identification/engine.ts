import path from 'node:path';
import type {Catalogue} from '../catalogue';
import {
  BIOCLIP_2,
  type Model,
  ModelStore,
  type Precision,
  type Progress,
  Recogniser,
  SIGLIP_2,
  UnusableModelError,
} from '../recogniser';
import {loadCalibration} from './calibration';
import {Judge} from './Judge';
import {buildLabels} from './labels';
import type {Standards} from './reply';
import {CHECK_PHOTOS, selfCheck} from './selfCheck';
import type {ModelSettings} from './settings';
import {WORDINGS} from './wordings';

export interface EngineOptions extends ModelSettings {
  /** Given as a function, it is loaded while the model is. */
  catalogue: Catalogue | (() => Catalogue);
  progress: Progress;
  precision?: Precision;
}

/** A model that has passed its self-check, with all that it needs to answer. */
export interface Engine extends Standards {
  store: ModelStore;
  recogniser: Recogniser;
  judge: Judge;
  standInReason: string | null;
}

export function storeOf(
  model: Model,
  {modelDir, hub, progress}: Omit<EngineOptions, 'catalogue'>,
): ModelStore {
  const folder = path.join(modelDir, model.id);
  return new ModelStore({model, folder, hub, progress});
}

async function open(model: Model, options: EngineOptions): Promise<Engine> {
  const {catalogue, precision} = options;
  const store = storeOf(model, options);
  const calibration = loadCalibration(store);
  const recogniser = await Recogniser.open({
    store,
    precision,
    checkPhotos: CHECK_PHOTOS,
  });
  try {
    const labels = buildLabels(
      typeof catalogue === 'function' ? catalogue() : catalogue,
      WORDINGS[model.id],
    );
    const names = await recogniser.describe(
      labels.descriptions,
      labels.essential,
    );
    const judge = new Judge(labels);
    // New names move the floor, and may fail the check.
    const check = `floor-${names}`;
    let floor = store.recall<number>(check);
    if (floor === undefined) {
      floor = await selfCheck(
        model.title,
        async photo =>
          judge.assess(await recogniser.compare(photo), calibration),
        calibration,
      );
      store.remember(check, floor);
    }
    store.forget('unusable');
    return {store, recogniser, judge, calibration, floor, standInReason: null};
  } catch (error) {
    await recogniser.close();
    throw error;
  }
}

/** Opens the model that was asked for, or else the default or its stand-in. */
export async function openEngine(
  options: EngineOptions,
  preferred = BIOCLIP_2,
): Promise<Engine> {
  if (options.model) {
    return open(options.model, options).catch((error: Error) => {
      if (error instanceof UnusableModelError) {
        error.message +=
          ' Set MODEL to another model, or see MODEL_DIR in docs/recogniser.md.';
      }
      throw error;
    });
  }

  // The verdict is kept so that later starts need no network. Weights that were
  // put there by hand since then deserve a new one.
  const store = storeOf(preferred, options);
  let verdict = store.recall<{reason: string; hadWeights: boolean}>('unusable');
  if (!verdict || (store.hasWeights() && !verdict.hadWeights)) {
    try {
      return await open(preferred, options);
    } catch (error) {
      if (!(error instanceof UnusableModelError)) {
        throw error;
      }
      verdict = {reason: error.message, hadWeights: store.hasWeights()};
      store.remember('unusable', verdict);
    }
  }
  options.progress.note(
    `${verdict.reason} Using ${SIGLIP_2.title} instead. ` +
      `To try again, start once with MODEL=${preferred.id}.`,
  );
  const engine = await openEngine({...options, model: SIGLIP_2});
  return {...engine, standInReason: verdict.reason};
}
