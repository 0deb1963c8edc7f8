import type {Place} from '../../../contract';
import {hasLocationAccess, readPosition} from './position';

export {requestLocationAccess} from './position';

const WAIT_MS = 60_000;
// A walker covers less in this time than the rounding of a place hides.
const MAX_AGE_MS = 15_000;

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

/** The first position to come within a minute. Never prompts or rejects. */
export function currentPlace(): Promise<Place | null> {
  const deadline = Date.now() + WAIT_MS;
  return new Promise(resolve => {
    // A browser's own time limit does not run while the page is hidden.
    const timer = setTimeout(() => resolve(null), WAIT_MS);
    locate()
      // A suspended app's timer stands still, and its user may have travelled.
      .then(place => resolve(Date.now() <= deadline ? place : null))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
