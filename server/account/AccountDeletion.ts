import type {Database} from '../database';
import type {PhotoLibrary} from '../photos/PhotoLibrary';

export class AccountDeletion {
  constructor(
    private readonly database: Database,
    private readonly photos: PhotoLibrary,
  ) {}

  /**
   * Closes the account, removes its photos, then removes it. Safe to repeat
   * after a failure at any point; it goes by id, which no later account shares.
   * Resolves to false when nothing of it was left.
   */
  async delete(userId: string): Promise<boolean> {
    const {db, eraseDeletedRows} = this.database;
    const existed = await db.transaction().execute(async closing => {
      const {numUpdatedRows} = await closing
        .updateTable('users')
        .set({email: null})
        .where('id', '=', userId)
        .executeTakeFirstOrThrow();
      for (const table of ['sessions', 'identities', 'backups'] as const) {
        await closing.deleteFrom(table).where('userId', '=', userId).execute();
      }
      return numUpdatedRows > 0;
    });
    await this.photos.removeAll(userId);
    await db.deleteFrom('users').where('id', '=', userId).execute();
    eraseDeletedRows?.();
    return existed;
  }

  /** Finishes interrupted deletions, in case their device never asks again. */
  async sweep(): Promise<void> {
    const closed = await this.database.db
      .selectFrom('users')
      .select('id')
      .where('email', 'is', null)
      .execute();
    for (const {id} of closed) {
      await this.delete(id);
    }
  }
}
