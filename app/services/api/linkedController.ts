import type {GenericAbortSignal} from 'axios';

export interface LinkedController {
  signal: AbortSignal;
  abort(): void;
  unlink(): void;
}

/** Also aborts when its parent does. React Native has no `AbortSignal.any`. */
export function linkedController(
  parent: GenericAbortSignal | undefined,
): LinkedController {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  if (parent?.aborted) {
    abort();
  }
  parent?.addEventListener?.('abort', abort);
  return {
    signal: controller.signal,
    abort,
    unlink: () => parent?.removeEventListener?.('abort', abort),
  };
}
