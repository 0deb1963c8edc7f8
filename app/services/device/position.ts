import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {Place} from '../../../contract';

const ASK_AGAIN_MS = 1000;

// Geolocation can't check a permission without asking, and on iOS its request
// never answers a second time. So permissions go through another library.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  enableBackgroundLocationUpdates: false,
  authorizationLevel: 'whenInUse',
  locationProvider: 'android',
});

function locationPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

// Android's "approximate" grants the coarse permission alone, which will do.
function anyGranted(statuses: Record<string, string>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

export async function requestLocationAccess(): Promise<boolean> {
  return anyGranted(await requestMultiple(locationPermissions()));
}

export async function hasLocationAccess(): Promise<boolean> {
  return anyGranted(await checkMultiple(locationPermissions()));
}

export async function readPosition(options: PositionOptions): Promise<Place> {
  const {maximumAge = 0, timeout = 0} = options;
  const askedAt = Date.now();
  do {
    const {coords, timestamp} = await new Promise<GeolocationResponse>(
      (resolve, reject) =>
        Geolocation.getCurrentPosition(resolve, reject, options),
    );
    // iOS answers first with the last fix that it had, however old. Android
    // stamps a fix by the satellites' clock, which the device's may not match.
    if (Platform.OS !== 'ios' || timestamp >= askedAt - maximumAge) {
      return {lat: coords.latitude, lng: coords.longitude};
    }
    await new Promise(resolve => setTimeout(resolve, ASK_AGAIN_MS));
  } while (Date.now() < askedAt + timeout);
  throw new Error('No fresh position came.');
}
