import type {Place} from '../../../contract';
import {hasLocationAccess, readPosition} from './position';

export {requestLocationAccess} from './position';

const WAIT_MS = 4000;
const MAX_AGE_MS = 5 * 60_000;

async function locate(): Promise<Place | null> {
  if (!(await hasLocationAccess())) {
    return null;
  }
  // Both are asked: only the network answers indoors, and only GPS in a forest.
  return new Promise(resolve => {
    let unanswered = 2;
    for (const enableHighAccuracy of [true, false]) {
      readPosition({
        enableHighAccuracy,
        timeout: WAIT_MS,
        maximumAge: MAX_AGE_MS,
      }).then(resolve, () => --unanswered === 0 && resolve(null));
    }
  });
}

/** The first position to come within a short wait. Never prompts or rejects. */
export function currentPlace(): Promise<Place | null> {
  return new Promise(resolve => {
    // A browser's own time limit does not run while the page is hidden.
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    locate()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
