import type {FastifyBaseLogger} from 'fastify';
import {MINUTE} from './durations';
import type {Services} from './services';

/** Far longer than any write to the photo store can take. */
const UPLOAD_ABANDONED_AFTER = 5 * MINUTE;

/** Removes what has expired or was left half done. Any replica may run it. */
export async function sweep(services: Services): Promise<void> {
  await services.emailSignIn.sweep();
  await services.limits.sweep(services.db);
  await services.sessions.sweep();
  await services.accountDeletion.sweep();
  await services.photos.sweep(Date.now() - UPLOAD_ABANDONED_AFTER);
  await services.photos.measureOlder();
}

/** Sweeps now and every minute. Returns the function that stops it. */
export function startSweeper(
  services: Services,
  log: FastifyBaseLogger,
): () => Promise<void> {
  let running: Promise<void> | undefined;
  const run = (): void => {
    running ??= sweep(services)
      .catch((err: unknown) => log.error({err}, 'sweep_failed'))
      .finally(() => (running = undefined));
  };
  const timer = setInterval(run, MINUTE);
  run();
  return async () => {
    clearInterval(timer);
    await running;
  };
}
