export {cleanJpeg} from './cleanJpeg';
export {emptyPictures} from './emptyPictures';
export {MAX_MEGAPIXELS} from './inspect';
export {type Square, squarePixels} from './squarePixels';
export {UnreadablePhotoError} from './UnreadablePhotoError';
