import {createHash} from 'node:crypto';
import sharp from 'sharp';

const SIDE = 224;
const BYTES = SIDE * SIDE * 3;

/** Black, grey, white and noise: what a model must not take for anything. */
export function emptyPictures(): Promise<Buffer[]> {
  const noise = createHash('shake128', {outputLength: BYTES}).digest();
  const blanks = [0, 128, 255].map(level => Buffer.alloc(BYTES, level));
  return Promise.all(
    [...blanks, noise].map(pixels =>
      sharp(pixels, {raw: {width: SIDE, height: SIDE, channels: 3}})
        .jpeg()
        .toBuffer(),
    ),
  );
}
