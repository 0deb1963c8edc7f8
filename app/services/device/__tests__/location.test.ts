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

function answerFrom(
  source: 'gps' | 'network' | 'neither',
  afterMs = 100,
): void {
  getPosition.mockImplementation((found, failed, options) => {
    if (source === (options?.enableHighAccuracy ? 'gps' : 'network')) {
      const coords = {latitude: PLACE.lat, longitude: PLACE.lng};
      setTimeout(
        () => found({coords, timestamp: Date.now()} as never),
        afterMs,
      );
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

afterEach(() => jest.useRealTimers());

it('waits for a fix that takes most of a minute', async () => {
  jest.useFakeTimers();
  answerFrom('gps', 55_000);
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(55_000);
  expect(await place).toEqual(PLACE);
});

it('takes no fix from minutes ago, though iOS offers one', async () => {
  jest.useFakeTimers();
  const stale = {
    coords: {latitude: 1, longitude: 1},
    timestamp: Date.now() - 120_000,
  };
  answerFrom('gps');
  getPosition.mockImplementationOnce(found => found(stale as never));
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(2000);
  expect(await place).toEqual(PLACE);
  expect(getPosition.mock.calls[0][2]?.maximumAge).toBeLessThanOrEqual(15_000);
});

it('drops a fix that comes after the app was suspended', async () => {
  jest.useFakeTimers();
  answerFrom('gps');
  const place = currentPlace();
  jest.setSystemTime(Date.now() + 3_600_000);
  await jest.advanceTimersByTimeAsync(100);
  expect(await place).toBeNull();
});

it('gives up after a minute, even if nothing ever answers', async () => {
  jest.useFakeTimers();
  const place = currentPlace();
  await jest.advanceTimersByTimeAsync(60_000);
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
