import sharp from 'sharp';
import {
  HEIC_HEADER,
  quartered,
  QUARTERS,
  quartersOf,
  storedWithOrientation,
  takenInSydney,
} from './photos';

export type Outcome = {jpeg: Uint8Array} | {error: string; isHeic?: boolean};

/** What `keepPhoto` must do with a file, on a phone and in a browser alike. */
export function keepPhotoCases(keep: (file: Buffer) => Promise<Outcome>): void {
  async function kept(file: Buffer) {
    const outcome = await keep(file);
    if ('error' in outcome) {
      throw new Error(outcome.error);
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

  it.each([
    ['text', async () => Buffer.from('Not a photo')],
    [
      'a cut-off JPEG',
      async () =>
        (await quartered(900, 900).jpeg().toBuffer()).subarray(0, 3000),
    ],
  ])('refuses %s', async (_name, file) => {
    expect(await keep(await file())).toEqual({
      error: 'UnreadablePhotoError',
      isHeic: false,
    });
  });

  it('names HEIC as the cause when it cannot decode it', async () => {
    expect(await keep(HEIC_HEADER)).toEqual({
      error: 'UnreadablePhotoError',
      isHeic: true,
    });
  });
}
