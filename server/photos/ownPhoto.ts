import {HttpError} from '../http/HttpError';
import type {PhotoLibrary} from './PhotoLibrary';

/** Another user's photo is as absent as one that never was. */
export async function ownPhoto(
  photos: PhotoLibrary,
  userId: string,
  key: string,
): Promise<Buffer> {
  const jpeg = await photos.read(userId, key);
  if (!jpeg) {
    throw new HttpError(404, 'unknown_photo', 'There is no such photo.');
  }
  return jpeg;
}
