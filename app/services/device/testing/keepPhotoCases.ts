import sharp from 'sharp';
import {claimingSize, sample} from '../../../../server/images/testing/photos';
import {
  quartered,
  QUARTERS,
  quartersOf,
  storedWithOrientation,
  takenInSydney,
} from './photos';

export type Outcome = {jpeg: Uint8Array} | {fault: string};

/** What `preparePhoto` must do with a file, on a phone and in a browser alike. */
export function keepPhotoCases(keep: (file: Buffer) => Promise<Outcome>): void {
  async function kept(file: Buffer) {
    const outcome = await keep(file);
    if ('fault' in outcome) {
      throw new Error(outcome.fault);
    }
    return {
      ...(await sharp(outcome.jpeg).metadata()),
      quarters: await quartersOf(outcome.jpeg),
    };
  }

  function distance(actual: number[][], expected: number[][]): number {
    const wanted = expected.flat();
    return Math.max(...actual.flat().map((v, i) => Math.abs(v - wanted[i])));
  }

  it.each([1, 2, 3, 4, 5, 6, 7, 8])('rights orientation %i', async turn => {
    const photo = await kept(await storedWithOrientation(turn));
    expect(photo).toMatchObject({format: 'jpeg', width: 400, height: 200});
    expect(distance(photo.quarters, QUARTERS)).toBeLessThan(12);
  });

  it.each([
    [3000, 2000, 1600, 1067],
    [1000, 3200, 500, 1600],
    [5000, 2, 1600, 1],
    [300, 200, 300, 200],
  ])('keeps %i×%i as %i×%i', async (w, h, width, height) => {
    const photo = await kept(await quartered(w, h).jpeg().toBuffer());
    expect(photo).toMatchObject({width, height});
  });

  it.each([
    ['WebP', () => quartered().webp()],
    ['a progressive JPEG', () => quartered().jpeg({progressive: true})],
    ['a TIFF', () => quartered().tiff({compression: 'lzw'})],
    ['a 16-bit PNG', () => quartered().toColourspace('rgb16').png()],
  ])('turns %s into a JPEG', async (_name, image) => {
    const photo = await kept(await image().toBuffer());
    expect(photo.format).toBe('jpeg');
    expect(distance(photo.quarters, QUARTERS)).toBeLessThan(12);
  });

  it('keeps the hues of a CMYK JPEG', async () => {
    const cmyk = await quartered().withIccProfile('cmyk').jpeg().toBuffer();
    const {quarters, space} = await kept(cmyk);
    const strongest = quarters.map(rgb => rgb.indexOf(Math.max(...rgb)));
    expect([space, ...strongest.slice(0, 3)]).toEqual(['srgb', 0, 1, 2]);
  });

  it('puts transparency on white', async () => {
    const clear = await quartered().ensureAlpha(0).png().toBuffer();
    const {quarters} = await kept(clear);
    expect(Math.min(...quarters.flat())).toBeGreaterThan(250);
  });

  it('drops the date and the place', async () => {
    const photo = await kept(await takenInSydney().jpeg().toBuffer());
    expect(photo.exif).toBeUndefined();
  });

  it('accepts a motion photo, whose video follows the picture', async () => {
    const jpeg = await quartered().jpeg().toBuffer();
    const photo = await kept(Buffer.concat([jpeg, Buffer.alloc(9000, 7)]));
    expect(photo.width).toBe(400);
  });

  describe.each([
    ['plain', {}],
    ['progressive', {progressive: true}],
  ])('a %s JPEG', (_name, options) => {
    const file = () => sharp(sample('ladybird')).jpeg(options).toBuffer();

    it('is the same without its end marker', async () => {
      const whole = await keep(await file());
      expect(whole).toHaveProperty('jpeg');
      expect(await keep((await file()).subarray(0, -2))).toEqual(whole);
    });

    it.each([0.01, 0.5, 0.97])('is refused when cut to %f', async share => {
      const jpeg = await file();
      expect(await keep(jpeg.subarray(0, jpeg.length * share))).toEqual({
        fault: 'unreadable',
      });
    });
  });

  it('refuses text', async () => {
    expect(await keep(Buffer.from('Not a photo'))).toEqual({
      fault: 'unreadable',
    });
  });

  it('refuses a photo past the limit by its header', async () => {
    expect(await keep(claimingSize(30_000))).toEqual({fault: 'tooLarge'});
  });
}
