import Sqlite from 'better-sqlite3';

export interface Presence {
  /** Set when no other server was present at that time. */
  aloneAt?: number;
  leave(): void;
}

const WAIT_FOR_A_PROBE_MS = 5000;

/**
 * Each running server holds a read lock on an empty database. The system drops
 * it the moment that the process dies, which no lock file with a timeout does.
 */
export function announcePresence(file: string): Presence {
  const lock = new Sqlite(file, {timeout: 0});
  let aloneAt: number | undefined;
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('begin exclusive');
    aloneAt = Date.now();
    lock.exec('rollback');
  } catch (error) {
    if ((error as {code?: string}).code !== 'SQLITE_BUSY') {
      throw error;
    }
  }
  lock.pragma(`busy_timeout = ${WAIT_FOR_A_PROBE_MS}`);
  lock.exec('begin; select count(*) from sqlite_master');
  return {aloneAt, leave: () => lock.close()};
}
