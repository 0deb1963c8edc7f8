import fs from 'node:fs';
import sharp, {type Sharp, type TiffOptions} from 'sharp';
import {packagePath} from '../../packageRoot';

export const sampleFile = (name: string): string =>
  packagePath('samples', `${name}.jpg`);
export const sample = (name: string): Buffer =>
  fs.readFileSync(sampleFile(name));

const ladybird = () => sharp(sample('ladybird'));

/** How the pixels lie for each EXIF orientation: mirrored first, then turned. */
const STORED_AS = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

async function screenshot(background: string): Promise<Buffer> {
  const clock = {
    create: {width: 120, height: 40, channels: 3 as const, background: 'grey'},
  };
  return sharp({create: {width: 1040, height: 2250, channels: 3, background}})
    .composite([{input: sample('ladybird')}, {input: clock, left: 60, top: 40}])
    .png()
    .toBuffer();
}

type Variant = [string, () => Promise<Buffer>];

function inEveryOrientation(format: 'jpeg' | 'tiff'): Variant[] {
  return STORED_AS.map(([mirror, angle], at) => [
    `${format} in orientation ${at + 1}`,
    async () =>
      sharp(await ladybird().flop(mirror).png().toBuffer())
        .rotate(angle)
        .withMetadata({orientation: at + 1})
        .toFormat(format, {quality: 95, compression: 'lzw'})
        .toBuffer(),
  ]);
}

/** The ladybird again. `heic/make.py` writes these. */
export const heic = (name: 'plain' | 'iphone'): Buffer =>
  fs.readFileSync(packagePath('server/images/testing/heic', `${name}.heic`));

export function claimingSize(side: number): Buffer {
  const jpeg = sample('ladybird');
  const frame = jpeg.indexOf(Buffer.of(0xff, 0xc0));
  jpeg.writeUInt16BE(side, frame + 5);
  jpeg.writeUInt16BE(side, frame + 7);
  return jpeg;
}

export const meanGap = (pixels: Buffer, wanted: Buffer): number =>
  pixels.reduce((sum, value, at) => sum + Math.abs(value - wanted[at]), 0) /
  wanted.length;

const tiff = (image: Sharp, options?: TiffOptions) =>
  image.tiff({compression: 'deflate', ...options}).toBuffer();

export async function rawYCbCrTiff(): Promise<Buffer> {
  const file = await tiff(ladybird(), {compression: 'none'});
  const colourModel = Buffer.of(6, 1, 3, 0, 1, 0, 0, 0);
  file[file.lastIndexOf(colourModel) + colourModel.length] = 6;
  return file;
}

/** Those that take a decoder of their own. */
export const UNUSUAL_FORMATS: Variant[] = [
  ['a plain HEIC', async () => heic('plain')],
  ['an iPhone’s HEIC', async () => heic('iphone')],
  ...inEveryOrientation('tiff'),
  ['an uncompressed TIFF', () => tiff(ladybird(), {compression: 'none'})],
  [
    'a TIFF of JPEGs',
    () => tiff(ladybird(), {compression: 'jpeg', quality: 85}),
  ],
  ['a tiled TIFF', () => tiff(ladybird(), {tile: true})],
  ['a 16-bit TIFF', () => tiff(ladybird().toColourspace('rgb16'))],
  ['a wide-gamut TIFF', () => tiff(ladybird().withIccProfile('p3'))],
  [
    'a CMYK TIFF',
    () => tiff(ladybird().toColourspace('cmyk').withIccProfile('cmyk')),
  ],
];

/** The ladybird, as people's devices really save photos. */
export const VARIANTS: Variant[] = [
  ...inEveryOrientation('jpeg'),
  [
    'progressive',
    () => ladybird().jpeg({progressive: true, quality: 95}).toBuffer(),
  ],
  [
    'CMYK',
    () =>
      ladybird().toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer(),
  ],
  [
    'wide gamut',
    () => ladybird().withIccProfile('p3').jpeg({quality: 95}).toBuffer(),
  ],
  [
    'PNG with transparency',
    () => ladybird().ensureAlpha(0.99).png().toBuffer(),
  ],
  ['16-bit PNG', () => ladybird().toColourspace('rgb16').png().toBuffer()],
  ['WebP', () => ladybird().webp({quality: 95}).toBuffer()],
  [
    '50 megapixels',
    () => ladybird().resize(8160).jpeg({optimiseCoding: false}).toBuffer(),
  ],
  ['no end marker', async () => sample('ladybird').subarray(0, -2)],
  ['a screenshot with black bars', () => screenshot('black')],
  ['a screenshot with white bars', () => screenshot('white')],
];
