import {z} from 'zod';
import {backupRecordKeySchema, backupRecordSchema} from './backupRecords';
import {photoKeySchema} from './photos';

/** Raise it when a field changes its meaning or becomes required. */
export const BACKUP_VERSION = 1;

/** Of a step's JSON in UTF-8: about five seconds at 50 kbit/s. */
export const MAX_STEP_BYTES = 32 * 1024;
/** Of one backup's records as JSON: room for about 50,000 finds. */
export const MAX_BACKUP_MEGABYTES = 25;

/** 403: this backup, or the account's backups together, can grow no more. */
export const BACKUP_FULL = 'backup_full';
/** 404: there is no such backup, or no longer. */
export const UNKNOWN_BACKUP = 'unknown_backup';
/** 409: the backup is not in the state that the caller last saw. */
export const STALE_BACKUP = 'stale_backup';

const randomIdSchema = z.string().regex(/^[\w-]{16,64}$/);
const positionSchema = z.coerce.number().int().min(0);

export const backupParamsSchema = z.object({id: randomIdSchema});

export const backupStepSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  step: randomIdSchema.describe('New for each step, and the same for a repeat'),
  after: randomIdSchema
    .nullable()
    .describe('The last step that was acknowledged. Null begins the backup'),
  put: z.array(backupRecordSchema).describe('Records to add or replace'),
  remove: z.array(backupRecordKeySchema).describe('Applied before `put`'),
  isComplete: z.boolean().describe('False while the device has more to send'),
});
export type BackupStep = z.infer<typeof backupStepSchema>;

export const backupSummarySchema = z.object({
  id: randomIdSchema,
  version: z.int().describe('Of the format of its records'),
  revision: z.int().describe('Rises with every step'),
  finds: z.int().min(0),
  species: z.int().min(0),
  bytes: z.int().min(0).describe('Of its records, without the photos'),
  isComplete: z.boolean().describe('As its last step said'),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type BackupSummary = z.infer<typeof backupSummarySchema>;

export const backupStepReplySchema = z.object({
  backup: backupSummarySchema,
  missingPhotos: z
    .array(photoKeySchema)
    .describe('Named by this step but not on the server: upload them again'),
});
export type BackupStepReply = z.infer<typeof backupStepReplySchema>;

export const backupListSchema = z.object({
  backups: z.array(backupSummarySchema).describe('The last updated first'),
});
export type BackupList = z.infer<typeof backupListSchema>;

export const backupPageQuerySchema = z.object({
  kind: backupRecordKeySchema.shape.kind
    .optional()
    .describe('Only records of this kind'),
  cursor: positionSchema.default(0).describe('From the page before'),
});
export type BackupPageQuery = z.infer<typeof backupPageQuerySchema>;

export const backupPageSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  records: z.array(backupRecordSchema),
  cursor: z.int().describe('Asks for the next page, and never expires'),
  isLast: z.boolean(),
});
export type BackupPage = z.infer<typeof backupPageSchema>;

export const backupDeletionQuerySchema = z.object({
  revision: positionSchema.describe('Of the backup as the user confirmed it'),
  photos: z
    .enum(['keep', 'delete'])
    .default('keep')
    .describe('With `delete`, its photos go once no other backup names them'),
});
export type BackupDeletionQuery = z.infer<typeof backupDeletionQuerySchema>;
