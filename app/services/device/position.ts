import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type {Place} from '../../../contract';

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

export function readPosition(options: PositionOptions): Promise<Place> {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({coords}) => resolve({lat: coords.latitude, lng: coords.longitude}),
      reject,
      options,
    );
  });
}
