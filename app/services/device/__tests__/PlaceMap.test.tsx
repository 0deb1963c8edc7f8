import {render, screen} from '@testing-library/react-native';
import MapView, {Marker} from 'react-native-maps';
import {HAS_MAP, PlaceMap} from '../PlaceMap';
import {GoogleMap} from '../GoogleMap';

jest.mock('../../../config/maps', () => ({GOOGLE_MAPS_KEY: ''}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({children}: React.PropsWithChildren) => children,
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}));

const props = {place: {lat: 48.858, lng: 2.294}, dark: true, label: 'The spot'};

it('mounts no map without a key', () => {
  render(<PlaceMap {...props} />);
  expect(HAS_MAP).toBe(false);
  expect(screen.toJSON()).toBeNull();
});

it("marks the place on Google's map, in the app's theme", () => {
  render(<GoogleMap {...props} />);
  const coordinate = {latitude: 48.858, longitude: 2.294};
  expect(screen.getByRole('img', {name: 'The spot'})).toBeTruthy();
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    userInterfaceStyle: 'dark',
    region: coordinate,
  });
  expect(screen.UNSAFE_getByType(Marker).props).toEqual({coordinate});
});
