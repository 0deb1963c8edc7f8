import {jwtDecode} from 'jwt-decode';
import type {z} from 'zod';
import {type Session, tokensSchema} from '../../../contract';
import {deviceStorage} from '../storage/deviceStorage';
import type {Caller} from './Api';
import {ApiError, hasStatus} from './ApiError';
import type {Send} from './transport';

// A token with less time than this could die during a slow upload.
const EXPIRY_MARGIN_MS = 30_000;

function isAboutToExpire(accessToken: string): boolean {
  const {exp = 0} = jwtDecode(accessToken);
  return exp * 1000 < Date.now() + EXPIRY_MARGIN_MS;
}

async function sessionOf(accountId: string): Promise<Session> {
  const session = await deviceStorage.session.read();
  if (session?.user.id !== accountId) {
    throw new ApiError('signedOut');
  }
  return session;
}

function signedOutIfRefused(error: unknown): never {
  throw hasStatus(error, 401) ? new ApiError('signedOut') : error;
}

/** Adds the bearer header, with one shared refresh and one retry. */
export function withAuthorisation(send: Send): (caller: Caller) => Send {
  const refreshes = new Map<string, Promise<Session>>();

  async function exchange({refreshToken, user}: Session): Promise<Session> {
    const tokens = await send(
      {method: 'POST', url: '/auth/refresh', data: {refreshToken}},
      tokensSchema,
    ).catch(signedOutIfRefused);
    // Read again, so that a sign-out in the meantime is not undone.
    const renewed = {...(await sessionOf(user.id)), ...tokens};
    await deviceStorage.session.write(renewed);
    return renewed;
  }

  async function renew(stale: Session): Promise<Session> {
    const {refreshToken, user} = stale;
    const stored = await sessionOf(user.id);
    if (stored.refreshToken !== refreshToken) {
      return stored;
    }
    const refresh =
      refreshes.get(refreshToken) ??
      exchange(stale).finally(() => refreshes.delete(refreshToken));
    refreshes.set(refreshToken, refresh);
    return refresh;
  }

  return ({accountId, signal}) =>
    async (request, replySchema) => {
      const sendAs = ({
        accessToken,
      }: Session): Promise<z.infer<typeof replySchema>> =>
        send(
          {
            ...request,
            signal,
            headers: {
              ...request.headers,
              Authorization: `Bearer ${accessToken}`,
            },
          },
          replySchema,
        );
      const session = await sessionOf(accountId);
      if (!isAboutToExpire(session.accessToken)) {
        try {
          return await sendAs(session);
        } catch (error) {
          if (!hasStatus(error, 401)) {
            throw error;
          }
        }
      }
      return sendAs(await renew(session)).catch(signedOutIfRefused);
    };
}
