import type {Health} from '../../contract';
import {
  DownloadError,
  type ModelStore,
  RefusedModelError,
  UnusableModelError,
} from '../recogniser';
import {type Cast, DEFAULT_CAST, type ModelEntry} from './models';
import {closeTeam, openTeam, storeOf, type TeamOptions} from './openTeam';
import type {Team} from './Team';

export interface Engine {
  team: Team;
  status: Pick<Health, 'model' | 'standInReason'>;
  close(): Promise<void>;
}

/** Why the default namer gave way. It is kept, so later starts need no network. */
interface Verdict {
  reason: string;
  wasRefused: boolean;
  hadWeights: boolean;
  /** The hub has said yes since. */
  isLifted?: boolean;
}

const VERDICT = 'unusable';

function engineOf(team: Team, standInReason: string | null = null): Engine {
  const model = (team.namer ?? team.scout).store.model.title;
  return {team, status: {model, standInReason}, close: () => closeTeam(team)};
}

/** Nobody waits for the answer, which counts at the next start. Returns a way to stop. */
function askAgain(store: ModelStore, verdict: Verdict): () => void {
  const {model, progress} = store;
  const asking = new AbortController();
  progress.note(`Asking the hub again for ${model.title}, without waiting.`);
  store
    .askHub(asking.signal)
    .then(() => {
      store.remember(VERDICT, {...verdict, isLifted: true});
      progress.note(
        `The hub now offers ${model.title}. The next start will download it.`,
      );
    })
    .catch(() => undefined);
  return () => asking.abort();
}

async function openDefault(
  options: TeamOptions,
  {scout, namer, standIn}: Cast,
): Promise<Engine> {
  const store = storeOf(namer, options);
  const kept = store.recall<Verdict>(VERDICT);
  let verdict = kept;
  // Weights that were put there by hand deserve a new verdict.
  if (
    !verdict ||
    verdict.isLifted ||
    (store.hasWeights() && !verdict.hadWeights)
  ) {
    try {
      const team = await openTeam(scout, namer, options);
      store.forget(VERDICT);
      return engineOf(team);
    } catch (error) {
      if (error instanceof UnusableModelError && error.model.id === namer.id) {
        verdict = {
          reason: error.message,
          wasRefused: error instanceof RefusedModelError,
          hadWeights: store.hasWeights(),
        };
        store.remember(VERDICT, verdict);
      } else if (error instanceof DownloadError && kept) {
        // A broken download never brings in the stand-in, but nor does it end its term.
        verdict = {...kept, reason: error.message, wasRefused: false};
      } else {
        throw error;
      }
    }
  }

  options.progress.note(
    `${verdict.reason} Using ${standIn.title} instead.` +
      (verdict.wasRefused
        ? ''
        : ` To try again, start once with MODEL=${namer.id}.`),
  );
  const stopAsking =
    verdict === kept && kept.wasRefused ? askAgain(store, kept) : undefined;
  const engine = engineOf(
    await openTeam(scout, standIn, options),
    verdict.reason,
  );
  return {
    ...engine,
    close() {
      stopAsking?.();
      return engine.close();
    },
  };
}

async function openNamed(
  model: ModelEntry,
  options: TeamOptions,
  {scout}: Cast,
): Promise<Engine> {
  try {
    const team = await openTeam(scout, model, options);
    storeOf(model, options).forget(VERDICT);
    return engineOf(team);
  } catch (error) {
    if (error instanceof UnusableModelError) {
      error.message +=
        ' Set MODEL to another model, or see MODEL_DIR in docs/recogniser.md.';
    }
    throw error;
  }
}

/** Opens the model that was asked for, or else the default or its stand-in. */
export async function openEngine(
  options: TeamOptions,
  cast = DEFAULT_CAST,
): Promise<Engine> {
  const {model, progress} = options;
  try {
    return await (model
      ? openNamed(model, options, cast)
      : openDefault(options, cast));
  } catch (error) {
    // An earlier release ran on one model. With no network it goes on doing so.
    const earlier = (model ? [model] : [cast.namer, cast.scout]).filter(one =>
      storeOf(one, options).ranInEarlierRelease(),
    );
    if (!(error instanceof DownloadError) || earlier.length === 0) {
      throw error;
    }
    const reason = `A model could not be downloaded, so ${earlier[0].title} works alone.`;
    progress.note(`${error.message}\n${reason}`);
    return engineOf(await openTeam(earlier[0], earlier[0], options), reason);
  }
}
