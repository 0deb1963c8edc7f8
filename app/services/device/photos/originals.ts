import {File} from 'expo-file-system';

export function readOriginal(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

export function discardOriginal(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It lies in a temporary folder, which the system empties in the end.
  }
}
