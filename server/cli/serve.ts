import closeWithGrace from 'close-with-grace';
import {loadCatalogue} from '../catalogue';
import {SECOND} from '../durations';
import {startIdentifier} from '../identification';
import {packagePath} from '../packageRoot';
import {readSettings} from '../settings';
import {startServer} from '../startServer';

/** As long as the app waits for an answer. */
const SHUTDOWN_GRACE = 30 * SECOND;

function print(text: string): void {
  process.stdout.write(`${text}\n`);
}

/** Resolves once the server can identify. It then runs until a signal. */
export async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const catalogue = loadCatalogue();
  const server = await startServer({
    settings,
    catalogue,
    webFolder: packagePath('dist', 'web'),
    logStream: process.stderr,
    print,
  });
  const shutdown = closeWithGrace(
    {delay: SHUTDOWN_GRACE, logger: server.log},
    async ({err, signal}) => {
      server.log[err ? 'fatal' : 'info']({err, signal}, 'stopping');
      await server.close();
    },
  );

  try {
    server.identifyWith(await startIdentifier({catalogue}));
  } catch (error) {
    shutdown.uninstall();
    await server.close();
    throw error;
  }

  print(`\nInsect Encyclopedia is ready at ${server.url}`);
  if (settings.publicUrl) {
    print(`Its public address is ${settings.publicUrl}`);
  }
  if (!settings.databaseUrl || !settings.bucket) {
    print(`Data is kept in ${settings.dataDir}`);
  }
  if (!settings.mail) {
    print('No mail server is set, so sign-in codes will appear here.');
  }
}
