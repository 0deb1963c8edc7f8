import {z} from 'zod';
import {languageSchema, sessionSchema} from '../../../contract';
import {themeSchema} from '../../rules/records';
import {keyValue} from '../device/keyValue';
import {decode, encode} from './format';

export interface Slot<Value> {
  read(): Promise<Value | undefined>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

function slot<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
): Slot<z.infer<Schema>> {
  const key = `device/${name}`;
  return {
    read: async () => decode((await keyValue.getMany([key]))[0], schema),
    write: value => keyValue.setMany([[key, encode(value)]]),
    clear: () => keyValue.removeMany([key]),
  };
}

const appearanceSchema = z.object({
  languageCode: languageSchema,
  theme: themeSchema,
});
export type Appearance = z.infer<typeof appearanceSchema>;

const shelvesSchema = z.record(
  z.string(),
  z.object({email: z.string(), shelfId: z.string()}),
);
export type Shelves = z.infer<typeof shelvesSchema>;

const deletionsSchema = z.record(z.string(), z.string().nullable());
/**
 * The deletions that have not finished: by account id, the deletion token, or
 * null once the server has refused it.
 */
export type Deletions = z.infer<typeof deletionsSchema>;

/** What belongs to the device, whoever is signed in. */
export const deviceStorage = {
  appearance: slot('appearance', appearanceSchema),
  session: slot('session', sessionSchema),
  /** Outlives the page that a browser leaves to visit the provider. */
  socialAttempt: slot('socialAttempt', z.string()),
  /** By account id, for everyone who has signed in here. */
  shelves: slot('shelves', shelvesSchema),
  deletions: slot('deletions', deletionsSchema),
  /** The id of the account last used here, if its user left by deleting it. */
  lastDeleted: slot('lastDeleted', z.string()),
};
