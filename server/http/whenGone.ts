import type {FastifyReply} from 'fastify';

/** Aborts when the connection closes, or else when the reply has been sent. */
export function whenGone({raw}: FastifyReply): AbortSignal {
  if (raw.destroyed) {
    return AbortSignal.abort();
  }
  const gone = new AbortController();
  raw.once('close', () => gone.abort());
  return gone.signal;
}
