import type {Db} from '../database';
import type {Delivery} from './delivery';
import type {EmailSignIn} from './EmailSignIn';
import type {Sessions} from './Sessions';
import type {SocialSignIn} from './SocialSignIn';

export interface AuthServices {
  db: Db;
  delivery: Delivery;
  emailSignIn: EmailSignIn;
  /** Known only once the server listens, where the system picks the port. */
  publicUrl(): string;
  sessions: Sessions;
  socialSignIn: SocialSignIn;
}
