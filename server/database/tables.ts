import type {Kysely} from 'kysely';

/** Times are milliseconds since 1970. */
export interface Tables {
  secrets: {name: string; value: string};
  users: {
    id: string;
    /** Null once the account is closed and only its photos remain to go. */
    email: string | null;
    createdAt: number;
  };
  identities: {issuer: string; subject: string; userId: string};
  sessions: {
    id: string;
    userId: string;
    generation: number;
    refreshedAt: number;
  };
  signInRequests: {
    tokenHash: string;
    emailHash: string;
    codeHash: string;
    wrongGuesses: number;
    /** With `link-only`, too many wrong guesses have ended the code. */
    state: 'open' | 'link-only' | 'spent';
    expiresAt: number;
  };
  limits: {key: string; used: number; resetsAt: number};
  photos: {
    /** Its name in the photo store, never used twice. */
    id: string;
    userId: string;
    key: string;
    state: 'incoming' | 'kept' | 'outgoing';
    createdAt: number;
  };
}

export type Db = Kysely<Tables>;
