import type {ColumnDefinitionBuilder as Column} from 'kysely';

export const primary = (column: Column): Column =>
  column.primaryKey().notNull();
export const required = (column: Column): Column => column.notNull();
export const owner = (column: Column): Column =>
  column.notNull().references('users.id');
