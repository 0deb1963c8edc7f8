import sharp, {type Sharp} from 'sharp';

type Colour = [number, number, number];

/** Top left, top right, bottom left, bottom right. */
export const QUARTERS: Colour[] = [
  [220, 30, 30],
  [30, 180, 30],
  [30, 30, 220],
  [230, 220, 30],
];

/** A picture whose four colours show any turn or flip. */
export function quartered(width = 400, height = 200): Sharp {
  return sharp(Buffer.from(QUARTERS.flat()), {
    raw: {width: 2, height: 2, channels: 3},
  }).resize(width, height, {kernel: 'nearest', fit: 'fill'});
}

export async function quartersOf(image: Uint8Array): Promise<number[][]> {
  const {data, info} = await sharp(image)
    .removeAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return [1, 3].flatMap(row =>
    [1, 3].map(column => {
      const y = Math.floor((info.height * row) / 4);
      const x = Math.floor((info.width * column) / 4);
      const at = (y * info.width + x) * 3;
      return [...data.subarray(at, at + 3)];
    }),
  );
}

/** The quartered picture, stored so that this EXIF orientation rights it. */
export async function storedWithOrientation(
  orientation: number,
): Promise<Buffer> {
  const inverse = {6: 8, 8: 6}[orientation] ?? orientation;
  const tagged = await quartered()
    .withMetadata({orientation: inverse})
    .jpeg({quality: 100})
    .toBuffer();
  const turned = await sharp(tagged).autoOrient().png().toBuffer();
  return sharp(turned).withMetadata({orientation}).jpeg().toBuffer();
}

export const SYDNEY = {lat: -33.865, lng: 151.21};
export const TAKEN_AT = '2024-06-01T04:30:00.000Z';

export function takenInSydney(): Sharp {
  return quartered().withExif({
    IFD2: {
      DateTimeOriginal: '2024:06:01 14:30:00',
      OffsetTimeOriginal: '+10:00',
    },
    IFD3: {
      GPSLatitudeRef: 'S',
      GPSLatitude: '33/1 51/1 54/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '151/1 12/1 36/1',
    },
  });
}

export const HEIC_HEADER = Buffer.from(
  '\0\0\0\x18ftypmif1\0\0\0\0mif1heic',
  'latin1',
);
