import {z} from 'zod';
import {dangerLevelSchema} from './danger';
import {languageSchema, requestedLanguageSchema} from './language';

export const COLOURS = [
  'red',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'brown',
  'black',
  'white',
  'grey',
] as const;
export const colourSchema = z.enum(COLOURS);
export type Colour = z.infer<typeof colourSchema>;

export const REGIONS = [
  'western-north-america',
  'eastern-north-america',
  'central-america',
  'south-america',
  'europe',
  'north-africa-middle-east',
  'sub-saharan-africa',
  'northern-asia',
  'southern-asia',
  'australia',
  'new-zealand-pacific',
] as const;
export const regionSchema = z.enum(REGIONS);
export type Region = z.infer<typeof regionSchema>;

export const HABITATS = [
  'houses',
  'kitchens',
  'gardens',
  'towns',
  'fields',
  'orchards',
  'pastures',
  'meadows',
  'dry-grassland',
  'heaths',
  'hedges',
  'scrub',
  'woods',
  'oak-woods',
  'conifer-woods',
  'tropical-forests',
  'dead-wood',
  'under-stones',
  'ponds',
  'streams',
  'marshes',
  'coasts',
  'sandy-ground',
  'deserts',
  'mountains',
  'caves',
  'on-animals',
] as const;
export const habitatSchema = z.enum(HABITATS);
export type Habitat = z.infer<typeof habitatSchema>;

export const groupRankSchema = z.enum(['genus', 'family', 'order']);
export type GroupRank = z.infer<typeof groupRankSchema>;

const inheritedSchema = z
  .object({
    description: groupRankSchema,
    avgSizeMm: groupRankSchema,
    habitatRegions: groupRankSchema,
    habitats: groupRankSchema,
    dangerLevel: groupRankSchema,
    colours: groupRankSchema,
  })
  .partial();
export type Inherited = z.infer<typeof inheritedSchema>;

const stageDangerSchema = z.object({
  dangerLevel: dangerLevelSchema,
  dangerNote: z
    .string()
    .min(1)
    .nullable()
    .describe('What can happen and what to do. Null only when harmless'),
});
export type StageDanger = z.infer<typeof stageDangerSchema>;

/** The optional fields are absent from what older versions stored. */
export const profileSchema = z.object({
  scientificName: z.string().min(1),
  rank: groupRankSchema
    .optional()
    .describe('Set when the profile is of a whole group, not of a species'),
  phrase: z
    .string()
    .min(1)
    .optional()
    .describe('What to call one inside a sentence: "a kissing bug"'),
  commonName: z
    .string()
    .min(1)
    .describe('The scientific name, where no common name is in use'),
  family: z.string().min(1),
  familyCommonName: z.string().min(1),
  order: z.string().min(1),
  orderCommonName: z.string().min(1),
  description: z.string().min(1),
  avgSizeMm: z.number().positive(),
  sizeRangeMm: z.object({
    min: z.number().positive(),
    max: z.number().positive(),
  }),
  sizeMeasure: z.enum(['bodyLength', 'wingspan']),
  habitatRegions: z.array(regionSchema).min(1),
  rangeIsUnknown: z
    .boolean()
    .optional()
    .describe('Then `habitatRegions` only says where its relatives live'),
  habitats: z.array(habitatSchema).optional().describe('Where to look for it'),
  ...stageDangerSchema.shape,
  adult: stageDangerSchema
    .optional()
    .describe('Set when the adult is milder. The rest is then about the larva'),
  fieldMark: z
    .string()
    .min(1)
    .optional()
    .describe('One thing to check in a photo: "Seven black spots"'),
  colours: z.array(colourSchema),
  rarity: z.int().min(1).max(5),
  rarityIsEstimate: z.boolean(),
  encyclopediaId: z
    .string()
    .regex(/^Q\d+$/)
    .nullable()
    .describe('The Wikidata item of a species that has a Wikipedia article'),
  profileLanguage: languageSchema,
  inherited: inheritedSchema.describe(
    'Fields that describe a wider group, with the rank of that group',
  ),
});
export type Profile = z.infer<typeof profileSchema>;

/** The worst stage, unless the photo plainly shows an adult. */
export function dangerAtStage(
  {dangerLevel, dangerNote, adult}: Profile,
  isPlainlyAdult: boolean | undefined,
): StageDanger {
  return isPlainlyAdult && adult ? adult : {dangerLevel, dangerNote};
}

const scientificNameSchema = z.string().min(1).max(100);

export const speciesParamsSchema = z.object({
  scientificName: scientificNameSchema,
});

export const speciesQuerySchema = z.object({
  language: requestedLanguageSchema.prefault('en'),
});

export const translateRequestSchema = z.object({
  text: z.string().min(1).max(2000),
  language: requestedLanguageSchema,
  scientificName: scientificNameSchema.optional(),
});
export type TranslateRequest = z.infer<typeof translateRequestSchema>;

export const translateReplySchema = z.object({
  text: z.string().min(1),
  profile: profileSchema
    .nullable()
    .describe('The whole profile in that language, when a species was sent'),
});
export type TranslateReply = z.infer<typeof translateReplySchema>;
