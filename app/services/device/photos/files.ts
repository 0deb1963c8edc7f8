import {Directory, File, Paths} from 'expo-file-system';
import FastImage from 'react-native-fast-image';
import {announceWrite, useWriteCount} from './writes';

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

function folderAt(path: string): Directory {
  return new Directory(Paths.document, path);
}

export async function writeFile(
  path: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const file = fileAt(path);
  file.create({intermediates: true, overwrite: true});
  file.write(bytes);
  announceWrite(path);
}

export async function formPartOf(path: string): Promise<Blob> {
  const {exists, uri, name} = fileAt(path);
  if (!exists) {
    // The upload would otherwise fail as though the network were down.
    throw new Error(`The photo ${path} is gone.`);
  }
  // React Native's FormData takes this in place of a blob, and streams it.
  return {uri, name, type: 'image/jpeg'} as unknown as Blob;
}

/** Undefined while there is no such file. */
export function useFileUri(path: string): string | undefined {
  useWriteCount(path);
  const {exists, uri} = fileAt(path);
  return exists ? uri : undefined;
}

async function remove(entry: File | Directory): Promise<void> {
  if (entry.exists) {
    entry.delete();
    // FastImage keeps a copy of each photo that it has shown.
    await FastImage.clearDiskCache();
  }
}

export function deleteFile(path: string): Promise<void> {
  return remove(fileAt(path));
}

export async function listFolder(path: string): Promise<string[]> {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map(({name}) => `${path}/${name}`) : [];
}

export function deleteFolder(path: string): Promise<void> {
  return remove(folderAt(path));
}
