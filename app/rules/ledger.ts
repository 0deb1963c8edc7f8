import type {z} from 'zod';
import {ownBackupSchema, restoreSchema, unsentSchema} from './backupRecords';
import {
  badgeSchema,
  challengeSchema,
  discoverySchema,
  type Observation,
  observationSchema,
  removalSchema,
  speciesSchema,
  streakSchema,
  userSchema,
  waitingSchema,
} from './records';

export const RECORD_SCHEMAS = {
  user: userSchema,
  streak: streakSchema,
  challenges: challengeSchema,
  waiting: waitingSchema,
  removals: removalSchema,
  species: speciesSchema,
  observations: observationSchema,
  discoveries: discoverySchema,
  badges: badgeSchema,
  backup: ownBackupSchema,
  unsent: unsentSchema,
  restore: restoreSchema,
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;
export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];

/** The id of each record of which an account has only one, such as its user. */
export const OWN = 'own';

type KeyedKind = Exclude<Kind, 'observations'>;

/** Everything that one account keeps on the device, by kind and id. */
export type Ledger = {[K in KeyedKind]: Record<string, RecordOf<K>>} & {
  /** A list, since copying an object of ten thousand keys would slow a save. */
  observations: Observation[];
};

/** Records to write together, where null deletes one. Rules return these. */
export type Change = {[K in Kind]?: Record<string, RecordOf<K> | null>};

export const EMPTY_LEDGER: Ledger = {
  user: {},
  streak: {},
  challenges: {},
  waiting: {},
  removals: {},
  species: {},
  observations: [],
  discoveries: {},
  badges: {},
  backup: {},
  unsent: {},
  restore: {},
};

export function byId<T extends {id: string}>(records: T[]): Record<string, T> {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

type Edits<T> = Record<string, T | null>;

function editList<T extends {id: string}>(list: T[], edits: Edits<T>): T[] {
  const edited = new Set(Object.keys(edits));
  return list
    .filter(({id}) => !edited.has(id))
    .concat(Object.values(edits).filter(record => record !== null));
}

function editKeyed<T>(records: Record<string, T>, edits: Edits<T>): Edits<T> {
  const merged = {...records, ...edits};
  for (const id of Object.keys(edits).filter(key => edits[key] === null)) {
    delete merged[id];
  }
  return merged;
}

export function applyChange(ledger: Ledger, change: Change): Ledger {
  const touched = Object.entries(change)
    .filter(([, edits]) => Object.keys(edits).length > 0)
    .map(([kind, edits]) => [
      kind,
      kind === 'observations'
        ? editList(ledger.observations, edits as Edits<Observation>)
        : editKeyed<unknown>(ledger[kind as KeyedKind], edits),
    ]);
  return touched.length > 0
    ? {...ledger, ...Object.fromEntries(touched)}
    : ledger;
}
