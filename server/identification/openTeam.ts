import {hash} from 'node:crypto';
import path from 'node:path';
import type {Catalogue} from '../catalogue';
import {
  ModelStore,
  type Precision,
  type Progress,
  Recogniser,
} from '../recogniser';
import {loadCalibration} from './calibration';
import {describeLabels, type Role} from './descriptions';
import {Evidence} from './Evidence';
import {Judge} from './Judge';
import {buildLabels} from './labels';
import type {ModelEntry} from './models';
import {PROBES} from './scout/probes';
import {CHECK_PHOTOS, selfCheck, similarityFloor} from './selfCheck';
import type {ModelSettings} from './settings';
import type {Member, Team} from './Team';

export interface TeamOptions extends ModelSettings {
  /** Given as a function, it is loaded while the models are. */
  catalogue: Catalogue | (() => Catalogue);
  progress: Progress;
  precision?: Precision;
}

export function storeOf(
  model: ModelEntry,
  {modelDir, hub, progress}: Omit<TeamOptions, 'catalogue'>,
): ModelStore {
  const folder = path.join(modelDir, model.id);
  // The model is sent to another process, where functions cannot go.
  const data = {...model, wordings: undefined};
  return new ModelStore({model: data, folder, hub, progress});
}

export async function closeTeam({scout, namer}: Team): Promise<void> {
  await Promise.all([scout.recogniser.close(), namer?.recogniser.close()]);
}

/** New names or a new calibration move the floor, and may fail the check. */
async function checked(
  team: Omit<Team, 'floor'>,
  names: string[],
): Promise<Team> {
  const {store} = team.namer ?? team.scout;
  const record = `checked-${hash('sha1', JSON.stringify([names, team.scouting, team.naming]))}`;
  let floor = store.recall<number>(record);
  if (floor === undefined) {
    floor = await similarityFloor(team);
    await selfCheck({...team, floor});
    store.remember(record, floor);
  }
  return {...team, floor};
}

/** Ready and checked. The two may be one model, which then does both jobs. */
export async function openTeam(
  scoutModel: ModelEntry,
  namerModel: ModelEntry,
  options: TeamOptions,
): Promise<Team> {
  const {catalogue, precision} = options;
  const cast: [ModelEntry, Role][] = [[scoutModel, 'scout']];
  const scouting = loadCalibration(storeOf(scoutModel, options), 'scout');
  let {naming} = scouting;
  if (namerModel !== scoutModel) {
    cast.push([namerModel, 'namer']);
    naming = loadCalibration(storeOf(namerModel, options), 'namer');
  }

  const opened: (Omit<Member, 'evidence'> & {model: ModelEntry; role: Role})[] =
    [];
  try {
    for (const [model, role] of cast) {
      const store = storeOf(model, options);
      const recogniser = await Recogniser.open({
        store,
        precision,
        checkPhotos: CHECK_PHOTOS,
      });
      opened.push({model, role, store, recogniser});
    }
    const labels = buildLabels(
      typeof catalogue === 'function' ? catalogue() : catalogue,
    );
    const members: Member[] = [];
    const names: string[] = [];
    for (const {model, role, store, recogniser} of opened) {
      const {descriptions, rows} = describeLabels(labels, model.wordings, role);
      const forPatches = model.image.mapsPatches ? PROBES.length : 0;
      names.push(await recogniser.describe(descriptions, forPatches));
      members.push({
        store,
        recogniser,
        evidence: new Evidence(labels.insects, rows),
      });
    }
    const [scout, namer] = members;
    return await checked(
      {scout, namer, scouting, naming, judge: new Judge(labels)},
      names,
    );
  } catch (error) {
    await Promise.all(opened.map(({recogniser}) => recogniser.close()));
    throw error;
  }
}
