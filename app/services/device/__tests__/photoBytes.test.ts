import fc from 'fast-check';
import {fingerprintOf} from '../photos/fingerprint';
import {originOf} from '../photos/origin';
import {fitWithin} from '../photos/picture';
import {heic} from '../../../../server/images/testing/photos';
import {quartered, SYDNEY, TAKEN_AT, takenInSydney} from '../testing/photos';

const SEEDED = {seed: 1, numRuns: 200};
const NOW = new Date('2027-01-06T12:00Z');
const origin = (file: Uint8Array) => originOf(new Uint8Array(file), NOW);

const withXmp = (attributes: string) =>
  quartered().withXmp(
    `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"><rdf:Description xmlns:xmp="http://ns.adobe.com/xap/1.0/" xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" ${attributes}/></rdf:RDF></x:xmpmeta>`,
  );

describe('originOf', () => {
  it.each(['jpeg', 'webp', 'png', 'avif'] as const)('reads %s', async type => {
    const {takenAt, place} = origin(
      await takenInSydney().toFormat(type).toBuffer(),
    );
    expect(takenAt).toBe(TAKEN_AT);
    expect(place?.lat).toBeCloseTo(SYDNEY.lat);
    expect(place?.lng).toBeCloseTo(SYDNEY.lng);
  });

  it('reads a date without an offset as local time', async () => {
    const IFD2 = {DateTimeOriginal: '2024:06:01 14:30:00'};
    const file = await quartered().withExif({IFD2}).jpeg().toBuffer();
    expect(origin(file).takenAt).toBe(
      new Date(2024, 5, 1, 14, 30).toISOString(),
    );
  });

  it('keeps the date of where it was taken, when it is tomorrow in UTC', async () => {
    const IFD2 = {
      DateTimeOriginal: '2026:04:10 21:25:00',
      OffsetTimeOriginal: '-05:00',
    };
    expect(
      origin(await quartered().withExif({IFD2}).jpeg().toBuffer()),
    ).toEqual({
      takenAt: '2026-04-11T02:25:00.000Z',
      takenOn: '2026-04-10',
    });
  });

  it('reads an iPhone’s HEIC', () => {
    expect(origin(heic('iphone')).takenOn).toBe('2026-04-10');
  });

  it.each([
    'xmp:CreateDate="2022-07-15T14:30:00"',
    'xmp:CreateDate="2022-07-15T23:30:00.25-07:00"',
    'xmp:CreateDate="2022-07-15T00:10Z"',
    'xmp:CreateDate="2024-01-01" photoshop:DateCreated="2022-07-15"',
  ])('reads %s from XMP', async attributes => {
    const file = await withXmp(attributes).jpeg().toBuffer();
    expect(origin(file).takenOn).toBe('2022-07-15');
  });

  it.each(['2099:01:01', '2027:01:09', '1970:01:01', '2024:02:31'])(
    'does not believe %s',
    async day => {
      const IFD2 = {DateTimeOriginal: `${day} 00:00:01`};
      const file = await quartered().withExif({IFD2}).jpeg().toBuffer();
      expect(origin(file)).toEqual({});
    },
  );

  it('ignores a date and a place of zeros', async () => {
    const file = await quartered()
      .withExif({
        IFD2: {DateTimeOriginal: '0000:00:00 00:00:00'},
        IFD3: {
          GPSLatitudeRef: 'N',
          GPSLatitude: '0/1 0/1 0/1',
          GPSLongitudeRef: 'E',
          GPSLongitude: '0/1 0/1 0/1',
        },
      })
      .jpeg()
      .toBuffer();
    expect(origin(file)).toEqual({});
  });

  it('gives a real place or none, however the metadata is damaged', async () => {
    const file = await takenInSydney().jpeg().toBuffer();
    const damage = fc.array(fc.tuple(fc.nat(400), fc.nat(255)));
    fc.assert(
      fc.property(damage, changes => {
        const damaged = new Uint8Array(file);
        changes.forEach(([at, value]) => (damaged[at] = value));
        const {place = SYDNEY} = originOf(damaged, NOW);
        return Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180;
      }),
      SEEDED,
    );
  });
});

it('gives a file the same fingerprint twice, and another file another', () => {
  const files = fc.uint8Array({minLength: 1, maxLength: 3000, size: 'max'});
  fc.assert(
    fc.property(files, fc.nat(), (file, place) => {
      const changed = file.slice();
      changed[place % file.length] += 1;
      expect(fingerprintOf(file.slice())).toBe(fingerprintOf(file));
      expect(fingerprintOf(changed)).not.toBe(fingerprintOf(file));
    }),
    SEEDED,
  );
});

it('fits any size to the long side without enlarging it', () => {
  const side = fc.integer({min: 1, max: 20_000});
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = fitWithin({width, height}, 1600);
      expect(Math.max(fitted.width, fitted.height)).toBe(
        Math.min(1600, Math.max(width, height)),
      );
      expect(Math.min(fitted.width, fitted.height)).toBeGreaterThan(0);
    }),
    SEEDED,
  );
});
