import helmet from '@fastify/helmet';
import Fastify, {type FastifyInstance, LogController} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';
import type {Settings} from '../settings';
import {drainOnClose} from './drain';
import {refuseUnparsed, replyWithError} from './errorReplies';
import {HttpError} from './HttpError';
import {refuseRelayed} from './localOnly';
import {loggerOptions, logRequest, type LogStream} from './logging';
import {describeRoutes} from './openApi';
import {watchPace} from './pace';
import {securityHeaders} from './securityHeaders';
import {watchForUntrustedProxy} from './untrustedProxy';

const MAX_JSON_BYTES = 32 * 1024;

/** An app with everything that routes share, and no route of the product. */
export async function createApp(
  settings: Settings,
  logStream: LogStream,
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    // Draining is a hook, and the limit on plugins would cut it short.
    pluginTimeout: 0,
    forceCloseConnections: true,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: refuseUnparsed,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'There is no such route.');
  });
  // Any web page may post plain text to any origin without asking first.
  app.removeContentTypeParser('text/plain');

  await app.register(helmet, securityHeaders(settings.publicUrl));
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onRequest', watchPace);
  drainOnClose(app);
  if (settings.mail) {
    watchForUntrustedProxy(app, settings);
  } else {
    app.addHook('onRequest', refuseRelayed);
  }
  app.addHook('onResponse', logRequest);
  await describeRoutes(app);
  return app;
}
