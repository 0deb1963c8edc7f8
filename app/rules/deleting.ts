import {observationsOf} from './collection';
import {byId, type Change, type Ledger} from './ledger';
import type {Removal} from './records';
import {withoutSighting} from './speciesRecords';

/** A photo is uploaded under its own id, so a lost reply hides no key. */
export function keyOf({id, photoKey}: Removal): string {
  return photoKey || id;
}

function removalsOf(photos: Removal[]): Ledger['removals'] {
  return byId(
    photos.map(photo => ({
      id: photo.id,
      photoKey: keyOf(photo),
      localPhotoUri: photo.localPhotoUri,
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

/** Finds that were uploaded without a key of their own can share one. */
export function isKeyInUse(ledger: Ledger, photoKey: string): boolean {
  return [ledger.waiting, ledger.observations].some(records =>
    Object.values<Removal>(records).some(photo => photo.photoKey === photoKey),
  );
}
