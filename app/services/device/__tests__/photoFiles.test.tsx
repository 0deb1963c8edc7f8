import {render, screen} from '@testing-library/react-native';
import FastImage from 'react-native-fast-image';
import sharp from 'sharp';
import {UnreadablePhotoError} from '../photoErrors';
import {
  deleteAllPhotos,
  deletePhoto,
  keepPhoto,
  listPhotos,
  photoFormPart,
  preparePhoto,
} from '../photoFiles';
import {StoredPhoto} from '../StoredPhoto';
import {disk} from '../testing/fileSystem';
import {bitmaps} from '../testing/imageLibraries';
import {keepPhotoCases} from '../testing/keepPhotoCases';
import {HEIC_HEADER, quartered} from '../testing/photos';

jest.mock('expo-file-system', () => require('../testing/fileSystem'));
jest.mock('expo-image-manipulator', () => require('../testing/imageLibraries'));
jest.mock('react-native-nitro-image', () =>
  require('../testing/imageLibraries'),
);

const clearDiskCache = jest
  .spyOn(FastImage, 'clearDiskCache')
  .mockResolvedValue();

const raw = {uri: 'file:///cache/shot.jpg'};
const stored = (path: string) => disk.files.get(`${disk.documents}/${path}`)!;

async function shoot(shelfId: string, photoId: string): Promise<string> {
  disk.files.set(raw.uri, await quartered(2000, 1000).jpeg().toBuffer());
  return keepPhoto(shelfId, photoId, await preparePhoto(raw));
}

beforeEach(() => {
  disk.files.clear();
  disk.isFull = false;
  disk.documents = 'file:///container-1/Documents';
});

keepPhotoCases(file => {
  disk.files.set(raw.uri, file);
  return preparePhoto(raw).then(
    ({full}) => ({jpeg: full}),
    ({fault}) => ({fault}),
  );
});

it('leaves a photo and its thumbnail in documents, and nothing else', async () => {
  expect(await shoot('ann', 'p1')).toBe('photos/ann/p1.jpg');

  expect(disk.files.size).toBe(2);
  expect(
    await sharp(stored('photos/ann/p1.thumbnail.jpg')).metadata(),
  ).toMatchObject({width: 512, height: 256});
  expect(bitmaps.held).toBe(0);
});

it('removes an original that it cannot read', async () => {
  disk.files.set(raw.uri, Buffer.from('Not a photo'));
  await expect(preparePhoto(raw)).rejects.toBeInstanceOf(UnreadablePhotoError);
  expect(disk.files.size).toBe(0);
});

it('names HEIC as the cause when the phone cannot decode it', async () => {
  disk.files.set(raw.uri, HEIC_HEADER);
  await expect(preparePhoto(raw)).rejects.toMatchObject({
    fault: 'unknownFormat',
  });
});

it('reports a full disk as such, and holds on to no bitmap', async () => {
  disk.isFull = true;
  await expect(shoot('ann', 'p1')).rejects.toThrow('No space left');
  expect(bitmaps.held).toBe(0);
});

it('finds a photo after an update has moved the documents folder', async () => {
  const path = await shoot('ann', 'p1');
  disk.files = new Map(
    [...disk.files].map(([uri, bytes]) => [uri.replace('-1', '-2'), bytes]),
  );
  disk.documents = 'file:///container-2/Documents';

  expect(await photoFormPart(path)).toEqual({
    uri: `${disk.documents}/photos/ann/p1.jpg`,
    name: 'p1.jpg',
    type: 'image/jpeg',
  });
  render(<StoredPhoto localPhotoUri={path} size="thumbnail" fit="cover" />);
  expect(screen.UNSAFE_getByType(FastImage).props.source).toEqual({
    uri: `${disk.documents}/photos/ann/p1.thumbnail.jpg`,
  });
});

it('shows a photo to screen readers only when it has a label', () => {
  const photo = {localPhotoUri: 'a.jpg', size: 'full', fit: 'cover'} as const;
  render(<StoredPhoto {...photo} />);
  expect(screen.queryByRole('img')).toBeNull();
  render(<StoredPhoto {...photo} label="Your photo" />);
  expect(screen.getByRole('img', {name: 'Your photo'})).toBeTruthy();
});

it('refuses to upload a photo that is gone', async () => {
  await expect(photoFormPart('photos/ann/p1.jpg')).rejects.toThrow('is gone');
});

it('lists and deletes photos by account', async () => {
  const [first, second] = [await shoot('ann', 'p1'), await shoot('ann', 'p2')];
  const other = await shoot('anna', 'p1');
  expect(await listPhotos('ann')).toEqual([first, second]);

  await deletePhoto(first);
  await deletePhoto(first);
  expect(await listPhotos('ann')).toEqual([second]);

  clearDiskCache.mockClear();
  await deleteAllPhotos('ann');
  await deleteAllPhotos('ann');
  expect(clearDiskCache).toHaveBeenCalledTimes(1);
  expect(await listPhotos('ann')).toEqual([]);
  expect(await listPhotos('anna')).toEqual([other]);
});
