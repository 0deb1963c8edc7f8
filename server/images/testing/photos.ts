import fs from 'node:fs';
import sharp from 'sharp';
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

/** The ladybird, as people's devices really save photos. */
export const VARIANTS: [string, () => Promise<Buffer>][] = [
  ...STORED_AS.map(([mirror, angle], at): (typeof VARIANTS)[number] => [
    `EXIF orientation ${at + 1}`,
    async () =>
      sharp(await ladybird().flop(mirror).png().toBuffer())
        .rotate(angle)
        .withMetadata({orientation: at + 1})
        .jpeg({quality: 95})
        .toBuffer(),
  ]),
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
  ['a screenshot with black bars', () => screenshot('black')],
  ['a screenshot with white bars', () => screenshot('white')],
];
