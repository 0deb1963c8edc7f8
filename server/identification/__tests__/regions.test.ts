import {regionOf} from '../regions';

test.each([
  ['Paris', 48.86, 2.35, 'europe'],
  ['Tenerife', 28.3, -16.6, 'europe'],
  ['Moscow', 55.75, 37.6, 'europe'],
  ['Novosibirsk', 55, 82.9, 'northern-asia'],
  ['Seattle', 47.6, -122.3, 'western-north-america'],
  ['Toronto', 43.7, -79.4, 'eastern-north-america'],
  ['Honolulu', 21.3, -157.85, 'new-zealand-pacific'],
  ['Mexico City', 19.4, -99.1, 'central-america'],
  ['Cayenne', 4.9, -52.3, 'south-america'],
  ['Tehran', 35.7, 51.4, 'north-africa-middle-east'],
  ['Nairobi', -1.3, 36.8, 'sub-saharan-africa'],
  ['Guangzhou', 23.1, 113.3, 'southern-asia'],
  ['Tokyo', 35.7, 139.7, 'northern-asia'],
  ['Sydney', -33.9, 151.2, 'australia'],
  ['Auckland', -36.85, 174.76, 'new-zealand-pacific'],
  ['the mid-Atlantic', 30, -40, undefined],
])('%s is placed', async (_, lat, lng, region) => {
  expect(await regionOf({lat, lng})).toBe(region);
});
