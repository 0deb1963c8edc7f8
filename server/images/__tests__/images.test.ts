import fc from 'fast-check';
import sharp from 'sharp';
import {cleanJpeg, squarePixels, UnreadablePhotoError} from '..';
import {spanBetweenBars} from '../bars';
import {claimingSize, meanGap, sample, VARIANTS} from '../testing/photos';

const pixelsOf = (photo: Buffer) =>
  squarePixels(photo, {side: 224, kernel: 'linear'});
const ladybird = sample('ladybird');

test.each(VARIANTS)(
  '%s gives the plain photo’s pixels, stored or not',
  async (name, make) => {
    const photo = await make();
    const [pixels, plain, stored] = await Promise.all([
      pixelsOf(photo),
      pixelsOf(ladybird),
      cleanJpeg(photo),
    ]);
    // Printing inks cannot hold a bright green, and bars are cut to within a line.
    expect(meanGap(pixels, plain)).toBeLessThan(
      /CMYK|bars/.test(name) ? 14 : 2,
    );
    expect((await pixelsOf(stored)).equals(pixels)).toBe(true);
    expect((await cleanJpeg(stored)).equals(stored)).toBe(true);
    const {width, height, exif, icc} = await sharp(stored).metadata();
    expect([Math.max(width, height) <= 1600, exif, icc]).toEqual([
      true,
      undefined,
      undefined,
    ]);
  },
);

test('nothing but the picture survives cleaning', async () => {
  const tagged = await sharp(ladybird)
    .withExif({IFD0: {Artist: 'SECRET'}})
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/">SECRET</x:xmpmeta>')
    .toBuffer();
  const comment = Buffer.from('\xff\xfe\x00\x08SECRET', 'latin1');
  const photo = Buffer.concat([
    tagged.subarray(0, 2),
    comment,
    tagged.subarray(2),
    Buffer.from('SECRET'),
  ]);
  expect((await cleanJpeg(photo)).includes('SECRET')).toBe(false);
});

test('what is transparent becomes white', async () => {
  const clear = await sharp(ladybird).ensureAlpha(0).png().toBuffer();
  expect(new Set(await pixelsOf(clear))).toEqual(new Set([255]));
});

test('a grey photo still has three channels', async () => {
  const grey = await sharp(ladybird).toColourspace('b-w').toBuffer();
  expect(await pixelsOf(grey)).toHaveLength(224 * 224 * 3);
});

test.each(['hornet', 'mantis', 'moth'])(
  'the paper round the %s is no bar',
  async name => {
    const pixels = await pixelsOf(sample(name));
    expect(spanBetweenBars(pixels, 224, 'rows')).toBeUndefined();
    expect(pixels[0]).toBeGreaterThan(250);
  },
);

test.each([
  ['empty', Buffer.alloc(0)],
  ['not a photo', Buffer.from('Dear diary')],
  ['SVG', Buffer.from('<?xml version="1.0"?>\n<svg width="9" height="9"/>')],
  ['damaged', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
  ['cut off', ladybird.subarray(0, ladybird.length / 2)],
  ['900 megapixels, and the limit is 210', claimingSize(30_000)],
])('a refusal says "%s"', async (cause, bytes) => {
  await expect(cleanJpeg(bytes)).rejects.toThrow(cause);
  await expect(pixelsOf(bytes)).rejects.toThrow(UnreadablePhotoError);
});

test('a damaged photo is either refused plainly or stored readable', async () => {
  const hornet = sample('hornet');
  const changes = fc.array(fc.tuple(fc.nat(700), fc.nat(255)), {maxLength: 4});
  await fc.assert(
    fc.asyncProperty(changes, async edits => {
      const bytes = Buffer.from(hornet);
      edits.forEach(([at, value]) => (bytes[at] = value));
      const stored = await cleanJpeg(bytes).catch((error: Error) => error);
      return Buffer.isBuffer(stored)
        ? (await pixelsOf(stored)).length === 224 * 224 * 3
        : stored instanceof UnreadablePhotoError;
    }),
    {seed: 1, numRuns: 60},
  );
});
