import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from 'expo-image-manipulator';
import {Images} from 'react-native-nitro-image';
import {PHOTO_QUALITY} from '../../../../contract';
import type {PhotoFormat, Size} from '../../../../contract/images/format';
import {UnreadablePhotoError} from '../photoErrors';
import {discardOriginal, readOriginal} from './originals';
import type {DecodedPhoto} from './picture';

const WHITE = {r: 1, g: 1, b: 1, a: 1};

// The manipulator applies the EXIF orientation as it loads.
async function render(
  source: string | ImageRef,
  size?: Size,
): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

// The manipulator has no background: Android's JPEGs turn transparency black.
async function jpegOnWhite(
  pngUri: string,
  {width, height}: Size,
): Promise<Uint8Array<ArrayBuffer>> {
  const picture = await Images.loadFromFileAsync(pngUri);
  // With alpha, because Android would otherwise use 16-bit colour.
  const sheet = await Images.createBlankImageAsync(width, height, true, WHITE);
  const flat = await sheet.renderIntoAsync(picture, 0, 0, width, height);
  const jpeg = await flat.toEncodedImageDataAsync('jpg', PHOTO_QUALITY * 100);
  return new Uint8Array(jpeg.buffer);
}

export async function decodePhoto(
  uri: string,
  format: PhotoFormat,
): Promise<DecodedPhoto> {
  const upright = await render(uri).catch(cause => {
    // Android reads no TIFF, and HEIC only from version 9.
    throw format === 'heic' || format === 'tiff'
      ? new UnreadablePhotoError('unknownFormat', {cause})
      : cause;
  });
  const mayBeTransparent = format === 'other' || format === 'tiff';
  return {
    width: upright.width,
    height: upright.height,
    async toJpeg(size) {
      const shrunk = await render(upright, size);
      const saved = await shrunk
        .saveAsync({
          format: mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG,
          compress: PHOTO_QUALITY,
        })
        .finally(() => shrunk.release());
      try {
        return await (mayBeTransparent
          ? jpegOnWhite(saved.uri, size)
          : readOriginal(saved.uri));
      } finally {
        discardOriginal(saved.uri);
      }
    },
    release: () => upright.release(),
  };
}
