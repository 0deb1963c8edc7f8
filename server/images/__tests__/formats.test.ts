import fc from 'fast-check';
import sharp from 'sharp';
import {formatOf} from '../../../contract/images/format';
import {cleanJpeg} from '../cleanJpeg';
import {
  heic,
  meanGap,
  rawYCbCrTiff,
  sample,
  UNUSUAL_FORMATS,
} from '../testing/photos';

const ladybird = sample('ladybird');
const small = (photo: Buffer) =>
  sharp(photo).resize(224, 224, {fit: 'fill'}).raw().toBuffer();

async function expectLadybird(photo: Buffer, tolerance = 2) {
  const clean = await cleanJpeg(photo);
  const gap = meanGap(await small(clean), await small(ladybird));
  expect(gap).toBeLessThan(tolerance);
  const {format, exif, icc} = await sharp(clean).metadata();
  expect([format, exif, icc]).toEqual(['jpeg', undefined, undefined]);
  expect((await cleanJpeg(clean)).equals(clean)).toBe(true);
}

test.each(UNUSUAL_FORMATS)('%s comes out as the JPEG', async (name, make) =>
  // Printing inks cannot hold a bright green.
  expectLadybird(await make(), /CMYK/.test(name) ? 14 : 2),
);

test.each([
  [64, 9248, 6936],
  [108, 12_000, 9000],
  [200, 16_384, 12_288],
])('so does a photo of %i megapixels', async (_, width, height) =>
  expectLadybird(
    await sharp(ladybird)
      .resize(width, height, {fit: 'fill', kernel: 'nearest'})
      .jpeg({optimiseCoding: false})
      .toBuffer(),
    3,
  ),
);

test.each([
  ['HEIC', async () => heic('plain')],
  ['tiled HEIC', async () => heic('iphone')],
  ['TIFF', () => sharp(ladybird).tiff().toBuffer()],
])('a %s that is cut off is refused', async (_, make) => {
  const file = await make();
  await expect(cleanJpeg(file.subarray(0, -2000))).rejects.toThrow('cut off');
});

test('a TIFF that would get false colours is refused by name', async () => {
  await expect(cleanJpeg(await rawYCbCrTiff())).rejects.toThrow('YCbCr');
});

describe.each([
  ['plain', {}],
  ['progressive', {progressive: true}],
])('a %s JPEG', (_, options) => {
  const make = () =>
    sharp(ladybird)
      .resize(300)
      .withExif({IFD0: {Artist: 'A'}})
      .jpeg(options)
      .toBuffer();

  test.each([1, 2])('loses nothing with its last %i bytes', async lost => {
    const jpeg = await make();
    expect(await cleanJpeg(jpeg.subarray(0, -lost))).toEqual(
      await cleanJpeg(jpeg),
    );
  });

  test('is refused wherever its picture is cut, also between scans', async () => {
    const jpeg = await make();
    const lastScan = jpeg.lastIndexOf(Buffer.of(0xff, 0xda));
    await fc.assert(
      fc.asyncProperty(fc.integer({min: 3, max: jpeg.length - 60}), length =>
        expect(cleanJpeg(jpeg.subarray(0, length))).rejects.toThrow('cut off'),
      ),
      {seed: 1, numRuns: 80, examples: [[lastScan]]},
    );
  });
});

test("a thumbnail's end is not taken for the picture's", async () => {
  const thumbnail = Buffer.of(
    0xff,
    0xd8,
    0xff,
    0xe1,
    0,
    6,
    0xff,
    0xd8,
    0xff,
    0xd9,
  );
  const cut = Buffer.concat([thumbnail, ladybird.subarray(2, -5000)]);
  await expect(cleanJpeg(cut)).rejects.toThrow('cut off');
});

test('AVIF is not taken for HEIC', async () => {
  const avif = await sharp(ladybird).resize(32).avif().toBuffer();
  expect(formatOf(avif)).toBe('other');
});
