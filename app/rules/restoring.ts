import {parseISO} from 'date-fns/parseISO';
import {
  BACKUP_KINDS,
  type BackupKind,
  type BackupPage,
  type BackupRecord,
  type BackupSummary,
  type Profile,
} from '../../contract';
import {type Restore, restoreSchema} from './backupRecords';
import {type Change, type Ledger, OWN} from './ledger';
import {challengeSchema, type Observation, type StreakState} from './records';
import {newSpecies} from './speciesRecords';
import {streakAfterSave} from './streak';

const STAGES = restoreSchema.shape.stage.options;

export function isReadingBackup(
  restore?: Restore,
): restore is Restore & {stage: BackupKind} {
  return BACKUP_KINDS.some(kind => kind === restore?.stage);
}

/** Only into an empty collection, so that two children's finds never merge. */
export function canRestore({observations, restore}: Ledger): boolean {
  return (
    observations.length === 0 && (restore[OWN]?.stage ?? 'done') === 'done'
  );
}

export function beginRestore(ledger: Ledger, backup: BackupSummary): Change {
  const restore: Restore = {
    backupId: backup.id,
    stage: STAGES[0],
    cursor: 0,
    lastPhoto: null,
    finds: backup.finds,
    photosTried: 0,
    photosGone: 0,
    pointsCovered: ledger.user[OWN].points,
    wasCutShort: false,
  };
  return {restore: {[OWN]: restore}};
}

function joinStreaks(one: StreakState, other: StreakState): StreakState {
  const [earlier, later] =
    one.lastActiveDate < other.lastActiveDate ? [one, other] : [other, one];
  const carried = streakAfterSave(earlier, parseISO(later.lastActiveDate));
  return {
    ...later,
    current: Math.max(later.current, carried.current),
    best: Math.max(later.best, carried.best),
  };
}

export interface PageContext {
  /** By species id, for finds that came without their species. */
  profiles: Record<string, Profile>;
  newPhotoUri(): string;
}

/** The user can save finds during a restore, and loses nothing that they earn. */
function changeOf(
  ledger: Ledger,
  record: BackupRecord,
  {profiles, newPhotoUri}: PageContext,
  finds: Map<string, Observation>,
): Change {
  const {id} = record;
  switch (record.kind) {
    case 'user': {
      const [user, restore] = [ledger.user[OWN], ledger.restore[OWN]];
      const gain = Math.max(0, record.data.points - restore.pointsCovered);
      const pointsCovered = restore.pointsCovered + gain;
      return {
        user: {[OWN]: {...user, points: user.points + gain}},
        restore: {[OWN]: {...restore, pointsCovered}},
      };
    }
    case 'streak': {
      const own = ledger.streak[OWN] ?? record.data;
      return {streak: {[OWN]: joinStreaks(own, record.data)}};
    }
    case 'challenges': {
      // A later version of the app may have other kinds of challenge.
      const challenge = challengeSchema.safeParse(record.data).data;
      return challenge && ledger.challenges[id]?.status !== 'completed'
        ? {challenges: {[id]: challenge}}
        : {};
    }
    case 'observations': {
      const {speciesId, savedAt} = record.data;
      const profile = profiles[speciesId];
      const known = ledger.species[speciesId];
      if (!known && !profile) {
        return {};
      }
      const find: Observation = {
        ...record.data,
        status: 'identified',
        lat: null,
        lng: null,
        localPhotoUri: finds.get(id)?.localPhotoUri ?? newPhotoUri(),
      };
      const species = known ?? {...newSpecies(profile, savedAt), id: speciesId};
      return {
        observations: {[id]: find},
        species: known ? {} : {[speciesId]: species},
      };
    }
    default:
      return {[record.kind]: {[id]: record.data}};
  }
}

export function afterPage(
  ledger: Ledger,
  {records, cursor, isLast}: BackupPage,
  context: PageContext,
): Change {
  const finds = new Map(ledger.observations.map(find => [find.id, find]));
  const change: Record<string, object> = {};
  for (const record of records) {
    const edits = changeOf(ledger, record, context, finds);
    for (const [kind, ofKind] of Object.entries(edits)) {
      change[kind] = {...ofKind, ...change[kind]};
    }
  }
  const restore = (change as Change).restore?.[OWN] ?? ledger.restore[OWN];
  const next = isLast
    ? {stage: STAGES[STAGES.indexOf(restore.stage) + 1], cursor: 0}
    : {cursor};
  return {...change, restore: {[OWN]: {...restore, ...next}}};
}

/** Those of a backup that was cut off before their finds were in it. */
export function speciesWithoutFinds({species, observations}: Ledger): string[] {
  const found = new Set(observations.map(({speciesId}) => speciesId));
  return Object.keys(species).filter(id => !found.has(id));
}

export const placeInLine = ({savedAt, id}: Observation): string =>
  `${savedAt} ${id}`;

export function nextPhotoToFetch({
  observations,
  restore,
}: Ledger): Observation | undefined {
  const {lastPhoto} = restore[OWN];
  let next: {find?: Observation; place: string} = {place: ''};
  for (const find of observations) {
    const place = placeInLine(find);
    if (place > next.place && (lastPhoto === null || place < lastPhoto)) {
      next = {find, place};
    }
  }
  return next.find;
}
