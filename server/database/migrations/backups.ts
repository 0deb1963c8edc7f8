import type {Kysely} from 'kysely';
import {owner, required} from './columns';

export async function backups({schema}: Kysely<unknown>): Promise<void> {
  const statements = [
    schema.alterTable('photos').addColumn('bytes', 'integer'),
    schema
      .alterTable('photos')
      .addColumn('is_unwanted', 'integer', column =>
        column.notNull().defaultTo(0),
      ),
    // Lets the quota be added up without reading any row.
    schema
      .createIndex('photos_by_size')
      .on('photos')
      .columns(['user_id', 'state', 'bytes']),
    schema
      .createIndex('photos_unmeasured')
      .on('photos')
      .column('bytes')
      .where('bytes', 'is', null),
    schema
      .createTable('backups')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('version', 'integer', required)
      .addColumn('last_step', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('finds', 'integer', required)
      .addColumn('species', 'integer', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('is_complete', 'integer', required)
      .addColumn('created_at', 'bigint', required)
      .addColumn('updated_at', 'bigint', required)
      .addPrimaryKeyConstraint('backups_key', ['user_id', 'id']),
    schema
      .createTable('backup_records')
      .addColumn('user_id', 'text', required)
      .addColumn('backup_id', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('kind', 'text', required)
      .addColumn('revision', 'bigint', required)
      .addColumn('photo_key', 'text')
      .addColumn('json', 'text', required)
      .addPrimaryKeyConstraint('backup_records_key', [
        'user_id',
        'backup_id',
        'name',
      ])
      .addForeignKeyConstraint(
        'backup_records_backup',
        ['user_id', 'backup_id'],
        'backups',
        ['user_id', 'id'],
        key => key.onDelete('cascade'),
      ),
    schema
      .createIndex('backup_records_in_order')
      .on('backup_records')
      .columns(['user_id', 'backup_id', 'revision']),
    schema
      .createIndex('backup_records_by_photo')
      .on('backup_records')
      .columns(['user_id', 'photo_key']),
  ];
  for (const statement of statements) {
    await statement.execute();
  }
}
