import {useRef, useState} from 'react';
import {showError} from './errors';

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  busy: boolean;
}

/** Runs one at a time, so a double tap acts once, and reports a failure. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): Action<Args> {
  // A ref as well as state: a second tap can come before the next render.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  return {
    busy,
    run(...args) {
      if (running.current) {
        return;
      }
      running.current = true;
      setBusy(true);
      action(...args)
        .catch(onError)
        .finally(() => {
          running.current = false;
          setBusy(false);
        });
    },
  };
}
