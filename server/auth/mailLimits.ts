import type {Db} from '../database';
import {DAY, MINUTE} from '../durations';
import type {Limit, Limits} from './Limits';
import {CODE_MINUTES} from './signInMail';

// No longer than a link lives, so whoever uses up the limit of someone else's
// address has also sent them a link that works.
const WINDOW = CODE_MINUTES * MINUTE;

function mails(name: string, max: number, window = WINDOW): Limit {
  return {name, max, window, pauses: 'mails'};
}

const TO_ADDRESS = mails('mails-to', 60);
const TO_ADDRESS_FROM_CLIENT = mails('mails-pair', 300, DAY);
const FROM_CLIENT = mails('mails-from', 600);
const TO_MAILBOX = mails('mailbox-to', 150);
const TO_MAILBOX_FROM_CLIENT = mails('mailbox-pair', 600, DAY);
const RESERVE = mails('mails-reserve', 3);

/** The inbox that an address leads to. Gmail also ignores dots. */
export function mailboxOf(email: string): string {
  const [name, domain] = email.replace(/\+[^@]*@/, '@').split('@');
  return ['gmail.com', 'googlemail.com'].includes(domain)
    ? `${name.replaceAll('.', '')}@gmail.com`
    : `${name}@${domain}`;
}

/** Addresses can be made up without end, so only real ones have a reserve. */
async function hasReserve(db: Db, email: string): Promise<boolean> {
  const account = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  return account !== undefined || email === mailboxOf(email);
}

/** Throws a 429 past any limit on mails. Call it in a transaction. */
export async function payForMail(
  db: Db,
  limits: Limits,
  email: string,
  client: string,
): Promise<void> {
  const mailbox = mailboxOf(email);
  await limits.spend(db, TO_ADDRESS, email);
  await limits.spend(db, TO_ADDRESS_FROM_CLIENT, `${email} ${client}`);
  const mailboxIsFlooded =
    (await limits.count(db, TO_MAILBOX, mailbox)) ??
    (await limits.count(db, TO_MAILBOX_FROM_CLIENT, `${mailbox} ${client}`));
  if (mailboxIsFlooded) {
    if (!(await hasReserve(db, email))) {
      throw mailboxIsFlooded;
    }
    await limits.spend(db, RESERVE, email);
  }
  await limits.spend(db, FROM_CLIENT, client);
}
