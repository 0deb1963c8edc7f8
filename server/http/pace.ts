import type {FastifyReply, FastifyRequest} from 'fastify';
import {REQUEST_TIMEOUT_MS, uploadDeadline} from '../../contract';
import {SECOND} from '../durations';
import {refuseOnSocket} from './errorReplies';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Its body may take any time, as long as it keeps coming. */
    isUpload?: boolean;
  }
}

/** Ends a request whose body is too slow. Node's own limit can't vary by route. */
export async function watchPace(
  {raw, socket, headers, routeOptions}: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  if (!headers['content-length'] && !headers['transfer-encoding']) {
    return;
  }
  let deadline = Date.now() + REQUEST_TIMEOUT_MS;
  let {bytesRead} = socket;
  const timer = setInterval(() => {
    if (routeOptions.config.isUpload) {
      const newBytes = socket.bytesRead - bytesRead;
      deadline = uploadDeadline(deadline, newBytes, Date.now());
      bytesRead += newBytes;
    }
    if (raw.complete || socket.destroyed) {
      clearInterval(timer);
    } else if (Date.now() > deadline && reply.sent) {
      socket.destroy();
    } else if (Date.now() > deadline) {
      refuseOnSocket(408, socket);
    }
  }, SECOND).unref();
}
