import {UNDELIVERABLE} from '../../contract';
import {HttpError} from '../http/HttpError';

/** The part of Nodemailer's error that quotes the mail server. */
export interface SmtpFailure {
  command?: string;
  response?: string;
}

const PERMANENT_STATUS = /^5\d\d[ -](?:#?(5\.\d+\.\d+))?/;
/** No such mailbox or domain, bad syntax, moved, takes no mail, or disabled. */
const BAD_ADDRESS_STATUS = /^5\.(1\.(1|2|3|6|10)|2\.1)$/;
const BAD_ADDRESS_WORDS =
  /unknown (user|recipient|mailbox)|(user|recipient|mailbox|is) unknown|no such (user|recipient|mailbox)|(user|recipient|mailbox) (not found|does not exist)|unroutea?ble address/i;
const SENDER_WORDS = /sender|\bfrom\b/i;

/**
 * A relay reports its own troubles at the same step and with the same 550, such
 * as "Relay access denied". So the address is blamed only when the reply does.
 */
function blamesAddress({command, response = ''}: SmtpFailure): boolean {
  const refusal = command === 'RCPT TO' && PERMANENT_STATUS.exec(response);
  const words = response.replace(/\S*@\S*/g, '');
  if (!refusal || SENDER_WORDS.test(words)) {
    return false;
  }
  const [, status] = refusal;
  return status
    ? BAD_ADDRESS_STATUS.test(status)
    : BAD_ADDRESS_WORDS.test(words);
}

export function mailFailure(cause: SmtpFailure): HttpError {
  return blamesAddress(cause)
    ? new HttpError(422, UNDELIVERABLE, 'This address takes no mail.', {cause})
    : new HttpError(502, 'mail_failed', 'The mail could not be sent.', {cause});
}
