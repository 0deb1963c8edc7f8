import type {Place} from '../../../contract';

export function requestLocationAccess(): Promise<boolean> {
  // A browser asks only when a position is wanted. The time limit starts after
  // the user's answer, and running into it means that the answer was yes.
  return readPosition({timeout: 1, maximumAge: Infinity}).then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
}

export async function hasLocationAccess(): Promise<boolean> {
  const {state} = await navigator.permissions.query({name: 'geolocation'});
  return state === 'granted';
}

export function readPosition(options: PositionOptions): Promise<Place> {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      options,
    );
  });
}
