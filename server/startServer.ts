import {type AddressInfo, isIPv6} from 'node:net';
import type {FastifyBaseLogger} from 'fastify';
import {accountRoutes} from './account/routes';
import {authRoutes} from './auth/routes';
import {backupRoutes} from './backups/routes';
import type {Catalogue} from './catalogue';
import {createApp} from './http/createApp';
import {healthRoute} from './http/healthRoute';
import type {LogStream} from './http/logging';
import {webApp} from './http/webApp';
import type {Identifier} from './identification/Identifier';
import {identifyRoutes} from './identification/routes';
import {photoRoutes} from './photos/routes';
import {blame, openServices, type Services} from './services';
import type {Settings} from './settings';
import {speciesRoutes} from './species/routes';
import {startSweeper} from './sweeper';

export interface ServerOptions {
  settings: Settings;
  catalogue: Catalogue;
  webFolder: string;
  logStream: LogStream;
  print(text: string): void;
}

export interface Server {
  /** Where it listens, which behind a proxy is not its public address. */
  url: string;
  log: FastifyBaseLogger;
  services: Services;
  /** Until then `/health` answers 503 and `/identify` 429. */
  identifyWith(identifier: Identifier): void;
  close(): Promise<void>;
}

/** Does everything that can fail quickly, ahead of the model's slow start. */
export async function startServer({
  settings,
  catalogue,
  webFolder,
  logStream,
  print,
}: ServerOptions): Promise<Server> {
  const {host, port} = settings;
  const app = await createApp(settings, logStream);
  let identifier: Identifier | undefined;
  let url = '';
  const services = await openServices(settings, {
    catalogue,
    print,
    identifier: () => identifier,
    publicUrl: () => settings.publicUrl ?? url,
  });
  const stopSweeper = startSweeper(services, app.log);
  app.addHook('onClose', async () => {
    await stopSweeper();
    services.delivery.close?.();
    await identifier?.close();
    await services.db.destroy();
  });

  app.addHook('onError', async (_request, _reply, error) =>
    services.room.note(error),
  );

  for (const routes of [
    healthRoute,
    authRoutes,
    accountRoutes,
    photoRoutes,
    backupRoutes,
    identifyRoutes,
    speciesRoutes,
  ]) {
    app.register(routes, services);
  }
  app.register(webApp, {folder: webFolder});

  await app.listen({host, port}).catch(async (error: Error) => {
    await app.close();
    blame(`PORT ${port} on HOST ${host}`)(error);
  });
  const bound = app.server.address() as AddressInfo;
  url = `http://${isIPv6(host) ? `[${host}]` : host}:${bound.port}`;
  if (services.aloneAt) {
    // Every upload that was unfinished by then is a dead process's.
    await services.photos
      .sweep(services.aloneAt)
      .catch((err: unknown) => app.log.error({err}, 'sweep_failed'));
  }
  // Only a warning: those who are signed in need no mail.
  services.delivery
    .verify?.()
    .catch((err: unknown) => app.log.warn({err}, 'SMTP_URL does not work'));

  return {
    url,
    log: app.log,
    services,
    identifyWith: ready => (identifier = ready),
    close: () => app.close(),
  };
}
