import {observationsOf} from './collection';
import {byId, type Change, type Ledger} from './ledger';
import type {Removal} from './records';
import {withoutSighting} from './speciesRecords';

function removalsOf(photos: Removal[]): Ledger['removals'] {
  return byId(
    photos.map(({id, photoKey, localPhotoUri}) => ({
      id,
      photoKey,
      localPhotoUri,
    })),
  );
}

export function discardWaiting(ledger: Ledger, id: string): Change {
  const waiting = ledger.waiting[id];
  return waiting
    ? {waiting: {[id]: null}, removals: removalsOf([waiting])}
    : {};
}

export function deleteSpecies(ledger: Ledger, speciesId: string): Change {
  const observations = observationsOf(ledger.observations, speciesId);
  return {
    species: {[speciesId]: null},
    observations: Object.fromEntries(observations.map(({id}) => [id, null])),
    removals: removalsOf(observations),
  };
}

export function deleteObservation(ledger: Ledger, id: string): Change {
  const observation = ledger.observations.find(saved => saved.id === id);
  if (!observation) {
    return {};
  }
  return {
    species: {[observation.speciesId]: withoutSighting(ledger, observation)},
    observations: {[id]: null},
    removals: removalsOf([observation]),
  };
}

/** The server stores a repeated upload once, so two finds can share a key. */
export function isKeyInUse(ledger: Ledger, photoKey: string): boolean {
  return [ledger.waiting, ledger.observations].some(records =>
    Object.values<Removal>(records).some(photo => photo.photoKey === photoKey),
  );
}
