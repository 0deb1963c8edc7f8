import {z} from 'zod';
import {
  boxSchema,
  dangerCauseSchema,
  dangerLevelSchema,
  dangerReasonSchema,
  identifyReplySchema,
  languageSchema,
  pointSchema,
  profileSchema,
  REGIONS,
  regionSchema,
} from '../../contract';

const instant = z.iso.datetime();

export const THEMES = ['system', 'light', 'dark'] as const;
export const themeSchema = z.enum(THEMES);
export type ThemeChoice = z.infer<typeof themeSchema>;

export const HOME_REGIONS = ['anywhere', ...REGIONS] as const;
export type HomeRegion = (typeof HOME_REGIONS)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  languageCode: languageSchema,
  theme: themeSchema,
  locationEnabled: z.boolean(),
  remindersEnabled: z.boolean(),
  /** Until one is chosen, it follows the device's time zone. */
  homeRegion: z.enum(HOME_REGIONS).optional(),
  points: z.int().min(0),
  createdAt: instant,
});
export type User = z.infer<typeof userSchema>;

export const speciesSchema = profileSchema.extend({
  id: z.string(),
  favourite: z.boolean(),
  firstSeenAt: instant,
  /** The catalogue that the profile was last checked against. */
  catalogueVersion: z.string().nullable(),
});
export type Species = z.infer<typeof speciesSchema>;

const observationFields = z.object({
  id: z.string(),
  /** Empty until the photo is uploaded. */
  photoKey: z.string(),
  localPhotoUri: z.string(),
  takenAt: instant,
  /** The date where it was taken, which travel must not change. */
  takenOn: z.iso.date().optional(),
  /** Of a gallery file, to notice when it is chosen again. */
  fingerprint: z.string().optional(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  confidence: z.number().min(0).max(1),
});

const failureSchema = z.enum(['server', 'tooLarge', 'unreadable', 'quota']);
export type Failure = z.infer<typeof failureSchema>;

const warningSchema = z.object({
  level: dangerLevelSchema,
  /** What sets the level. Null when nothing is clear. */
  cause: dangerCauseSchema.nullable(),
  /** The cause in words, for when the catalogue is out of reach. */
  reason: dangerReasonSchema.nullable(),
});
export type Warning = z.infer<typeof warningSchema>;

/** A photo on its way: not yet identified, or not yet saved. */
export const waitingSchema = observationFields.extend({
  speciesId: z.null(),
  status: z.enum(['pending', 'identified', 'failed', 'unrecognised']),
  addedAt: instant,
  failures: z.int().min(0),
  failure: failureSchema.nullable(),
  reply: identifyReplySchema.nullable(),
  /** The home region and the spot that the reply was asked with. */
  region: regionSchema.optional(),
  focus: pointSchema.optional(),
  /** The species or group that the user picked. */
  choice: profileSchema.optional(),
  /** Of the earlier replies and choices, if any gave caution or above. */
  gravest: warningSchema.optional(),
});
export type WaitingObservation = z.infer<typeof waitingSchema>;

/** `identifying` is never stored, so a killed app comes back `pending`. */
export type ObservationStatus = WaitingObservation['status'] | 'identifying';

export const observationSchema = observationFields.extend({
  speciesId: z.string(),
  status: z.literal('identified'),
  savedAt: instant,
  worstDangerLevel: dangerLevelSchema,
  worstDangerReason: dangerReasonSchema.nullable(),
  worstDangerCause: dangerCauseSchema.nullish(),
  isPlainlyAdult: z.boolean().optional(),
  cannotHurtChance: z.number().optional(),
  namedByUser: z.boolean().optional(),
  /** Where the insect is, unless it fills the photo. */
  box: boxSchema.optional(),
});
export type Observation = z.infer<typeof observationSchema>;

export type AnyPhoto = WaitingObservation | Observation;

export const challengeSchema = z.object({
  id: z.string(),
  period: z.enum(['daily', 'weekly']),
  kind: z.enum(['family', 'colour', 'order', 'anyNew']),
  target: z.string(),
  titleKey: z.string(),
  startsAt: instant,
  endsAt: instant,
  points: z.int(),
  status: z.enum(['active', 'completed', 'expired']),
  completedByObservationId: z.string().nullable(),
});
export type Challenge = z.infer<typeof challengeSchema>;

export const badgeSchema = z.object({
  id: z.string(),
  code: z.string(),
  earnedAt: instant,
});
export type Badge = z.infer<typeof badgeSchema>;

export const streakSchema = z.object({
  current: z.int().min(0),
  best: z.int().min(0),
  lastActiveDate: z.iso.date(),
});
export type StreakState = z.infer<typeof streakSchema>;

/** Outlives a deleted species, so that finding it again earns nothing more. */
export const discoverySchema = z.object({discoveredAt: instant});

/** A deleted photo that may still be on the device or the server. */
export const removalSchema = observationFields.pick({
  id: true,
  photoKey: true,
  localPhotoUri: true,
});
export type Removal = z.infer<typeof removalSchema>;
