import fs from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type {Database, Db} from '../database';
import type {Settings} from '../settings';
import {syncFolder} from '../syncFolder';
import {randomToken} from './Keys';

export const SECRET_FILE = 'signing-secret';

/** Stands in the database once the secret has a file of its own. */
const MOVED = '';
const SHORTEST_SECRET = 32;

/** Made by whichever server starts first. */
async function storedSecret(db: Db, ifNone: string): Promise<string> {
  const {value} = await db
    .insertInto('secrets')
    .values({name: 'signing', value: ifNone})
    .onConflict(conflict =>
      conflict.column('name').doUpdateSet({name: 'signing'}),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

async function readSecret(file: string): Promise<string | undefined> {
  const text = await fs
    .readFile(file, 'utf8')
    .catch((error: NodeJS.ErrnoException) =>
      error.code === 'ENOENT' ? '' : Promise.reject(error),
    );
  return text.trim().length >= SHORTEST_SECRET ? text.trim() : undefined;
}

/** The file is written first, so a kill at any point loses no secret. */
async function moveToFile(database: Database, file: string): Promise<void> {
  const stored = await database.db
    .selectFrom('secrets')
    .select('value')
    .where('name', '=', 'signing')
    .executeTakeFirst();
  if (stored && stored.value !== MOVED) {
    await writeFileAtomic(file, `${stored.value}\n`, {mode: 0o600});
    await syncFolder(path.dirname(file));
    await database.db
      .updateTable('secrets')
      .set({value: MOVED})
      .where('name', '=', 'signing')
      .execute();
    database.eraseDeletedRows?.();
  }
}

/**
 * Replicas share the secret through PostgreSQL. On SQLite it lies beside the
 * database, so that a copy of the database is not enough to forge tokens.
 */
export async function signingSecret(
  database: Database,
  {databaseUrl, dataDir, signingSecret: given}: Settings,
): Promise<string> {
  if (databaseUrl) {
    return given ?? storedSecret(database.db, randomToken());
  }
  const file = path.join(dataDir, SECRET_FILE);
  if (!given) {
    await storedSecret(
      database.db,
      (await readSecret(file)) ? MOVED : randomToken(),
    );
  }
  await moveToFile(database, file);
  const secret = given ?? (await readSecret(file));
  if (!secret) {
    throw new Error(
      `The signing secret is missing from ${file}. Restore that file. If it ` +
        `is lost, write ${SHORTEST_SECRET} or more random characters there or ` +
        'in SIGNING_SECRET: everyone is signed out, and no data is lost.',
    );
  }
  return secret;
}
