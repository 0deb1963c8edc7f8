import {decode, decodeImage, type IFD, toRGBA8} from 'utif2';
import {reduce} from '../../../../../contract/images/reduce';
import type {Decoded} from './upright';

const TAGS = {
  orientation: 't274',
  colourProfile: 't34675',
  colourModel: 't262',
  planes: 't284',
  channels: 't277',
  starts: ['t273', 't324'],
  lengths: ['t279', 't325'],
};
const RGB = 2;
/** Both greys, RGB, a palette and inks. UTIF turns a JPEG's colours into RGB. */
const COLOUR_MODELS = [0, 1, RGB, 3, 5];

// UTIF looks for a colour library on `window` as it converts inks.
Object.assign(self, {window: self});

function numbersOf(page: IFD, ...tags: string[]): number[] {
  return (tags.map(tag => page[tag]).find(Boolean) ?? []) as number[];
}

/** The first page. */
export function decodeTiff(
  {buffer}: Uint8Array<ArrayBuffer>,
  longSide: number,
): Decoded {
  const [page] = decode(buffer);
  const starts = numbersOf(page, ...TAGS.starts);
  const lengths = numbersOf(page, ...TAGS.lengths);
  // UTIF would leave the missing part black.
  if (starts.some((start, at) => start + lengths[at] > buffer.byteLength)) {
    throw new Error('The file ends before the picture does.');
  }
  decodeImage(buffer, page);
  const [colourModel] = numbersOf(page, TAGS.colourModel);
  const isInPlanes =
    numbersOf(page, TAGS.planes)[0] === 2 &&
    numbersOf(page, TAGS.channels)[0] > 1;
  if (!COLOUR_MODELS.includes(colourModel) || isInPlanes) {
    throw new Error('UTIF would give this picture false colours.');
  }
  const {width, height} = page;
  const data = toRGBA8(page);
  return {
    pixels: reduce({width, height, data, bytesPerRow: width * 4}, longSide),
    colourProfile: Uint8Array.from(
      colourModel === RGB ? numbersOf(page, TAGS.colourProfile) : [],
    ),
    orientation: numbersOf(page, TAGS.orientation)[0],
  };
}
