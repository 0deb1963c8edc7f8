import type {ChosenFile} from '../types';

/** None means cancelled. */
export function choosePhotos(): Promise<ChosenFile[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    // Windows does not count HEIC among its images.
    input.accept = 'image/*,.heic,.heif,.tif,.tiff';
    input.multiple = true;
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(
        [...(input.files ?? [])].map(file => ({
          uri: URL.createObjectURL(file),
          name: file.name,
          byteCount: file.size,
        })),
      );
    };
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}
