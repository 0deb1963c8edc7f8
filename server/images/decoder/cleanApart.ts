import PQueue from 'p-queue';
import workerpool from 'workerpool';
import {SECOND} from '../../durations';
import {packagePath} from '../../packageRoot';
import {UnreadablePhotoError} from '../UnreadablePhotoError';
import {MAX_GIGABYTES, MAX_SECONDS, type Outcome} from './terms';

// Two, so that one slow photo does not hold up everyone else's.
const decoders = new PQueue({concurrency: 2});

async function runDecoder(bytes: Buffer): Promise<Outcome> {
  const pool = workerpool.pool(packagePath('dist', 'decoder.js'), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {serialization: 'advanced', execArgv: []},
  });
  try {
    return await pool.exec('clean', [bytes]).timeout(MAX_SECONDS * SECOND);
  } catch (cause) {
    throw new UnreadablePhotoError(
      `This photo cannot be decoded in ${MAX_GIGABYTES} GB of memory and ` +
        `${MAX_SECONDS} seconds. Use a smaller copy.`,
      {cause},
    );
  } finally {
    await pool.terminate(true);
  }
}

/** In a process of its own, whose crash is not ours and whose memory ends with it. */
export async function cleanApart(bytes: Buffer): Promise<Buffer> {
  const outcome = await decoders.add(() => runDecoder(bytes));
  if ('refusal' in outcome) {
    throw new UnreadablePhotoError(outcome.refusal);
  }
  return Buffer.from(outcome.jpeg);
}
