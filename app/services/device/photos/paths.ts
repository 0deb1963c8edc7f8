import type {PhotoSize} from '../types';

// Paths are relative to the documents folder, which moves with an iOS update.

export function folderOf(shelfId: string): string {
  return `photos/${shelfId}`;
}

export function pathOf(localPhotoUri: string, size: PhotoSize): string {
  return size === 'full'
    ? localPhotoUri
    : localPhotoUri.replace(/\.jpg$/, '.thumbnail.jpg');
}

export function photoUriOf(path: string): string {
  return path.replace(/\.thumbnail\.jpg$/, '.jpg');
}
