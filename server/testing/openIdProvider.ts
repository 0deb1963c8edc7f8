import path from 'node:path';
import {startNode} from './nodeProcess';
import type {Environment} from './storage';

export interface OpenIdProvider {
  issuer: string;
  /** The settings that give a server the provider `school`, named "School". */
  env: Environment;
  /**
   * Goes through its login page as a browser would. Gives the callback URL,
   * with the answer as its query even where a browser would post it.
   */
  logIn(authorizationUrl: string, form: Environment): Promise<string>;
  stop(): Promise<void>;
}

const MAX_REDIRECTS = 10;

function targetOfForm(html: string): string {
  const fields = [...html.matchAll(/name="(\w+)" value="(.*?)"/g)];
  const query = new URLSearchParams(fields.map(([, ...field]) => field));
  return `${/action="(.*?)"/.exec(html)![1]}?${query}`;
}

/**
 * Its login page has a field "Email" and the buttons "Continue" and "Cancel".
 * Anyone may log in; `unverified:` before an address leaves it unverified,
 * and the name `as-text` has that claim sent as a string.
 */
export async function startOpenIdProvider(
  onlyMode?: 'form_post',
): Promise<OpenIdProvider> {
  const node = startNode([
    path.join(__dirname, 'openIdProviderProcess.mjs'),
    onlyMode ?? '',
  ]);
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
        url = new URL(
          response.headers.get('location') ??
            targetOfForm(await response.text()),
          issuer,
        );
      }
      return url.href;
    },
    async stop() {
      await node.kill();
    },
  };
}
