import type {Dialect} from 'kysely';

export interface Engine {
  dialect: Dialect;
  /** Clears deleted rows from the files, where that is the server's job. */
  eraseDeletedRows?(): void;
}
