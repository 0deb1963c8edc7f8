export {cleanJpeg} from './cleanJpeg';
export {emptyPictures} from './emptyPictures';
export {MAX_MEGAPIXELS} from './inspect';
export {Picture, type Square, squarePixels} from './Picture';
export {UnreadablePhotoError} from './UnreadablePhotoError';
