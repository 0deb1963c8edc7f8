import {createTransport} from 'nodemailer';
import type {SignInOptions} from '../../contract';
import {SECOND} from '../durations';
import {isLoopback, type MailSettings} from '../settings';
import {mailFailure, type SmtpFailure} from './mailFailure';
import {type Invitation, signInMail} from './signInMail';

/** How a code and its link reach the person who asked. */
export interface Delivery {
  kind: SignInOptions['emailDelivery'];
  send(invitation: Invitation): Promise<void>;
  verify?(): Promise<unknown>;
  close?(): void;
}

export function terminalDelivery(print: (text: string) => void): Delivery {
  return {
    kind: 'terminal',
    async send({code, link}) {
      print(`\nTo sign in, type the code or open the link.`);
      print(`Code: ${code}\nLink: ${link}\n`);
    },
  };
}

export function smtpDelivery({smtpUrl, from}: MailSettings): Delivery {
  const url = new URL(smtpUrl);
  const defaults = {
    pool: true,
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  };
  for (const [name, value] of Object.entries(defaults)) {
    url.searchParams.set(name, url.searchParams.get(name) ?? String(value));
  }
  const transport = createTransport(url.href);
  return {
    kind: 'email',
    async send(invitation) {
      await transport
        .sendMail({
          from,
          to: {name: '', address: invitation.email},
          headers: {'Auto-Submitted': 'auto-generated'},
          ...signInMail(invitation),
        })
        .catch((cause: SmtpFailure) => {
          throw mailFailure(cause);
        });
    },
    verify: () => transport.verify(),
    close: () => transport.close(),
  };
}
