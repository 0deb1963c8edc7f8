import {z} from 'zod';
import {backupRecordKeySchema} from '../../contract';

const count = z.int().min(0);

/** This device's backup. It exists once the user has said yes or no. */
export const ownBackupSchema = z.object({
  isOn: z.boolean(),
  /** Null until its first step is drawn. */
  id: z.string().nullable(),
  /** The last step that the server acknowledged, and the one under way. */
  after: z.string().nullable(),
  step: z.string().nullable(),
  /** The last record sent by a pass over all of them. Null when it is over. */
  pass: backupRecordKeySchema.extend({id: z.string()}).nullable(),
  passesBegun: count,
  /** The keys of photos that the server has lost. */
  missingPhotos: z.array(z.string()),
  /** When it last held everything. */
  completedAt: z.iso.datetime().nullable(),
});
export type OwnBackup = z.infer<typeof ownBackupSchema>;

/** Marks a record that has changed since the backup took it. */
export const unsentSchema = backupRecordKeySchema.extend({
  id: z.string(),
  isDeleted: z.boolean(),
  /** The step then under way, which may hold the record's older form. */
  during: z.string().nullable(),
});
export type Unsent = z.infer<typeof unsentSchema>;

/** How far a restore has come. It stays until the user has seen its end. */
export const restoreSchema = z.object({
  backupId: z.string(),
  /** Each kind of record in turn, then the photos. */
  stage: z.enum([
    ...backupRecordKeySchema.shape.kind.options,
    'photos',
    'done',
  ]),
  cursor: count,
  /** Photos come newest first, and this is the place of the last one. */
  lastPhoto: z.string().nullable(),
  /** As the backup's summary counted them. */
  finds: count,
  photosTried: count,
  photosGone: count,
  /** The share of the user's points that the backup's would count again. */
  pointsCovered: count,
  /** The backup was deleted before all its records were read. */
  wasCutShort: z.boolean(),
});
export type Restore = z.infer<typeof restoreSchema>;
