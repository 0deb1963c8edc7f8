import type {Generated, Kysely} from 'kysely';
import type {BackupKind} from '../../contract';

type Flag = 0 | 1;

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
    /** Null until it is kept, or until the sweep has measured an older one. */
    bytes: number | null;
    /** Its owner has deleted it, and it stays only while a backup names it. */
    isUnwanted: Generated<Flag>;
  };
  backups: {
    userId: string;
    id: string;
    version: number;
    lastStep: string;
    revision: number;
    finds: number;
    species: number;
    bytes: number;
    isComplete: Flag;
    createdAt: number;
    updatedAt: number;
  };
  backupRecords: {
    userId: string;
    backupId: string;
    /** Its kind and its id. */
    name: string;
    kind: BackupKind;
    /** Differs for each record of a backup, and rises when it is rewritten. */
    revision: number;
    photoKey: string | null;
    json: string;
  };
}

export type Db = Kysely<Tables>;
