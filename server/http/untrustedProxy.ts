import type {FastifyInstance} from 'fastify';
import {DAY} from '../durations';
import type {Settings} from '../settings';

const CLIENT_HEADERS = ['x-forwarded-for', 'forwarded', 'x-real-ip'];

/** Warns when the clients behind a proxy would all count as one. */
export function watchForUntrustedProxy(
  app: FastifyInstance,
  {publicUrl, trustedProxies}: Settings,
): void {
  const warn = (sign: string): void =>
    app.log.warn(
      `${sign}, so all its users share the sign-in limits of one client. ` +
        "Set TRUST_PROXY to the proxy's address, and have it send X-Forwarded-For.",
    );
  // This server speaks no TLS, so something else must.
  if (publicUrl?.startsWith('https:') && !trustedProxies) {
    warn('PUBLIC_URL is served by a proxy that is not trusted');
  }

  let warnedAt = -Infinity;
  app.addHook('onRequest', async ({headers, ip, socket}) => {
    const isIgnored =
      CLIENT_HEADERS.some(name => name in headers) &&
      ip === socket.remoteAddress &&
      headers['x-forwarded-for'] !== ip;
    // Anyone can send such a header, and must not fill the log with it.
    if (isIgnored && Date.now() > warnedAt + DAY) {
      warnedAt = Date.now();
      warn('A request came through a proxy whose headers are ignored');
    }
  });
}
