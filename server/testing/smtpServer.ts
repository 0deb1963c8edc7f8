import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Environment} from './storage';
import {waitFor} from './waitFor';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  code: string;
  link: string;
}

export interface SmtpServer {
  /** The settings that make a server send its mail here. */
  env: Environment;
  /** The mails that `nextMail` has not yet taken. */
  mails: Mail[];
  /** Takes the oldest mail to this address, waiting for one if need be. */
  nextMail(to: string): Promise<Mail>;
  stop(): Promise<void>;
}

/** By the name before the @: a wrong address, and a fault of the relay. */
const REFUSALS = new Map([
  ['nobody', '5.1.1 User unknown'],
  ['norelay', '5.7.1 Relay access denied'],
]);

export async function startSmtpServer(): Promise<SmtpServer> {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo({address}, _session, done) {
      const refusal = REFUSALS.get(address.split('@')[0]);
      done(refusal ? new Error(`${refusal}: <${address}>`) : undefined);
    },
    async onData(stream, {envelope}, done) {
      const {subject = '', text = '', html} = await simpleParser(stream);
      mails.push({
        to: envelope.rcptTo[0].address,
        subject,
        text,
        html: String(html),
        code: /^\d{6}$/m.exec(text)![0],
        link: /^http\S+/m.exec(text)![0],
      });
      done();
    },
  });
  // A killed server resets its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const {port} = smtp.server.address() as AddressInfo;

  return {
    env: {SMTP_URL: `smtp://127.0.0.1:${port}`},
    mails,
    nextMail: to =>
      waitFor(`a mail to ${to}`, () => {
        const index = mails.findIndex(mail => mail.to === to);
        return index < 0 ? undefined : mails.splice(index, 1)[0];
      }),
    stop: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}
