import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Caller} from '../http/Caller';
import type {Sessions} from './Sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    caller: Caller;
  }
}

export function bearerOf({headers}: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Guards every route of a plugin, before any body is read. */
export function requireSignIn(app: FastifyInstance, sessions: Sessions): void {
  app.decorateRequest('caller');
  app.addHook('onRequest', async request => {
    request.caller = await sessions.callerOf(bearerOf(request));
  });
}
