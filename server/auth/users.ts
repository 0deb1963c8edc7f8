import {randomUUID} from 'node:crypto';
import type {Db} from '../database';
import {HttpError, unauthorised} from '../http/HttpError';

export interface User {
  id: string;
  email: string;
  createdAt: number;
}

/** Who an OpenID provider says that someone is. */
export interface Identity {
  issuer: string;
  subject: string;
  verifiedEmail?: string;
}

/** The first sign-in of an address makes its account. */
export async function userWithEmail(db: Db, email: string): Promise<User> {
  const user = await db
    .insertInto('users')
    .values({id: randomUUID(), email, createdAt: Date.now()})
    .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
    .returning(['id', 'createdAt'])
    .executeTakeFirstOrThrow();
  return {...user, email};
}

export async function userWithIdentity(
  db: Db,
  {issuer, subject, verifiedEmail}: Identity,
): Promise<User> {
  const known = await db
    .selectFrom('identities')
    .innerJoin('users', 'users.id', 'identities.userId')
    .select(['id', 'email', 'createdAt'])
    .where('issuer', '=', issuer)
    .where('subject', '=', subject)
    .$narrowType<{email: string}>()
    .executeTakeFirst();
  if (known) {
    return known;
  }
  // Not even a new account: the address's real owner would later sign in to it.
  if (!verifiedEmail) {
    throw new HttpError(
      403,
      'email_not_verified',
      'The provider has not verified your email address. Sign in by email.',
    );
  }
  return db.transaction().execute(async transaction => {
    const user = await userWithEmail(transaction, verifiedEmail);
    await transaction
      .insertInto('identities')
      .values({issuer, subject, userId: user.id})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return user;
  });
}

/**
 * Holds off the account's deletion until the transaction ends, or throws if it
 * has begun. A write, because SQLite has no `for update`.
 */
export async function lockOpenAccount(db: Db, userId: string): Promise<void> {
  await db
    .updateTable('users')
    .set(({ref}) => ({createdAt: ref('createdAt')}))
    .where('id', '=', userId)
    .where('email', 'is not', null)
    .returning('id')
    .executeTakeFirstOrThrow(unauthorised);
}
