import type {FastifyRequest} from 'fastify';
import {isLoopback} from '../settings';
import {HttpError} from './HttpError';

const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/**
 * Listening on loopback is not enough: a proxy or tunnel on this machine, or a
 * page whose name was rebound to 127.0.0.1, arrives from there too.
 */
export async function refuseRelayed({
  hostname,
  headers,
}: FastifyRequest): Promise<void> {
  if (
    !isLoopback(hostname) ||
    Object.keys(headers).some(name => PROXY_HEADER.test(name))
  ) {
    throw new HttpError(
      403,
      'local_only',
      'Until SMTP_URL is set, this server answers only on localhost, and ' +
        'not through a proxy.',
    );
  }
}
