import {z} from 'zod';
import {dangerLevelSchema} from './danger';
import {requestedLanguageSchema} from './language';
import {photoKeySchema} from './photos';
import {groupRankSchema, profileSchema} from './profile';

/** Under this confidence a match is shown as uncertain. */
export const UNCERTAIN_BELOW = 0.5;

const probabilitySchema = z.number().min(0).max(1);

export const placeSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Place = z.infer<typeof placeSchema>;

export const identifyRequestSchema = z
  .object({
    photoKey: photoKeySchema,
    language: requestedLanguageSchema,
    lat: placeSchema.shape.lat.nullish(),
    lng: placeSchema.shape.lng.nullish(),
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

export const insectReplySchema = candidateSchema.extend({
  isInsect: z.literal(true),
  familyConfidence: probabilitySchema,
  alternatives: z.array(candidateSchema).max(3),
  worstDangerLevel: dangerLevelSchema.describe(
    'The highest level among all plausible matches',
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
    })
    .nullable()
    .describe('The deepest group of the named species that is near certain'),
  lifeStage: z.enum(['adult', 'larva']),
});
export type InsectReply = z.infer<typeof insectReplySchema>;

export const lookedLikeSchema = z.enum([
  'spider-or-tick',
  'scorpion',
  'centipede-or-millipede',
]);
export type LookedLike = z.infer<typeof lookedLikeSchema>;

export const noInsectReplySchema = z.object({
  isInsect: z.literal(false),
  confidence: probabilitySchema.describe('The chance that it is no insect'),
  lookedLike: lookedLikeSchema
    .nullable()
    .describe('Set when it looks like an animal that can hurt'),
});
export type NoInsectReply = z.infer<typeof noInsectReplySchema>;

export const identifyReplySchema = z.discriminatedUnion('isInsect', [
  insectReplySchema,
  noInsectReplySchema,
]);
export type IdentifyReply = z.infer<typeof identifyReplySchema>;
