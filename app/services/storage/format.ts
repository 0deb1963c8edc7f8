import type {z} from 'zod';

/** Raise it with a migration in `decode`, and keep the fixture of each one. */
const FORMAT_VERSION = 1;

export function encode(data: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, data});
}

/** Undefined for a value that is absent, damaged or of a later format. */
export function decode<Schema extends z.ZodType>(
  text: string | null,
  schema: Schema,
): z.infer<Schema> | undefined {
  try {
    const {version, data} = JSON.parse(text ?? '');
    return version === FORMAT_VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
