import type {Place} from '../../contract';
import {compareInstants, localDate} from './calendar';
import type {Ledger} from './ledger';
import type {Failure, WaitingObservation} from './records';

const MAX_FAILURES = 3;

/** About 100 m: enough to place a find, too coarse to find a front door. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1000) / 1000;
}

export function coordinatesOf(
  place?: Place | null,
): Pick<WaitingObservation, 'lat' | 'lng'> {
  return place
    ? {lat: roundCoordinate(place.lat), lng: roundCoordinate(place.lng)}
    : {lat: null, lng: null};
}

export interface KeptPhoto {
  id: string;
  localPhotoUri: string;
  takenAt?: string;
  takenOn?: string;
  fingerprint?: string;
  place?: Place | null;
}

export function newWaiting(
  {id, localPhotoUri, takenAt, takenOn, fingerprint, place}: KeptPhoto,
  now: Date,
): WaitingObservation {
  return {
    id,
    localPhotoUri,
    speciesId: null,
    photoKey: '',
    takenAt: new Date(takenAt ?? now).toISOString(),
    takenOn: takenOn ?? localDate(new Date(takenAt ?? now)),
    fingerprint,
    addedAt: now.toISOString(),
    ...coordinatesOf(place),
    confidence: 0,
    status: 'pending',
    failures: 0,
    failure: null,
    reply: null,
  };
}

export function placeOf({
  lat,
  lng,
}: Pick<WaitingObservation, 'lat' | 'lng'>): Place | null {
  return lat === null || lng === null ? null : {lat, lng};
}

/** Only a server's fault can pass, so any other failure is final at once. */
export function afterFailure(
  waiting: WaitingObservation,
  failure: Failure,
): WaitingObservation {
  const failures = waiting.failures + 1;
  const givesUp = failure !== 'server' || failures >= MAX_FAILURES;
  return {
    ...waiting,
    failure,
    failures,
    status: givesUp ? 'failed' : 'pending',
  };
}

export function afterRetry(waiting: WaitingObservation): WaitingObservation {
  return waiting.status === 'failed'
    ? {...waiting, status: 'pending', failures: 0, failure: null}
    : waiting;
}

export function newestFirst(waiting: Ledger['waiting']): WaitingObservation[] {
  return Object.values(waiting).sort((a, b) =>
    compareInstants(b.addedAt, a.addedAt),
  );
}

/** Someone is watching the newest photo; one that fails holds up no other. */
export function nextToSend(
  waiting: Ledger['waiting'],
): WaitingObservation | undefined {
  const pending = newestFirst(waiting).filter(
    ({status}) => status === 'pending',
  );
  const fewestFailures = Math.min(...pending.map(({failures}) => failures));
  return pending.find(({failures}) => failures === fewestFailures);
}
