import {CamelCasePlugin, Kysely} from 'kysely';
import type {Settings} from '../settings';
import type {Engine} from './Engine';
import {migrate} from './migrations';
import {openPostgres} from './postgres';
import {openSqlite} from './sqlite';
import type {Db, Tables} from './tables';

export type {Db, Tables};

export interface Database extends Omit<Engine, 'dialect'> {
  db: Db;
}

export async function openDatabase({
  databaseUrl,
  dataDir,
}: Settings): Promise<Database> {
  const {dialect, ...engine} = databaseUrl
    ? openPostgres(databaseUrl)
    : openSqlite(dataDir);
  const db = new Kysely<Tables>({dialect, plugins: [new CamelCasePlugin()]});
  try {
    await migrate(db.withoutPlugins());
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return {db, ...engine};
}
