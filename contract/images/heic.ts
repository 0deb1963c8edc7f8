// Uses libheif's C interface, since its JavaScript one gives no colour profile
// and copies the picture at its full size. Nothing is freed, so run this in a
// worker or a process that ends with the photo.
import libheif from 'libheif-js/wasm-bundle';
import type {Size} from './format';
import {type DecoderPixels, type Pixels, reduce} from './reduce';

const RGB = 1;
const INTERLEAVED_RGBA = 11;
const INTERLEAVED_CHANNEL = 10;
const WORD = 4;
const ERROR_BYTES = 3 * WORD;
/** "mdat" */
const PIXELS_BOX = 0x6d646174;

type Pointer = number;

export interface Heic extends Size {
  /** Empty where the file has none. */
  colourProfile: Uint8Array;
  /** Upright, and reduced towards the long side. */
  decode(longSide: number): Pixels;
}

function wordAt(pointer: Pointer): number {
  return libheif.HEAPU32[pointer / WORD];
}

/** Makes a call that reports an error, and reads the word that it put out. */
function call(method: (error: Pointer, result: Pointer) => void): number {
  const error = libheif._malloc(ERROR_BYTES);
  const result = libheif._malloc(WORD);
  method(error, result);
  if (wordAt(error) !== 0) {
    throw new Error(`libheif reports error ${wordAt(error)}.`);
  }
  return wordAt(result);
}

/** libheif would notice only after decoding all that is there. */
function isCutOff(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = 0; at + 16 <= bytes.length;) {
    const short = view.getUint32(at);
    const length = short === 1 ? Number(view.getBigUint64(at + 8)) : short;
    // Whatever follows the pixels, such as a motion photo's video, is not read.
    if (view.getUint32(at + 4) === PIXELS_BOX || length === 0) {
      return at + length > bytes.length;
    }
    at += length;
  }
  return true;
}

function colourProfileOf(photo: Pointer): Uint8Array {
  const length = libheif._heif_image_handle_get_raw_color_profile_size(photo);
  const at = libheif._malloc(length);
  if (length > 0) {
    call(error =>
      libheif._heif_image_handle_get_raw_color_profile(error, photo, at),
    );
  }
  return libheif.HEAPU8.slice(at, at + length);
}

function decode(photo: Pointer): DecoderPixels {
  const picture = call((error, result) =>
    libheif._heif_decode_image(error, photo, result, RGB, INTERLEAVED_RGBA, 0),
  );
  const stride = libheif._malloc(WORD);
  const plane = libheif._heif_image_get_plane_readonly2(
    picture,
    INTERLEAVED_CHANNEL,
    stride,
  );
  return {
    width: libheif._heif_image_get_primary_width(picture),
    height: libheif._heif_image_get_primary_height(picture),
    data: libheif.HEAPU8.subarray(plane),
    bytesPerRow: wordAt(stride),
  };
}

/** Reads the header of the file's main picture. */
export function openHeic(bytes: Uint8Array): Heic {
  const file = libheif._malloc(bytes.length);
  libheif.HEAPU8.set(bytes, file);
  const context = libheif._heif_context_alloc();
  call(error =>
    libheif._heif_context_read_from_memory_without_copy(
      error,
      context,
      file,
      bytes.length,
      0,
    ),
  );
  const photo = call((error, result) =>
    libheif._heif_context_get_primary_image_handle(error, context, result),
  );
  return {
    width: libheif._heif_image_handle_get_width(photo),
    height: libheif._heif_image_handle_get_height(photo),
    colourProfile: colourProfileOf(photo),
    decode(longSide) {
      if (isCutOff(bytes)) {
        throw new Error('The file ends before the picture does.');
      }
      return reduce(decode(photo), longSide);
    },
  };
}
