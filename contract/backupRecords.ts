import {z} from 'zod';
import {dangerLevelSchema} from './danger';
import {
  boxSchema,
  dangerCauseSchema,
  dangerReasonSchema,
} from './identification';
import {photoKeySchema} from './photos';
import {profileSchema} from './profile';

const instant = z.iso.datetime();
const count = z.int().min(0);
/** Without control characters or surrogates, which a database may refuse. */
const name = z.string().regex(/^[ -~\u00a0-\ud7ff]{1,100}$/);

/**
 * All that a backup can hold, by kind of record. Parsing drops every other
 * field, on the device and again on the server, so coordinates and consents are
 * never stored. To back up a new field, add it here as optional.
 */
export const BACKUP_FIELDS = {
  user: z.object({points: count}),
  streak: z.object({current: count, best: count, lastActiveDate: z.iso.date()}),
  badges: z.object({id: name, code: name, earnedAt: instant}),
  challenges: z.object({
    id: name,
    period: z.enum(['daily', 'weekly']),
    kind: name,
    target: z.string().max(100),
    titleKey: name,
    startsAt: instant,
    endsAt: instant,
    points: z.int(),
    status: z.enum(['active', 'completed', 'expired']),
    completedByObservationId: name.nullable(),
  }),
  discoveries: z.object({discoveredAt: instant}),
  species: profileSchema.extend({
    id: name,
    favourite: z.boolean(),
    firstSeenAt: instant,
    catalogueVersion: name.nullable(),
  }),
  observations: z.object({
    id: name,
    speciesId: name,
    photoKey: photoKeySchema,
    takenAt: instant,
    takenOn: z.iso.date().optional(),
    fingerprint: name.optional(),
    savedAt: instant,
    confidence: z.number().min(0).max(1),
    worstDangerLevel: dangerLevelSchema,
    worstDangerReason: dangerReasonSchema.nullable(),
    worstDangerCause: dangerCauseSchema.nullish(),
    isPlainlyAdult: z.boolean().optional(),
    cannotHurtChance: z.number().optional(),
    namedByUser: z.boolean().optional(),
    box: boxSchema.optional(),
  }),
};

export type BackupKind = keyof typeof BACKUP_FIELDS;
/** In an order in which no record comes before the species that it names. */
export const BACKUP_KINDS = Object.keys(BACKUP_FIELDS) as BackupKind[];

export type BackupRecord = {
  [Kind in BackupKind]: {
    kind: Kind;
    id: string;
    data: z.infer<(typeof BACKUP_FIELDS)[Kind]>;
  };
}[BackupKind];

export const backupRecordKeySchema = z.object({
  kind: z.enum(BACKUP_KINDS),
  id: name,
});
export type BackupRecordKey = z.infer<typeof backupRecordKeySchema>;

const [firstKind, ...otherKinds] = BACKUP_KINDS.map(kind =>
  z.object({kind: z.literal(kind), id: name, data: BACKUP_FIELDS[kind]}),
);
export const backupRecordSchema = z.discriminatedUnion('kind', [
  firstKind,
  ...otherKinds,
]) as z.ZodType<BackupRecord, BackupRecord>;
