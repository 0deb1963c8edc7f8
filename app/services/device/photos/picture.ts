import type {Size} from '../../../../contract/images/format';

/** A photo in memory, already turned upright. */
export interface DecodedPhoto extends Size {
  /** Transparent parts come out white, and no metadata is written. */
  toJpeg(size: Size): Promise<Uint8Array<ArrayBuffer>>;
  release(): void;
}

/** Shrinks to the long side, and never enlarges. */
export function fitWithin({width, height}: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
