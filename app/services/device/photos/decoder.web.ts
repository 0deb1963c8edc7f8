import {PHOTO_LONG_SIDE, PHOTO_QUALITY} from '../../../../contract';
import type {PhotoFormat} from '../../../../contract/images/format';
import {UnreadablePhotoError} from '../photoErrors';
import {drawJpeg} from './canvas';
import type {Conversion} from './converter/worker';
import {readOriginal} from './originals';
import type {DecodedPhoto} from './picture';

const MAX_CONVERSION_MS = 120_000;

/** The worker is fetched at its first use, and its memory ends with the photo. */
function asJpeg(conversion: Conversion): Promise<Uint8Array<ArrayBuffer>> {
  const worker = new Worker(
    new URL('./converter/worker', window.location.href),
  );
  let timer: ReturnType<typeof setTimeout>;
  return new Promise<Uint8Array<ArrayBuffer>>((resolve, reject) => {
    const refuse = (): void =>
      reject(new UnreadablePhotoError('unknownFormat'));
    timer = setTimeout(refuse, MAX_CONVERSION_MS);
    worker.onmessage = ({data}) => (data ? resolve(data) : refuse());
    worker.onerror = () =>
      reject(new UnreadablePhotoError('decoderUnreachable'));
    worker.postMessage(conversion, [conversion.bytes.buffer]);
  }).finally(() => {
    clearTimeout(timer);
    worker.terminate();
  });
}

export async function decodePhoto(
  uri: string,
  format: PhotoFormat,
): Promise<DecodedPhoto> {
  const bytes = await readOriginal(uri);
  const readable =
    format === 'heic' || format === 'tiff'
      ? await asJpeg({bytes, format, longSide: PHOTO_LONG_SIDE})
      : bytes;
  // A blob without a type is decoded by its bytes, and so never as SVG.
  const bitmap = await createImageBitmap(new Blob([readable]));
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
