import {CORE_SCHEMA, load, YAMLException} from 'js-yaml';
import {z} from 'zod';
import {
  colourSchema,
  dangerLevelSchema,
  habitatSchema,
  languageSchema,
  regionSchema,
} from '../../contract';
import {CatalogueError, type Position} from './CatalogueError';

const textSchema = z.string().trim().min(1);
const translatedSchema = z.record(languageSchema, textSchema);
export type Translated = z.infer<typeof translatedSchema>;

const entrySchema = z
  .strictObject({
    // Null withdraws a sourced name that is wrong.
    name: z.partialRecord(languageSchema, textSchema.nullable()),
    phrase: translatedSchema,
    size: z
      .tuple([z.number().positive(), z.number().max(400)])
      .refine(([min, max]) => min <= max, 'write the smaller size first'),
    colours: z.array(colourSchema),
    regions: z.array(regionSchema).min(1),
    habitats: z.array(habitatSchema).min(1),
    rarity: z.int().min(1).max(5),
    danger: dangerLevelSchema,
    dangerNote: translatedSchema,
    adultDanger: dangerLevelSchema,
    adultDangerNote: translatedSchema,
    behaviour: translatedSchema,
    mark: translatedSchema,
    look: textSchema,
    forms: z.record(textSchema, textSchema),
    larvaLook: textSchema,
    article: z.string().regex(/^Q\d+$/),
  })
  .partial();

/** What a profile file says of one order, family, genus or species. */
export type Entry = z.infer<typeof entrySchema> & {
  /** Finding the line is slow, so it waits until there is a fault to report. */
  locate(): Position;
};

const fileSchema = z.record(z.string(), entrySchema);
export type ProfileFile = z.infer<typeof fileSchema>;

function lineOf(text: string, keys: PropertyKey[]): number {
  const lines = text.split('\n');
  let found = 0;
  for (const [depth, key] of keys.entries()) {
    const start = `${'  '.repeat(depth)}${String(key)}:`;
    const at = lines.findIndex(
      (line, index) => index >= found && line.startsWith(start),
    );
    const leavesParent = lines
      .slice(found + 1, at + 1)
      .some(line => /\S/.test(line.slice(0, depth * 2)));
    if (at < 0 || leavesParent) {
      break;
    }
    found = at;
  }
  return found + 1;
}

function parseYaml(file: string, text: string): unknown {
  try {
    return load(text, {schema: CORE_SCHEMA});
  } catch (error) {
    if (error instanceof YAMLException) {
      throw new CatalogueError({file, line: error.mark.line + 1}, error.reason);
    }
    throw error;
  }
}

export function parseProfileFile(file: string, text: string): ProfileFile {
  const parsed = fileSchema.safeParse(parseYaml(file, text) ?? {});
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    const unknownKeys = issue.code === 'unrecognized_keys' ? issue.keys : [];
    throw new CatalogueError(
      {file, line: lineOf(text, [...issue.path, ...unknownKeys])},
      `${issue.path.join(' > ') || 'the file'}: ${issue.message}`,
    );
  }
  return parsed.data;
}

export function positionOf(
  taxon: string,
  file: string,
  text: string,
): Position {
  return {file, line: lineOf(text, [taxon])};
}

export function parseEntries(file: string, text: string): [string, Entry][] {
  return Object.entries(parseProfileFile(file, text)).map(([taxon, entry]) => [
    taxon,
    {...entry, locate: () => positionOf(taxon, file, text)},
  ]);
}
