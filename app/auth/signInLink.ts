import {APP_SCHEME, SIGN_IN_PATH} from '../../contract';

export interface SignInLink {
  kind: 'token' | 'social';
  value: string;
}

const SIGN_IN_LINK = new RegExp(`/${SIGN_IN_PATH}/?#(token|social)=([^&]+)`);

export function parseSignInLink(url: string): SignInLink | null {
  const [, kind, value] = SIGN_IN_LINK.exec(url) ?? [];
  try {
    return value
      ? {kind: kind as SignInLink['kind'], value: decodeURIComponent(value)}
      : null;
  } catch {
    return null;
  }
}

export function phoneAppLink(token: string): string {
  return `${APP_SCHEME}://${SIGN_IN_PATH}#token=${encodeURIComponent(token)}`;
}
