import {mailFailure} from '../mailFailure';

const codeFor = (response: string, command = 'RCPT TO') =>
  mailFailure({command, response}).code;

test.each([
  '550 5.1.1 <a@b.org>: Recipient address rejected: User unknown in relay recipient table',
  '550-5.1.1 The email account that you tried to reach does not exist.',
  '550 5.1.2 <sender@b.org>: Recipient address rejected: Domain not found',
  '556 5.1.10 Recipient address has null MX',
  '550 Unrouteable address',
  '550 No such user here',
])('the address is to blame for "%s"', response => {
  expect(codeFor(response)).toBe('undeliverable');
});

test.each([
  '554 5.7.1 <a@b.org>: Relay access denied',
  '550 relay not permitted',
  '530 5.7.0 Authentication required',
  '550 5.1.0 <c@d.org>: Sender address rejected: User unknown',
  '553 5.1.8 Domain of sender address does not exist',
  '550 Sender verify failed: unknown user',
  '554 5.7.1 Client host rejected: cannot find your hostname',
  '550 5.4.5 Daily sending quota exceeded',
  '552 5.2.2 Mailbox full',
  '450 4.1.1 User unknown, try later',
  '550 Rejected',
])('and not for "%s"', response => {
  expect(codeFor(response)).toBe('mail_failed');
});

test('nor for a refusal at another step', () => {
  expect(codeFor('550 5.1.1 User unknown', 'MAIL FROM')).toBe('mail_failed');
});
