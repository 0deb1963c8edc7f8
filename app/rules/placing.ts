import type {Place} from '../../contract';
import {type Change, type Ledger, OWN} from './ledger';
import {coordinatesOf} from './waiting';

/** Gives a photo its place, whether it still waits or has been saved by now. */
export function withPlace(
  {user, waiting, observations}: Ledger,
  id: string,
  place: Place,
): Change {
  if (!user[OWN].locationEnabled) {
    return {};
  }
  const placed = coordinatesOf(place);
  if (waiting[id]) {
    return {waiting: {[id]: {...waiting[id], ...placed}}};
  }
  const saved = observations.find(observation => observation.id === id);
  return saved ? {observations: {[id]: {...saved, ...placed}}} : {};
}
