import Papa from 'papaparse';
import {z} from 'zod';
import {languageSchema} from '../../contract';
import {CatalogueError, type Position} from './CatalogueError';

const speciesName = z
  .string()
  .regex(/^[A-Z][a-z]+ [a-z-]+$/, 'expected "Genus species"');
const groupName = z.string().regex(/^[A-Z][a-z]+$/, 'expected one Latin word');
const optionalCount = z.string().regex(/^\d*$/, 'expected a whole number');
const millimetres = z.coerce.number<string>().positive();
const source = z.string().min(1);

export const speciesRowSchema = z.object({
  species: speciesName,
  order: groupName,
  family: groupName,
  list: z.enum(['main', 'extended']),
  photos: optionalCount,
  observations: optionalCount,
  in_france: z.enum(['', 'yes']),
  article: z.string().regex(/^(Q\d+)?$/, 'expected a Wikidata item'),
});

export const nameRowSchema = z.object({
  species: speciesName,
  language: languageSchema,
  name: z.string().min(1),
  source,
});

export const otherNameRowSchema = z.object({
  taxon: z.string().min(1),
  language: languageSchema,
  name: z.string().min(1),
  source,
});

export const articleRowSchema = z.object({
  taxon: z.string().min(1),
  article: z.string().regex(/^Q\d+$/, 'expected a Wikidata item'),
  source,
});

export const sizeRowSchema = z
  .object({
    species: speciesName,
    min_mm: millimetres,
    max_mm: millimetres,
    source,
  })
  .refine(row => row.min_mm <= row.max_mm, {
    path: ['min_mm'],
    message: 'write the smaller size first',
  });

export const synonymRowSchema = z.object({
  synonym: z.string().min(1),
  species: speciesName,
  source,
});

export type Row<Schema extends z.ZodType> = z.infer<Schema> & Position;

export function parseTable<Schema extends z.ZodObject>(
  file: string,
  text: string,
  schema: Schema,
): Row<Schema>[] {
  const {data, errors} = Papa.parse<unknown>(text.replace(/[\r\n]+$/, ''), {
    delimiter: '\t',
    header: true,
    fastMode: true,
  });
  const misshapen = errors.find(({type}) => type === 'FieldMismatch');
  if (misshapen) {
    const line = (misshapen.row ?? 0) + 2;
    throw new CatalogueError({file, line}, misshapen.message);
  }
  return data.map((cells, index) => {
    const position = {file, line: index + 2};
    const row = schema.safeParse(cells);
    if (!row.success) {
      const [{path, message}] = row.error.issues;
      throw new CatalogueError(position, `${path.join('.')}: ${message}`);
    }
    return Object.assign(row.data, position);
  });
}
