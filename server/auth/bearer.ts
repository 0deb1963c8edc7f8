import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Sessions} from './Sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes behind `requireSignIn`. */
    userId: string;
  }
}

export function bearerOf({headers}: FastifyRequest): string {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ?? '';
}

/** Guards every route of a plugin, before any body is read. */
export function requireSignIn(app: FastifyInstance, sessions: Sessions): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async request => {
    request.userId = await sessions.userOfAccessToken(bearerOf(request));
  });
}
