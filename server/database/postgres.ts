import {
  CompiledQuery,
  type DatabaseConnection,
  type Kysely,
  PostgresAdapter,
  PostgresDialect,
  PostgresDriver,
  sql,
  type TransactionSettings,
} from 'kysely';
import {Pool, TypeOverrides, types as builtIn} from 'pg';
import {SECOND} from '../durations';
import type {Engine} from './Engine';

/**
 * A replica that vanishes must not keep its locks. The limit is set for each
 * transaction, since PgBouncer refuses it as a parameter of the connection.
 */
class Driver extends PostgresDriver {
  override async beginTransaction(
    connection: DatabaseConnection,
    settings: TransactionSettings,
  ): Promise<void> {
    await super.beginTransaction(connection, settings);
    await connection.executeQuery(
      CompiledQuery.raw(
        "set local idle_in_transaction_session_timeout = '10s'",
      ),
    );
  }
}

/** Kysely's own, so that replicas of any version wait for each other. */
const MIGRATION_LOCK = sql.raw('3853314791062309107');

/**
 * Kysely's lock belongs to a session, which PgBouncer shares among clients. This
 * one belongs to the transaction, which the migration then joins and ends.
 */
class Adapter extends PostgresAdapter {
  override async acquireMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`begin`.execute(db);
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(db);
  }

  override async releaseMigrationLock(db: Kysely<unknown>): Promise<void> {
    await sql`rollback`.execute(db);
  }
}

export function openPostgres(url: string): Engine {
  const types = new TypeOverrides();
  types.setTypeParser(builtIn.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10 * SECOND,
  });
  // A broken connection fails its own query and is replaced. Unheard, the
  // event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return {
    dialect: Object.assign(new PostgresDialect({pool}), {
      createAdapter: () => new Adapter(),
      createDriver: () => new Driver({pool}),
    }),
  };
}
