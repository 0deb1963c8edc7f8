import type {z} from 'zod';
import {isLoopback, isPrivate} from './hosts';
import type {serverVariables} from './variables';

/** Stops a start that would open the server to others in an unsafe way. */
export function refuseUnsafeExposure(
  server: z.infer<typeof serverVariables>,
  publicHost: string,
): void {
  const exposedBy = [
    !isLoopback(server.HOST) && 'HOST',
    !isLoopback(publicHost) && 'PUBLIC_URL',
    server.TRUST_PROXY && 'TRUST_PROXY',
  ].find(Boolean);
  if (exposedBy && !server.SMTP_URL) {
    throw new Error(
      `SMTP_URL: must be set, because ${exposedBy} opens the server to other ` +
        'machines. Without mail, sign-in codes go to this terminal, which is ' +
        'safe only on loopback.',
    );
  }
  if (exposedBy && !server.PUBLIC_URL) {
    throw new Error(
      'PUBLIC_URL: must be set to the address that people open, because ' +
        'sign-in links are made from it.',
    );
  }
  if (
    server.PUBLIC_URL?.startsWith('http:') &&
    !isPrivate(publicHost) &&
    !server.ALLOW_PUBLIC_HTTP
  ) {
    throw new Error(
      'PUBLIC_URL: must start with https://, or tokens and photos would cross ' +
        'the internet in the clear. If this address is reachable only on your ' +
        'own network, set ALLOW_PUBLIC_HTTP=true.',
    );
  }
}
