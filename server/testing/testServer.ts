import {randomBytes, randomUUID} from 'node:crypto';
import path from 'node:path';
import sharp from 'sharp';
import type {Session} from '../../contract';
import {type Catalogue, loadCatalogue} from '../catalogue';
import type {Identifier} from '../identification/Identifier';
import {readSettings} from '../settings';
import {type Server, startServer} from '../startServer';
import {ApiClient} from './ApiClient';
import {type SmtpServer, startSmtpServer} from './smtpServer';
import {createStorage, type Environment, type Storage} from './storage';

export interface TestServer extends Server {
  api: ApiClient;
  storage: Storage;
  smtp: SmtpServer;
  identify: jest.MockedFunction<Identifier['identify']>;
  logs: string[];
  terminal: string[];
  signIn(email?: string): Promise<Session>;
}

interface Options {
  env?: Environment;
  storage?: Storage;
  modelLoaded?: boolean;
}

let catalogue: Catalogue | undefined;
const cleanUps: (() => Promise<void>)[] = [];

export async function stopTestServers(): Promise<void> {
  jest.useRealTimers();
  for (const cleanUp of cleanUps.splice(0).reverse()) {
    await cleanUp();
  }
}

export async function testStorage(): Promise<Storage> {
  const storage = await createStorage();
  cleanUps.push(storage.remove);
  return storage;
}

/** The whole server in this process, real in all but the model. */
export async function startTestServer(
  options: Options = {},
): Promise<TestServer> {
  const storage = options.storage ?? (await testStorage());
  const smtp = await startSmtpServer();
  cleanUps.push(smtp.stop);
  const logs: string[] = [];
  const terminal: string[] = [];
  const server = await startServer({
    settings: readSettings({
      PORT: '0',
      LOG_LEVEL: 'debug',
      ...storage.env,
      ...smtp.env,
      ...options.env,
    }),
    catalogue: (catalogue ??= loadCatalogue()),
    webFolder: path.join(__dirname, 'web'),
    logStream: {write: line => logs.push(line)},
    print: text => terminal.push(text),
  });
  cleanUps.push(server.close);

  const identify: TestServer['identify'] = jest.fn();
  identify.mockResolvedValue({
    isInsect: false,
    confidence: 1,
    lookedLike: null,
  });
  if (options.modelLoaded ?? true) {
    server.identifyWith({
      status: {model: 'test double', standInReason: null},
      identify,
      close: async () => {},
    });
  }
  const api = new ApiClient(server.url);
  return {
    ...server,
    api,
    storage,
    smtp,
    identify,
    logs,
    terminal,
    signIn: (email = newEmail()) =>
      api.signIn(email, () => smtp.nextMail(email)),
  };
}

export function newEmail(): string {
  return `${randomUUID()}@example.org`;
}

/** Noise, so that no two are alike. */
export function newPhoto(): Promise<Buffer> {
  return sharp(randomBytes(96 * 64 * 3), {
    raw: {width: 96, height: 64, channels: 3},
  })
    .jpeg()
    .toBuffer();
}

/** Moves the date alone; sockets and timers run as ever. */
export function advanceClock(ms: number): void {
  jest.useFakeTimers({
    now: Date.now() + ms,
    doNotFake: [
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
      'setTimeout',
      'clearTimeout',
    ],
  });
}
