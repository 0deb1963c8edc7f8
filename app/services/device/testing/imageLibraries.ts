// Stands in for expo-image-manipulator and react-native-nitro-image, on sharp.
// As on Android, loading applies the orientation and JPEG turns alpha black.
import sharp from 'sharp';
import {disk} from './fileSystem';

/** Native bitmaps that were made and not yet released. */
export const bitmaps = {held: 0};
let savedFiles = 0;

async function imageRef(png: Buffer) {
  const {width, height} = await sharp(png).metadata();
  bitmaps.held++;
  return {
    png,
    width,
    height,
    release: () => bitmaps.held--,
    async saveAsync(options: {format: 'jpeg' | 'png'; compress: number}) {
      const uri = `file:///cache/ImageManipulator/${savedFiles++}`;
      const jpeg = sharp(png)
        .flatten()
        .jpeg({quality: options.compress * 100});
      disk.files.set(
        uri,
        options.format === 'png' ? png : await jpeg.toBuffer(),
      );
      return {uri};
    },
  };
}

export const SaveFormat = {JPEG: 'jpeg', PNG: 'png'};

export const ImageManipulator = {
  manipulate(source: string | {png: Buffer}) {
    const image = sharp(
      typeof source === 'string' ? disk.files.get(source) : source.png,
      {failOn: 'error'},
    ).autoOrient();
    return {
      resize(size: {width: number; height: number}) {
        image.resize({...size, fit: 'fill'});
        return this;
      },
      renderAsync: async () => imageRef(await image.png().toBuffer()),
      release() {},
    };
  },
};

function nitroImage(png: Uint8Array) {
  return {
    png,
    async renderIntoAsync(top: {png: Uint8Array}) {
      const layers = [{input: Buffer.from(top.png)}];
      return nitroImage(await sharp(png).composite(layers).png().toBuffer());
    },
    async toEncodedImageDataAsync(_format: 'jpg', quality: number) {
      const jpeg = await sharp(png).flatten().jpeg({quality}).toBuffer();
      return {buffer: new Uint8Array(jpeg).buffer};
    },
  };
}

export const Images = {
  loadFromFileAsync: async (uri: string) => nitroImage(disk.files.get(uri)!),
  async createBlankImageAsync(
    width: number,
    height: number,
    _alpha: boolean,
    {r, g, b}: {r: number; g: number; b: number},
  ) {
    const background = {r: r * 255, g: g * 255, b: b * 255};
    const sheet = sharp({create: {width, height, channels: 4, background}});
    return nitroImage(await sheet.png().toBuffer());
  },
};
