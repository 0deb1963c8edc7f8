import {EventEmitter, once} from 'node:events';
import type {FastifyInstance} from 'fastify';
import {HttpError} from './HttpError';

/**
 * Makes `close()` wait for the requests under way and no longer. Node would
 * also wait for each of their kept-alive connections to time out.
 */
export function drainOnClose(app: FastifyInstance): void {
  const events = new EventEmitter();
  let underWay = 0;
  let closing = false;

  app.addHook('onRequest', async (_request, reply) => {
    if (closing) {
      throw new HttpError(503, 'shutting_down', 'The server is stopping.', {
        retryAfterSeconds: 1,
      });
    }
    underWay++;
    reply.raw.once('close', () => {
      if (--underWay === 0) {
        events.emit('idle');
      }
    });
  });

  app.addHook('preClose', async () => {
    closing = true;
    if (underWay > 0) {
      await once(events, 'idle');
    }
  });
}
