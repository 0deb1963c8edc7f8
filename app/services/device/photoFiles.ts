import {deleteFile, deleteFolder, listFolder, writeFile} from './photos/files';
import {folderOf, pathOf, photoUriOf} from './photos/paths';
import type {PreparedPhoto} from './types';

export {formPartOf as photoFormPart} from './photos/files';
export {prepareCopy, preparePhoto} from './photos/prepare';

export function photoUriFor(shelfId: string, photoId: string): string {
  return `${folderOf(shelfId)}/${photoId}.jpg`;
}

export async function writePhoto(
  localPhotoUri: string,
  {full, thumbnail}: PreparedPhoto,
): Promise<void> {
  await writeFile(pathOf(localPhotoUri, 'full'), full);
  await writeFile(pathOf(localPhotoUri, 'thumbnail'), thumbnail);
}

/** Returns its `localPhotoUri`. */
export async function keepPhoto(
  shelfId: string,
  photoId: string,
  photo: PreparedPhoto,
): Promise<string> {
  const localPhotoUri = photoUriFor(shelfId, photoId);
  await writePhoto(localPhotoUri, photo);
  return localPhotoUri;
}

/** A photo that is already gone is no error. */
export async function deletePhoto(localPhotoUri: string): Promise<void> {
  await deleteFile(pathOf(localPhotoUri, 'thumbnail'));
  await deleteFile(pathOf(localPhotoUri, 'full'));
}

export async function listPhotos(shelfId: string): Promise<string[]> {
  const paths = await listFolder(folderOf(shelfId));
  return [...new Set(paths.map(photoUriOf))];
}

export function deleteAllPhotos(shelfId: string): Promise<void> {
  return deleteFolder(folderOf(shelfId));
}
