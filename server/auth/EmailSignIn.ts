import {randomInt} from 'node:crypto';
import {EncryptJWT, jwtDecrypt} from 'jose';
import type {Db} from '../database';
import {DAY, MINUTE} from '../durations';
import {HttpError} from '../http/HttpError';
import {type Keys, randomToken} from './Keys';
import type {Limit, Limits} from './Limits';

export const CODE_MINUTES = 15;
const LIFETIME = CODE_MINUTES * MINUTE;

/** An address gets these wrong guesses, and one more for each mail it asked for. */
const SPARE_GUESSES = 4;

const LIMITS = {
  // No longer than a link lives, so whoever uses it up for someone else has
  // also sent them a link that works.
  mailsToAddress: {name: 'mails-to', max: 60, window: LIFETIME},
  mailsFromClient: {name: 'mails-from', max: 600, window: LIFETIME},
  mailsToAddressFromClient: {name: 'mails-pair', max: 300, window: DAY},
  codesFromClient: {name: 'codes-from', max: 2000, window: LIFETIME},
  // A guess is tried against every open code, so it costs one chance in a
  // million for each. These cap a guesser's odds however many codes there are.
  chancesAtAddress: {name: 'chances-at', max: 400, window: DAY},
  chancesOfClient: {name: 'chances-of', max: 3000, window: DAY},
} satisfies Record<string, Limit>;

export interface SignInSecrets {
  code: string;
  token: string;
}

function wrongOrSpent(): HttpError {
  return new HttpError(
    401,
    'invalid_code',
    'This code or link is wrong, used or too old. Ask for a new one.',
  );
}

/** Proves that someone can read the mail of an address. */
export class EmailSignIn {
  constructor(
    private readonly db: Db,
    private readonly keys: Keys,
    private readonly limits: Limits,
  ) {}

  /** Earlier codes stay valid: a class asks for thirty with one address. */
  async open(email: string, client: string): Promise<SignInSecrets> {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    // The link carries the address, so none is stored before it is proven.
    const token = await new EncryptJWT({email, jti: randomToken()})
      .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
      .encrypt(this.keys.for('link'));
    await this.db.transaction().execute(async db => {
      const pair = `${email} ${client}`;
      await this.limits.spend(db, LIMITS.mailsToAddress, email);
      await this.limits.spend(db, LIMITS.mailsToAddressFromClient, pair);
      await this.limits.spend(db, LIMITS.mailsFromClient, client);
      await db
        .insertInto('signInRequests')
        .values({
          tokenHash: this.keys.hash('link', token),
          emailHash: this.keys.hash('email', email),
          codeHash: this.keys.hash('code', email, code),
          wrongGuesses: 0,
          state: 'open',
          expiresAt: Date.now() + LIFETIME,
        })
        .execute();
    });
    return {code, token};
  }

  /** Resolves to the address that the link was sent to. */
  async redeemLink(token: string): Promise<string> {
    if (!(await this.spend(this.db, this.keys.hash('link', token)))) {
      throw wrongOrSpent();
    }
    const link = await jwtDecrypt<{email: string}>(
      token,
      this.keys.for('link'),
    );
    return link.payload.email;
  }

  async redeemCode(email: string, code: string, client: string): Promise<void> {
    const redeemed = await this.db.transaction().execute(async db => {
      // Costs nothing, but makes guesses at one address run one at a time.
      await this.limits.spend(db, LIMITS.chancesAtAddress, email, 0);
      await this.limits.spend(db, LIMITS.codesFromClient, client);
      const requests = await db
        .selectFrom('signInRequests')
        .select(['tokenHash', 'codeHash', 'state'])
        .where('emailHash', '=', this.keys.hash('email', email))
        .where('expiresAt', '>', Date.now())
        .execute();
      const open = requests.filter(({state}) => state === 'open');
      const charge = async (chances: number): Promise<void> => {
        await this.limits.spend(db, LIMITS.chancesAtAddress, email, chances);
        await this.limits.spend(db, LIMITS.chancesOfClient, client, chances);
      };

      // Charged before the comparison, so that a refusal says nothing of it.
      await charge(open.length);
      const codeHash = this.keys.hash('code', email, code);
      const match = [...open, ...requests].find(
        request => request.codeHash === codeHash,
      );
      if (!match) {
        await this.countWrongGuess(db, open, requests.length);
        return false;
      }
      // Also for a spent code: two pupils who pick the same one are not guessing.
      await charge(-open.length);
      return match.state === 'open' && this.spend(db, match.tokenHash);
    });
    if (!redeemed) {
      throw wrongOrSpent();
    }
  }

  async sweep(): Promise<void> {
    await this.db
      .deleteFrom('signInRequests')
      .where('expiresAt', '<=', Date.now())
      .execute();
  }

  private async countWrongGuess(
    db: Db,
    open: {tokenHash: string}[],
    mailsAskedFor: number,
  ): Promise<void> {
    if (open.length === 0) {
      return;
    }
    const update = db
      .updateTable('signInRequests')
      .where('state', '=', 'open')
      .where(
        'tokenHash',
        'in',
        open.map(({tokenHash}) => tokenHash),
      );
    await update
      .set(is => ({wrongGuesses: is('wrongGuesses', '+', 1)}))
      .execute();
    await update
      .set({state: 'link-only'})
      .where('wrongGuesses', '>=', SPARE_GUESSES + mailsAskedFor)
      .execute();
  }

  private async spend(db: Db, tokenHash: string): Promise<boolean> {
    const {numUpdatedRows} = await db
      .updateTable('signInRequests')
      .set({state: 'spent'})
      .where('tokenHash', '=', tokenHash)
      .where('state', '<>', 'spent')
      .where('expiresAt', '>', Date.now())
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }
}
