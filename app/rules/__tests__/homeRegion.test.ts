import {regionOfTimeZone} from '../homeRegion';

test.each([
  ['Europe/Paris', 'europe'],
  ['Europe/Kiev', 'europe'],
  ['Iceland', 'europe'],
  ['Europe/Istanbul', 'north-africa-middle-east'],
  ['Atlantic/Canary', 'europe'],
  ['Asia/Tehran', 'north-africa-middle-east'],
  ['Indian/Antananarivo', 'sub-saharan-africa'],
  ['America/Chicago', 'eastern-north-america'],
  ['America/Coral_Harbour', 'eastern-north-america'],
  ['US/Mountain', 'western-north-america'],
  ['America/Tijuana', 'central-america'],
  ['America/Buenos_Aires', 'south-america'],
  ['Asia/Calcutta', 'southern-asia'],
  ['Asia/Hong_Kong', 'southern-asia'],
  ['Asia/Yekaterinburg', 'northern-asia'],
  ['Pacific/Port_Moresby', 'australia'],
  ['Pacific/Truk', 'new-zealand-pacific'],
  ['Pacific/Honolulu', 'new-zealand-pacific'],
  ['UTC', 'anywhere'],
  ['Etc/GMT+5', 'anywhere'],
  ['Europe/Atlantis', 'anywhere'],
])('%s is in %s', (zone, region) => {
  expect(regionOfTimeZone(zone)).toBe(region);
});

test('every zone outside Antarctica has a region', () => {
  const unplaced = Intl.supportedValuesOf('timeZone').filter(
    zone =>
      !/^(Antarctica\/|Etc\/|UTC$)/.test(zone) &&
      regionOfTimeZone(zone) === 'anywhere',
  );
  expect(unplaced).toEqual([]);
});
