import compress from '@fastify/compress';
import serveStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {SIGN_IN_PATH} from '../../contract';

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

export async function webApp(
  app: FastifyInstance,
  {folder}: {folder: string},
): Promise<void> {
  await app.register(compress, {globalDecompression: false});
  await app.register(serveStatic, {
    root: folder,
    cacheControl: false,
    // With a wildcard route, every unknown API path would go to the disk.
    wildcard: false,
  });
  app.addHook('onSend', async ({routeOptions}, reply) => {
    reply.header(
      'cache-control',
      reply.statusCode < 400 && HASHED_NAME.test(routeOptions.url ?? '')
        ? 'public, max-age=31536000, immutable'
        : 'no-cache',
    );
  });
  app.get(`/${SIGN_IN_PATH}`, {schema: {hide: true}}, (_request, reply) =>
    reply.sendFile('index.html'),
  );
}
