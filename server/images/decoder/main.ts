import workerpool from 'workerpool';
import {PHOTO_LONG_SIDE} from '../../../contract/photos';
import {formatOf} from '../../../contract/images/format';
import {withColourProfile} from '../../../contract/images/jpegSegments';
import {inspect, refuseIfHuge} from '../inspect';
import {redraw, redrawIfNeeded} from '../redraw';
import {DAMAGED, UnreadablePhotoError} from '../UnreadablePhotoError';
import {MAX_GIGABYTES, type Outcome} from './terms';
import {isRawYCbCr} from './tiffColours';

const MEMORY_CHECK_MS = 10;

async function cleanHeic(bytes: Buffer): Promise<Buffer> {
  const {openHeic} = await import('../../../contract/images/heic');
  const heic = openHeic(bytes);
  refuseIfHuge(heic);
  const {data, width, height} = heic.decode(PHOTO_LONG_SIDE);
  const jpeg = await redraw(data, {raw: {width, height, channels: 4}});
  return heic.colourProfile.length > 0
    ? redraw(withColourProfile(jpeg, heic.colourProfile))
    : jpeg;
}

async function cleanFormOf(bytes: Buffer): Promise<Buffer> {
  const format = formatOf(bytes);
  if (format === 'tiff' && isRawYCbCr(bytes)) {
    throw new UnreadablePhotoError(
      'This TIFF stores its colours as YCbCr. Save it as RGB, or as a JPEG.',
    );
  }
  return format === 'heic'
    ? cleanHeic(bytes)
    : redrawIfNeeded(bytes, await inspect(bytes));
}

async function clean(bytes: Buffer): Promise<Outcome> {
  try {
    return {jpeg: await cleanFormOf(bytes)};
  } catch (error) {
    return {
      refusal: error instanceof UnreadablePhotoError ? error.message : DAMAGED,
    };
  }
}

setInterval(() => {
  if (process.memoryUsage.rss() > MAX_GIGABYTES * 1e9) {
    // `process.exit` would wait for libvips' threads, which go on allocating.
    process.kill(process.pid, 'SIGKILL');
  }
}, MEMORY_CHECK_MS).unref();

workerpool.worker({clean});
