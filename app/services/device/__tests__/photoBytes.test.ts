import fc from 'fast-check';
import {formatOf, isCutOff} from '../photos/format';
import {originOf} from '../photos/origin';
import {fitWithin} from '../photos/picture';
import {quartered, SYDNEY, TAKEN_AT, takenInSydney} from '../testing/photos';

const SEEDED = {seed: 1, numRuns: 200};
const origin = (file: Uint8Array) => originOf(new Uint8Array(file));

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
        const {place = SYDNEY} = originOf(damaged);
        return Math.abs(place.lat) <= 90 && Math.abs(place.lng) <= 180;
      }),
      SEEDED,
    );
  });
});

it('sees that a JPEG is cut off, wherever the cut is', async () => {
  const file = await takenInSydney().jpeg().toBuffer();
  expect(isCutOff(file)).toBe(false);
  fc.assert(
    fc.property(fc.integer({min: 2, max: file.length - 1}), length =>
      isCutOff(file.subarray(0, length)),
    ),
    SEEDED,
  );
});

it("does not take a thumbnail's end for the picture's", async () => {
  const file = await quartered().jpeg().toBuffer();
  const header = [0xff, 0xd8, 0xff, 0xe1, 0, 6, 0xff, 0xd8, 0xff, 0xd9];
  const whole = new Uint8Array([...header, ...file.subarray(2)]);
  expect(isCutOff(whole)).toBe(false);
  expect(isCutOff(whole.subarray(0, -50))).toBe(true);
});

it('does not take AVIF for HEIC', async () => {
  expect(formatOf(await quartered().avif().toBuffer())).toBe('other');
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
