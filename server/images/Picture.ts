import sharp from 'sharp';
import type {Box} from '../../contract';
import {type Span, spanBetweenBars} from './bars';
import {readClean} from './cleanJpeg';

export interface Square {
  side: number;
  kernel: 'linear' | 'cubic';
}

const WHOLE_PICTURE: Box = {x: 0, y: 0, width: 1, height: 1};
const NO_BARS: Span = {start: 0, end: 1};

function inPixels(start: number, share: number, of: number): [number, number] {
  const offset = Math.min(Math.round(start * of), of - 1);
  return [offset, Math.min(Math.max(1, Math.round(share * of)), of - offset)];
}

/** A photo that is decoded once, and then seen in as many parts as need be. */
export class Picture {
  private constructor(
    private readonly pixels: Buffer,
    readonly width: number,
    readonly height: number,
  ) {}

  static decode(bytes: Buffer): Promise<Picture> {
    return readClean(bytes, async jpeg => {
      const {data, info} = await sharp(jpeg, {failOn: 'error'})
        .raw()
        .toBuffer({resolveWithObject: true});
      return new Picture(data, info.width, info.height);
    });
  }

  /** A part of it, squashed to a square of RGB bytes. */
  view(box: Box, {side, kernel}: Square): Promise<Buffer> {
    const [left, width] = inPixels(box.x, box.width, this.width);
    const [top, height] = inPixels(box.y, box.height, this.height);
    const raw = {width: this.width, height: this.height, channels: 3} as const;
    return sharp(this.pixels, {raw})
      .extract({left, top, width, height})
      .resize(side, side, {fit: 'fill', kernel})
      .raw()
      .toBuffer();
  }

  /** All of it, less any screenshot bars. */
  async frame(square: Square): Promise<{box: Box; pixels: Buffer}> {
    const pixels = await this.view(WHOLE_PICTURE, square);
    const rows = spanBetweenBars(pixels, square.side, 'rows');
    const columns = spanBetweenBars(pixels, square.side, 'columns');
    if (!rows && !columns) {
      return {box: WHOLE_PICTURE, pixels};
    }
    const [across, down] = [columns ?? NO_BARS, rows ?? NO_BARS];
    const box = {
      x: across.start,
      y: down.start,
      width: across.end - across.start,
      height: down.end - down.start,
    };
    return {box, pixels: await this.view(box, square)};
  }
}

export async function squarePixels(
  bytes: Buffer,
  square: Square,
): Promise<Buffer> {
  const picture = await Picture.decode(bytes);
  return (await picture.frame(square)).pixels;
}
