import {z} from 'zod';
import {dangerLevelSchema} from './danger';
import {requestedLanguageSchema} from './language';
import {photoKeySchema} from './photos';
import {groupRankSchema, profileSchema, regionSchema} from './profile';

/** Under this confidence a match is shown as uncertain. */
export const UNCERTAIN_BELOW = 0.5;

/** Words may invite touching only from this `cannotHurtChance`. */
export const SAFE_TO_TOUCH_FROM = 0.98;

const probabilitySchema = z.number().min(0).max(1);

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

/** In shares of the upright photo's width and height, from its top left. */
export const pointSchema = z.object({
  x: probabilitySchema,
  y: probabilitySchema,
});
export type Point = z.infer<typeof pointSchema>;

export const boxSchema = pointSchema.extend({
  width: probabilitySchema,
  height: probabilitySchema,
});
export type Box = z.infer<typeof boxSchema>;

export const identifyRequestSchema = z
  .object({
    photoKey: photoKeySchema,
    language: requestedLanguageSchema,
    lat: placeSchema.shape.lat.nullish(),
    lng: placeSchema.shape.lng.nullish(),
    region: regionSchema
      .nullish()
      .describe('Used when there are no coordinates'),
    focus: pointSchema.nullish().describe('The middle of the insect to name'),
  })
  .refine(
    ({lat, lng}) => (typeof lat === 'number') === (typeof lng === 'number'),
    {
      message: 'Send both lat and lng, or neither.',
    },
  );
export type IdentifyRequest = z.infer<typeof identifyRequestSchema>;

export const candidateSchema = profileSchema.extend({
  confidence: probabilitySchema.describe(
    'The calibrated chance that this species is right',
  ),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const dangerReasonSchema = z.object({
  phrase: z
    .string()
    .min(1)
    .describe('What else it could be, to go inside a sentence: "a wasp"'),
  note: z.string().min(1).describe('What that one can do, and what to do'),
});
export type DangerReason = z.infer<typeof dangerReasonSchema>;

export const lookedLikeSchema = z.enum([
  'spider-or-tick',
  'scorpion',
  'centipede-or-millipede',
]);
export type LookedLike = z.infer<typeof lookedLikeSchema>;

export const dangerCauseSchema = z.object({
  kind: z
    .enum(['lookAlike', 'neighbour'])
    .describe('What it could also be, or another animal in the photo'),
  taxon: profileSchema
    .pick({scientificName: true, family: true, order: true})
    .nullable()
    .describe('Null for an animal that is no insect'),
  isPlainlyAdult: z.boolean(),
  lookedLike: lookedLikeSchema.nullable(),
});
export type DangerCause = z.infer<typeof dangerCauseSchema>;

export const subjectSchema = z.object({
  box: boxSchema,
  named: z.boolean().describe('True for the one that the profile describes'),
  scientificName: z
    .string()
    .min(1)
    .describe('Of the best guess. A class or an order, if it is no insect'),
  dangerLevel: dangerLevelSchema.describe('The warning for this animal alone'),
});
export type Subject = z.infer<typeof subjectSchema>;

/** Optional, since replies that older versions stored lack them. */
const laterFields = z
  .object({
    subjects: z.array(subjectSchema).describe('The animals that were found'),
    worstDangerCause: dangerCauseSchema
      .nullable()
      .describe('What raises the warning, so that it can be worded anew'),
  })
  .partial().shape;

export const insectReplySchema = candidateSchema.extend({
  isInsect: z.literal(true),
  familyConfidence: probabilitySchema,
  alternatives: z.array(candidateSchema).max(3),
  worstDangerLevel: dangerLevelSchema.describe(
    'The warning for the photo: every animal in it, at the stage that it shows',
  ),
  worstDangerReason: dangerReasonSchema
    .nullable()
    .describe(
      'The match that raises the level above that of the named species. ' +
        'Null when it is not raised, or only because nothing is clear',
    ),
  sureGroup: z
    .object({
      rank: groupRankSchema,
      scientificName: z.string().min(1),
      phrase: z.string().min(1).describe('"a hoverfly"'),
      confidence: probabilitySchema,
      profile: profileSchema.optional(),
    })
    .nullable()
    .describe('The deepest group of the named species that is near certain'),
  lifeStage: z.enum(['adult', 'larva']).describe('The likelier stage'),
  isPlainlyAdult: z
    .boolean()
    .optional()
    .describe('Only then does the milder level of an adult count'),
  cannotHurtChance: probabilitySchema
    .optional()
    .describe('That the named insect is under caution, whatever its species'),
  ...laterFields,
});
export type InsectReply = z.infer<typeof insectReplySchema>;

export const noInsectReplySchema = z.object({
  isInsect: z.literal(false),
  confidence: probabilitySchema.describe('The chance that it is no insect'),
  lookedLike: lookedLikeSchema
    .nullable()
    .describe('Set when it looks like an animal that can hurt'),
  worstDangerLevel: dangerLevelSchema
    .optional()
    .describe('Set when it may show anything that can hurt, insect or not'),
  worstDangerReason: dangerReasonSchema.nullish(),
  ...laterFields,
});
export type NoInsectReply = z.infer<typeof noInsectReplySchema>;

export const identifyReplySchema = z.discriminatedUnion('isInsect', [
  insectReplySchema,
  noInsectReplySchema,
]);
export type IdentifyReply = z.infer<typeof identifyReplySchema>;
