import type {SocialStartRequest} from '../../contract';

export const SERVER_URL: string = window.location.origin;

export const CLIENT: SocialStartRequest['client'] = 'browser';
