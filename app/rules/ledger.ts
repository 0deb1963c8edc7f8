import type {z} from 'zod';
import {
  badgeSchema,
  challengeSchema,
  discoverySchema,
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
};

export type Kind = keyof typeof RECORD_SCHEMAS;
export type RecordOf<K extends Kind> = z.infer<(typeof RECORD_SCHEMAS)[K]>;
export const KINDS = Object.keys(RECORD_SCHEMAS) as Kind[];

/** The id of the user and of the streak, of which an account has one each. */
export const OWN = 'own';

/** Everything that one account keeps on the device, by kind and id. */
export type Ledger = {[K in Kind]: Record<string, RecordOf<K>>};

/** Records to write together, where null deletes one. Rules return these. */
export type Change = {[K in Kind]?: Record<string, RecordOf<K> | null>};

export const EMPTY_LEDGER = Object.fromEntries(
  KINDS.map(kind => [kind, {}]),
) as Ledger;

export function byId<T extends {id: string}>(records: T[]): Record<string, T> {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

export function applyChange(ledger: Ledger, change: Change): Ledger {
  const touched = Object.entries(change)
    .filter(([, records]) => Object.keys(records).length > 0)
    .map(([kind, records]) => {
      const merged = {...ledger[kind as Kind], ...records};
      for (const [id, record] of Object.entries(records)) {
        if (record === null) {
          delete merged[id];
        }
      }
      return [kind, merged];
    });
  return touched.length > 0
    ? {...ledger, ...Object.fromEntries(touched)}
    : ledger;
}
