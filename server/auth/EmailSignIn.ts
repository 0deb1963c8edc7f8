import {EncryptJWT, jwtDecrypt} from 'jose';
import type {Db, Tables} from '../database';
import {DAY, MINUTE} from '../durations';
import {HttpError} from '../http/HttpError';
import {type Keys, randomToken} from './Keys';
import type {Limit, Limits} from './Limits';
import {payForMail} from './mailLimits';
import {CODE_MINUTES} from './signInMail';

const LIFETIME = CODE_MINUTES * MINUTE;
/** Further mails repeat a code, so that a class's typo costs little. */
const MOST_DIFFERENT_CODES = 3;

const LIMITS = {
  codesFromClient: {
    name: 'codes-from',
    max: 2000,
    window: LIFETIME,
    pauses: 'codes',
  },
  // A guess is tried against every open code, so it costs one chance in a
  // million for each. These cap a guesser's odds however many codes there are.
  chancesAtAddress: {
    name: 'chances-at',
    max: 400,
    window: DAY,
    pauses: 'codes',
  },
  chancesOfClient: {
    name: 'chances-of',
    max: 3000,
    window: DAY,
    pauses: 'codes',
  },
} satisfies Record<string, Limit>;

/** One mail, which signs in one device. */
type SignInRequest = Tables['signInRequests'];

const isOpen = ({state}: SignInRequest): boolean => state === 'open';

/** Five for one mail, one more for a resend, and five for each pupil of a class. */
function wrongGuessesAllowed(mails: number): number {
  const resends = Math.min(mails, MOST_DIFFERENT_CODES) - 1;
  return resends + 5 * (mails - resends);
}

function openCodes(requests: SignInRequest[]): number {
  return new Set(requests.filter(isOpen).map(({codeHash}) => codeHash)).size;
}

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
    // The link carries the address, so none is stored before it is proven.
    const token = await new EncryptJWT({email, jti: randomToken()})
      .setProtectedHeader({alg: 'dir', enc: 'A256GCM'})
      .encrypt(this.keys.for('link'));
    const tokenHash = this.keys.hash('link', token);
    return this.db.transaction().execute(async db => {
      await payForMail(db, this.limits, email, client);
      const code =
        this.codeToRepeat(email, await this.requestsOf(db, email)) ??
        this.codeOf(tokenHash);
      await db
        .insertInto('signInRequests')
        .values({
          tokenHash,
          emailHash: this.keys.hash('email', email),
          codeHash: this.keys.hash('code', email, code),
          wrongGuesses: 0,
          state: 'open',
          expiresAt: Date.now() + LIFETIME,
        })
        .execute();
      return {code, token};
    });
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
      const requests = await this.requestsOf(db, email);
      const open = requests.filter(isOpen);
      const charge = async (chances: number): Promise<void> => {
        await this.limits.spend(db, LIMITS.chancesAtAddress, email, chances);
        await this.limits.spend(db, LIMITS.chancesOfClient, client, chances);
      };

      // Charged before the comparison, so that a refusal says nothing of it.
      await charge(openCodes(requests));
      const codeHash = this.keys.hash('code', email, code);
      const match = [...open, ...requests].find(
        request => request.codeHash === codeHash,
      );
      if (!match) {
        await this.countWrongGuess(db, open, requests.length);
        return false;
      }
      // Also for a spent code: two pupils who pick the same one are not guessing.
      await charge(-openCodes(requests));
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

  /** The oldest first. */
  private requestsOf(db: Db, email: string): Promise<SignInRequest[]> {
    return db
      .selectFrom('signInRequests')
      .selectAll()
      .where('emailHash', '=', this.keys.hash('email', email))
      .where('expiresAt', '>', Date.now())
      .orderBy('expiresAt')
      .execute();
  }

  /** As random as the link, yet the server can say it again without storing it. */
  private codeOf(tokenHash: string): string {
    const digest = Buffer.from(this.keys.hash('code', tokenHash), 'base64url');
    return String(digest.readUIntBE(0, 6) % 1_000_000).padStart(6, '0');
  }

  /** Never one that has been used, since an onlooker may know that one. */
  private codeToRepeat(
    email: string,
    requests: SignInRequest[],
  ): string | undefined {
    if (openCodes(requests) < MOST_DIFFERENT_CODES) {
      return undefined;
    }
    return requests
      .map(({tokenHash}) => this.codeOf(tokenHash))
      .findLast(code => {
        const hash = this.keys.hash('code', email, code);
        const mails = requests.filter(({codeHash}) => codeHash === hash);
        return mails.length > 0 && mails.every(isOpen);
      });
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
      .where('wrongGuesses', '>=', wrongGuessesAllowed(mailsAskedFor))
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
