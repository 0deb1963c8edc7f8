import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {type Kysely, sql, SqliteAdapter, SqliteDialect} from 'kysely';
import type {Engine} from './Engine';

/** Kysely's own adapter would leave half a migration behind a killed start. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }

  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`update kysely_migration_lock set is_locked = 0`.execute(db);
  }
}

class Dialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrations();
  }
}

export function openSqlite(folder: string): Engine {
  const file = path.join(folder, 'database.sqlite');
  fs.mkdirSync(folder, {recursive: true, mode: 0o700});
  fs.appendFileSync(file, '', {mode: 0o600});
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return {
    dialect: new Dialect({database}),
    eraseDeletedRows: () => database.pragma('wal_checkpoint(TRUNCATE)'),
  };
}
