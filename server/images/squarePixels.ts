import sharp, {type Sharp} from 'sharp';
import {type Span, spanBetweenBars} from './bars';
import {readClean} from './cleanJpeg';

export interface Square {
  side: number;
  kernel: 'linear' | 'cubic';
}

const WHOLE: Span = {start: 0, end: 1};

function squash(image: Sharp, {side, kernel}: Square): Promise<Buffer> {
  return image.resize(side, side, {fit: 'fill', kernel}).raw().toBuffer();
}

function inPixels({start, end}: Span, length: number): [number, number] {
  const offset = Math.floor(start * length);
  return [offset, Math.max(1, Math.floor(end * length) - offset)];
}

/** The photo, less any screenshot bars, squashed to a square of RGB bytes. */
export function squarePixels(bytes: Buffer, square: Square): Promise<Buffer> {
  return readClean(bytes, async jpeg => {
    const image = sharp(jpeg, {failOn: 'error'});
    const pixels = await squash(image, square);
    const rows = spanBetweenBars(pixels, square.side, 'rows');
    const columns = spanBetweenBars(pixels, square.side, 'columns');
    if (!rows && !columns) {
      return pixels;
    }
    const whole = await image.metadata();
    const [top, height] = inPixels(rows ?? WHOLE, whole.height);
    const [left, width] = inPixels(columns ?? WHOLE, whole.width);
    return squash(
      sharp(jpeg, {failOn: 'error'}).extract({left, top, width, height}),
      square,
    );
  });
}
