import {z} from 'zod';
import {requestedLanguageSchema} from './language';
import {profileSchema, groupRankSchema, regionSchema} from './profile';

export const EVERYDAY_GROUPS = [
  'butterflies',
  'moths',
  'beetles',
  'bees-and-wasps',
  'ants',
  'flies',
  'bugs',
  'dragonflies',
  'grasshoppers',
  'mantises-and-stick-insects',
  'cockroaches-and-termites',
  'others',
] as const;
export type EverydayGroup = (typeof EVERYDAY_GROUPS)[number];

export const MAX_QUERY_LENGTH = 100;

export const searchQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).default(''),
  within: z
    .string()
    .max(MAX_QUERY_LENGTH)
    .optional()
    .describe(
      'With no `q`: the families of an everyday group or an order, or the ' +
        'species of a family or a genus',
    ),
  language: requestedLanguageSchema.prefault('en'),
  region: regionSchema.optional().describe('Ranks first among equals'),
  limit: z.coerce.number().int().min(1).max(100).default(20),
  offset: z.coerce.number().int().min(0).default(0),
});
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = profileSchema
  .pick({
    scientificName: true,
    commonName: true,
    phrase: true,
    dangerLevel: true,
    fieldMark: true,
  })
  .extend({rank: z.enum(['species', ...groupRankSchema.options])});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchReplySchema = z.object({
  results: z.array(searchResultSchema).describe('The best first'),
  total: z.int().min(0),
});
export type SearchReply = z.infer<typeof searchReplySchema>;
