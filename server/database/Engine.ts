import type {Dialect} from 'kysely';

export interface Engine {
  dialect: Dialect;
  /** Set when no other server was running on the database at that time. */
  aloneAt?: number;
  /** Clears deleted rows from the files, where that is the server's job. */
  eraseDeletedRows?(): void;
}
