import {PHOTO_LONG_SIDE} from '../../../contract';
import {UnreadablePhotoError} from './photoErrors';
import {decodePhoto} from './photos/decoder';
import {deleteFile, deleteFolder, listFolder, writeFile} from './photos/files';
import {formatOf, isCutOff} from './photos/format';
import {discardOriginal, readOriginal} from './photos/originals';
import {folderOf, pathOf, photoUriOf} from './photos/paths';
import {type DecodedPhoto, fitWithin} from './photos/picture';
import type {RawPhoto} from './types';

export {formPartOf as photoFormPart} from './photos/files';

const THUMBNAIL_LONG_SIDE = 512;

async function decode(uri: string): Promise<DecodedPhoto> {
  const bytes = await readOriginal(uri);
  const format = formatOf(bytes);
  try {
    if (isCutOff(bytes)) {
      throw new Error('The file ends before the picture does.');
    }
    return await decodePhoto(uri, format);
  } catch (cause) {
    discardOriginal(uri);
    throw new UnreadablePhotoError(format === 'heic', {cause});
  }
}

/**
 * Stores the photo upright, shrunk and without metadata, and returns its
 * `localPhotoUri`. After a failed write, `raw` can be tried again.
 */
export async function keepPhoto(
  accountId: string,
  photoId: string,
  raw: RawPhoto,
): Promise<string> {
  const localPhotoUri = `${folderOf(accountId)}/${photoId}.jpg`;
  const photo = await decode(raw.uri);
  try {
    const [full, thumbnail] = await Promise.all([
      photo.toJpeg(fitWithin(photo, PHOTO_LONG_SIDE)),
      photo.toJpeg(fitWithin(photo, THUMBNAIL_LONG_SIDE)),
    ]);
    await writeFile(pathOf(localPhotoUri, 'full'), full);
    await writeFile(pathOf(localPhotoUri, 'thumbnail'), thumbnail);
  } finally {
    photo.release();
  }
  discardOriginal(raw.uri);
  return localPhotoUri;
}

/** A photo that is already gone is no error. */
export async function deletePhoto(localPhotoUri: string): Promise<void> {
  await deleteFile(pathOf(localPhotoUri, 'thumbnail'));
  await deleteFile(pathOf(localPhotoUri, 'full'));
}

export async function listPhotos(accountId: string): Promise<string[]> {
  const paths = await listFolder(folderOf(accountId));
  return [...new Set(paths.map(photoUriOf))];
}

export function deleteAllPhotos(accountId: string): Promise<void> {
  return deleteFolder(folderOf(accountId));
}
