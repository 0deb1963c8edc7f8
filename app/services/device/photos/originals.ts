import {File, Paths} from 'expo-file-system';
import {newId} from '../ids';

export function readOriginal(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export function writeOriginal(bytes: Uint8Array<ArrayBuffer>): string {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.create();
  file.write(bytes);
  return file.uri;
}

export function discardOriginal(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It lies in a temporary folder, which the system empties in the end.
  }
}
