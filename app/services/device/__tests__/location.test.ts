import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {currentPlace, requestLocationAccess} from '../location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const PLACE = {lat: 48.858372, lng: 2.294481};
const getPosition = jest.mocked(Geolocation.getCurrentPosition);

function grant(...granted: string[]): void {
  const answer = async (wanted: string[]) =>
    Object.fromEntries(
      wanted.map(name => [name, granted.includes(name) ? 'granted' : 'denied']),
    );
  jest.mocked(checkMultiple).mockImplementation(answer as never);
  jest.mocked(requestMultiple).mockImplementation(answer as never);
}

function answerFrom(source: 'gps' | 'network' | 'neither'): void {
  getPosition.mockImplementation((found, failed, options) => {
    if (source === (options?.enableHighAccuracy ? 'gps' : 'network')) {
      const coords = {latitude: PLACE.lat, longitude: PLACE.lng};
      setTimeout(() => found({coords} as never), 100);
    } else {
      failed?.({code: 2} as never);
    }
  });
}

beforeEach(() => {
  getPosition.mockReset();
  jest.mocked(requestMultiple).mockClear();
  jest.replaceProperty(Platform, 'OS', 'ios');
  grant('ios.permission.LOCATION_WHEN_IN_USE');
});

it.each(['gps', 'network'] as const)(
  'takes a fix from %s alone',
  async from => {
    answerFrom(from);
    expect(await currentPlace()).toEqual(PLACE);
  },
);

it('gives no place without a fix', async () => {
  answerFrom('neither');
  expect(await currentPlace()).toBeNull();
});

it('gives up after a short wait, even if nothing ever answers', async () => {
  jest.useFakeTimers();
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(4000);
  jest.useRealTimers();
  expect(await place).toBeNull();
});

it('never prompts for a place', async () => {
  grant();
  expect(await currentPlace()).toBeNull();
  expect(requestMultiple).not.toHaveBeenCalled();
  expect(getPosition).not.toHaveBeenCalled();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({skipPermissionRequests: true}),
  );
});

it('gives no place when the system fails', async () => {
  jest.mocked(checkMultiple).mockRejectedValue(new Error('No activity'));
  expect(await currentPlace()).toBeNull();
});

it("accepts Android's approximate location, and reports a refusal", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  grant('android.permission.ACCESS_COARSE_LOCATION');
  expect(await requestLocationAccess()).toBe(true);
  grant();
  expect(await requestLocationAccess()).toBe(false);
});
