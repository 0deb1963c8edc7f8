import {PostgresDialect} from 'kysely';
import {Pool, TypeOverrides, types as builtIn} from 'pg';
import {SECOND} from '../durations';
import type {Engine} from './Engine';

export function openPostgres(url: string): Engine {
  const types = new TypeOverrides();
  types.setTypeParser(builtIn.builtins.INT8, Number);
  const pool = new Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 10 * SECOND,
    // A replica that vanishes must not keep its locks.
    idle_in_transaction_session_timeout: 10 * SECOND,
  });
  // A broken connection fails its own query and is replaced. Unheard, the
  // event would also end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));
  return {dialect: new PostgresDialect({pool})};
}
