import {type Kysely, sql} from 'kysely';
import {owner, primary, required} from './columns';

export async function accountsAndPhotos({
  schema,
}: Kysely<unknown>): Promise<void> {
  const statements = [
    schema
      .createTable('secrets')
      .addColumn('name', 'text', primary)
      .addColumn('value', 'text', required),
    schema
      .createTable('users')
      .addColumn('id', 'text', primary)
      .addColumn('email', 'text', column => column.unique())
      .addColumn('created_at', 'bigint', required),
    schema
      .createTable('identities')
      .addColumn('issuer', 'text', required)
      .addColumn('subject', 'text', required)
      .addColumn('user_id', 'text', owner)
      .addPrimaryKeyConstraint('identities_key', ['issuer', 'subject']),
    schema.createIndex('identities_by_user').on('identities').column('user_id'),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', primary)
      .addColumn('user_id', 'text', owner)
      .addColumn('generation', 'integer', required)
      .addColumn('refreshed_at', 'bigint', required),
    schema.createIndex('sessions_by_user').on('sessions').column('user_id'),
    schema.createIndex('sessions_by_age').on('sessions').column('refreshed_at'),
    schema
      .createTable('sign_in_requests')
      .addColumn('token_hash', 'text', primary)
      .addColumn('email_hash', 'text', required)
      .addColumn('code_hash', 'text', required)
      .addColumn('wrong_guesses', 'integer', required)
      .addColumn('state', 'text', required)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createIndex('sign_in_requests_by_email')
      .on('sign_in_requests')
      .column('email_hash'),
    schema
      .createTable('limits')
      .addColumn('key', 'text', primary)
      .addColumn('used', 'integer', required)
      .addColumn('resets_at', 'bigint', required),
    // No foreign key: an upload in flight must stay on record, for the sweep,
    // after its account has gone.
    schema
      .createTable('photos')
      .addColumn('id', 'text', primary)
      .addColumn('user_id', 'text', required)
      .addColumn('key', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('created_at', 'bigint', required),
    schema
      .createIndex('photos_by_user')
      .on('photos')
      .columns(['user_id', 'state', 'key']),
    schema
      .createIndex('photos_unsettled')
      .on('photos')
      .column('state')
      .where(sql.ref('state'), '<>', 'kept'),
  ];
  for (const statement of statements) {
    await statement.execute();
  }
}
