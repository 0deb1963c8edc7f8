import {PHOTO_QUALITY} from '../../../../contract';
import {drawJpeg} from './canvas';
import type {PhotoFormat} from './format';
import {readOriginal} from './originals';
import type {DecodedPhoto} from './picture';

export async function decodePhoto(
  uri: string,
  _format: PhotoFormat,
): Promise<DecodedPhoto> {
  // A blob without a type is decoded by its bytes, and so never as SVG.
  const bitmap = await createImageBitmap(new Blob([await readOriginal(uri)]));
  return {
    width: bitmap.width,
    height: bitmap.height,
    async toJpeg(size) {
      const jpeg = await drawJpeg(bitmap, size, PHOTO_QUALITY);
      return new Uint8Array(await jpeg.arrayBuffer());
    },
    release: () => bitmap.close(),
  };
}
