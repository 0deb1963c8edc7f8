// For browsers only.
import type {Size} from '../../../../contract/images/format';

export function contextOf(
  canvas: OffscreenCanvas,
): OffscreenCanvasRenderingContext2D {
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('The browser has no memory left for a canvas.');
  }
  return context;
}

export function drawJpeg(
  source: CanvasImageSource,
  {width, height}: Size,
  quality: number,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = contextOf(canvas);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  return canvas.convertToBlob({type: 'image/jpeg', quality});
}
