import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  type DatabaseConnection,
  type Kysely,
  sql,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import type {Engine} from './Engine';
import {announcePresence, type Presence} from './presence';

/** Kysely's own adapter would leave half a migration behind a killed start. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }

  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`update kysely_migration_lock set is_locked = 0`.execute(db);
  }
}

class Driver extends SqliteDriver {
  constructor(
    private readonly database: Sqlite.Database,
    private readonly presence: Presence,
  ) {
    super({database});
  }

  /** On a full disk SQLite has rolled back, and a second try would hide why. */
  override async rollbackTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    if (this.database.inTransaction) {
      await super.rollbackTransaction(connection);
    }
  }

  override async destroy(): Promise<void> {
    await super.destroy();
    this.presence.leave();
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
  const presence = announcePresence(path.join(folder, 'database.lock'));
  return {
    dialect: Object.assign(new SqliteDialect({database}), {
      createAdapter: () => new AtomicMigrations(),
      createDriver: () => new Driver(database, presence),
    }),
    aloneAt: presence.aloneAt,
    eraseDeletedRows: () => database.pragma('wal_checkpoint(TRUNCATE)'),
  };
}
