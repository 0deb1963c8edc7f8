import type {SocialStartRequest} from '../../contract';

// Only a debug build can get the fallback: a release without the setting stops.
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_SERVER_URL || 'http://localhost:8080'
).replace(/\/+$/, '');

export const CLIENT: SocialStartRequest['client'] = 'phone';
