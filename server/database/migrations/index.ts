import {type Migration, Migrator} from 'kysely';
import type {Db} from '../tables';
import {accountsAndPhotos} from './accountsAndPhotos';
import {backups} from './backups';

/** The last name is the version of the stored format. Only ever append. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-photos': {up: accountsAndPhotos},
  '002-backups': {up: backups},
};

export async function migrate(db: Db): Promise<void> {
  const {error} = await new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  }).migrateToLatest();
  if (error) {
    throw error;
  }
}
