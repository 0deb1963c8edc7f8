// A browser's worker, which turns what browsers can't read into a JPEG.
import {openHeic} from '../../../../../contract/images/heic';
import {withColourProfile} from '../../../../../contract/images/jpegSegments';
import {drawJpeg} from '../canvas';
import {decodeTiff} from './tiff';
import {type Decoded, upright} from './upright';

const QUALITY = 0.97;

export interface Conversion {
  bytes: Uint8Array<ArrayBuffer>;
  format: 'heic' | 'tiff';
  longSide: number;
}

function decode({bytes, format, longSide}: Conversion): Decoded {
  if (format === 'tiff') {
    return decodeTiff(bytes, longSide);
  }
  const heic = openHeic(bytes);
  return {pixels: heic.decode(longSide), colourProfile: heic.colourProfile};
}

async function convert(conversion: Conversion): Promise<Uint8Array> {
  const decoded = decode(conversion);
  const picture = await upright(decoded);
  const jpeg = await drawJpeg(picture, picture, QUALITY);
  return withColourProfile(
    new Uint8Array(await jpeg.arrayBuffer()),
    decoded.colourProfile,
  );
}

self.onmessage = async ({data}: MessageEvent<Conversion>) =>
  self.postMessage(await convert(data).catch(() => null));
