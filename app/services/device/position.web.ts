import type {Place} from '../../../contract';

async function permission(): Promise<PermissionState> {
  return (await navigator.permissions.query({name: 'geolocation'})).state;
}

export function requestLocationAccess(): Promise<boolean> {
  // A browser asks only when a position is wanted. The time limit starts after
  // the user's answer, but can also run out before a standing refusal is told.
  return readPosition({timeout: 1, maximumAge: Infinity}).then(
    () => true,
    async (error: GeolocationPositionError) =>
      error.code !== error.PERMISSION_DENIED &&
      (await permission()) !== 'denied',
  );
}

export async function hasLocationAccess(): Promise<boolean> {
  return (await permission()) === 'granted';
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
