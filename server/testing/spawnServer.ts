import {packagePath} from '../packageRoot';
import {serverVariables} from '../settings/variables';
import {type NodeProcess, startNode} from './nodeProcess';
import {createStorage, type Environment, type Storage} from './storage';
import {waitFor} from './waitFor';

/** The first start downloads and prepares the model. */
const START_TIMEOUT_MS = 20 * 60_000;

export interface ServerProcess
  extends
    Omit<NodeProcess, 'announced'>,
    Pick<Storage, 'dataDir' | 'storedPhotos'> {
  url: string;
  /** Takes the oldest code that the terminal shows, waiting if need be. */
  nextCode(): Promise<{code: string; link: string}>;
  /** Ends it gracefully, and removes its storage unless that was passed in. */
  stop(): Promise<void>;
}

/** A developer's own settings must never point a test at real data. */
function withoutServerSettings(): NodeJS.ProcessEnv {
  const isSetting = (name: string) =>
    name in serverVariables.shape || /^(S3|OIDC)_/.test(name);
  const env = {...process.env};
  for (const name of Object.keys(env).filter(isSetting)) {
    delete env[name];
  }
  return env;
}

/** Runs the built `dist/cli.js serve` on a free port, until it can identify. */
export async function spawnServer(
  env: Environment = {},
  sharedStorage?: Storage,
): Promise<ServerProcess> {
  const storage = sharedStorage ?? (await createStorage());
  const {announced, ...node} = startNode(
    [packagePath('dist', 'cli.js'), 'serve'],
    {
      ...withoutServerSettings(),
      MODEL: process.env.MODEL ?? 'siglip-2',
      PORT: '0',
      ...storage.env,
      ...env,
    },
  );
  async function stop(): Promise<void> {
    await node.kill();
    if (!sharedStorage) {
      await storage.remove();
    }
  }
  const url = await announced(/is ready at (\S+)\n/, START_TIMEOUT_MS).catch(
    async (error: unknown) => {
      await stop();
      throw error;
    },
  );

  let codesTaken = 0;
  return {
    ...node,
    url,
    dataDir: storage.dataDir,
    storedPhotos: storage.storedPhotos,
    async nextCode() {
      const index = codesTaken++;
      const [, code, link] = await waitFor(
        'a code in the terminal',
        () => [...node.output().matchAll(/Code: (\d+)\nLink: (\S+)\n/g)][index],
      );
      return {code, link};
    },
    stop,
  };
}
