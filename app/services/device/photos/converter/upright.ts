import type {Pixels} from '../../../../../contract/images/reduce';
import {contextOf} from '../canvas';

export interface Decoded {
  pixels: Pixels;
  colourProfile: Uint8Array;
  /** As EXIF numbers it, from 1 to 8. */
  orientation?: number;
}

const TURNS = [
  [1, 0, 0, 1],
  [-1, 0, 0, 1],
  [-1, 0, 0, -1],
  [1, 0, 0, -1],
  [0, 1, 1, 0],
  [0, 1, -1, 0],
  [0, -1, -1, 0],
  [0, -1, 1, 0],
];

export async function upright({
  pixels: {data, width, height},
  orientation = 1,
}: Decoded): Promise<OffscreenCanvas> {
  const [a, b, c, d] = TURNS[orientation - 1] ?? TURNS[0];
  const canvas =
    a === 0
      ? new OffscreenCanvas(height, width)
      : new OffscreenCanvas(width, height);
  const context = contextOf(canvas);
  context.setTransform(a, b, c, d, canvas.width / 2, canvas.height / 2);
  const stored = await createImageBitmap(new ImageData(data, width, height));
  context.drawImage(stored, -width / 2, -height / 2);
  return canvas;
}
