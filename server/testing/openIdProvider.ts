import path from 'node:path';
import {startNode} from './nodeProcess';
import type {Environment} from './storage';

export interface OpenIdProvider {
  issuer: string;
  /** The settings that give a server the provider `school`, named "School". */
  env: Environment;
  /** Goes through its login page as a browser would. Gives the callback URL. */
  logIn(authorizationUrl: string, form: Environment): Promise<string>;
  stop(): Promise<void>;
}

const MAX_REDIRECTS = 10;

/**
 * Its login page has a field "Email" and the buttons "Continue" and "Cancel".
 * Anyone may log in; `unverified:` before an address leaves it unverified.
 */
export async function startOpenIdProvider(): Promise<OpenIdProvider> {
  const node = startNode([path.join(__dirname, 'openIdProviderProcess.mjs')]);
  const issuer = await node.announced(/Issuer: (\S+)\n/);
  return {
    issuer,
    env: {
      OIDC_SCHOOL_ISSUER: issuer,
      OIDC_SCHOOL_CLIENT_ID: 'insects',
      OIDC_SCHOOL_CLIENT_SECRET: 'insects-secret',
    },
    async logIn(authorizationUrl, form) {
      const cookies: string[] = [];
      let url = new URL(authorizationUrl);
      for (let hop = 0; hop < MAX_REDIRECTS && url.origin === issuer; hop++) {
        const response = await fetch(url, {
          redirect: 'manual',
          headers: {cookie: cookies.join('; ')},
          ...(url.pathname.startsWith('/interaction/') && {
            method: 'POST',
            body: new URLSearchParams(form),
          }),
        });
        cookies.unshift(
          ...response.headers.getSetCookie().map(set => set.split(';')[0]),
        );
        url = new URL(response.headers.get('location')!, issuer);
      }
      return url.href;
    },
    async stop() {
      await node.kill();
    },
  };
}
