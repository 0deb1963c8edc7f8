import type {Size} from './format';

const CHANNELS = 4;

/** Red, green, blue and alpha, row by row. */
export interface Pixels extends Size {
  data: Uint8ClampedArray<ArrayBuffer>;
}

/** The same, in a decoder's memory, where rows may be padded. */
export interface DecoderPixels extends Size {
  data: Uint8Array;
  bytesPerRow: number;
}

/**
 * Averages a picture down by a whole factor, to no less than the long side, so
 * that it is never copied at its full size.
 */
export function reduce(picture: DecoderPixels, longSide: number): Pixels {
  const {data: source, bytesPerRow} = picture;
  const sides = [picture.width, picture.height];
  const fits = Math.floor(Math.max(...sides) / longSide);
  const factor = Math.max(1, Math.min(fits, ...sides));
  const [width, height] = sides.map(side => Math.floor(side / factor));
  const data = new Uint8ClampedArray(width * height * CHANNELS);
  const sums = new Float64Array(width * CHANNELS);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let y = row * factor; y < (row + 1) * factor; y++) {
      let from = y * bytesPerRow;
      for (let to = 0; to < sums.length; to += CHANNELS) {
        for (let x = 0; x < factor; x++) {
          sums[to] += source[from++];
          sums[to + 1] += source[from++];
          sums[to + 2] += source[from++];
          sums[to + 3] += source[from++];
        }
      }
    }
    data.set(
      sums.map(sum => sum / factor ** 2),
      row * sums.length,
    );
  }
  return {width, height, data};
}
