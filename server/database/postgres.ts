import {
  CompiledQuery,
  type DatabaseConnection,
  PostgresDialect,
  PostgresDriver,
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
      createDriver: () => new Driver({pool}),
    }),
  };
}
