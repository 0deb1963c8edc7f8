import {createStore, del, get, promisifyRequest, set} from 'idb-keyval';
import {useEffect, useState} from 'react';
import {announceWrite, useWriteCount} from './writes';

// IndexedDB, unlike the browser's file system, also works on plain HTTP.
// It holds bytes, since Safari's private windows refuse to store blobs.
const store = createStore('insect-encyclopedia-photos', 'files');

function inside(folder: string): IDBKeyRange {
  return IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
}

export async function writeFile(
  path: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  await set(path, bytes, store);
  announceWrite(path);
}

export async function formPartOf(path: string): Promise<Blob> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
  if (!bytes) {
    throw new Error(`The photo ${path} is gone.`);
  }
  return new File([bytes], 'photo.jpg', {type: 'image/jpeg'});
}

/** Making or revoking a blob is a blocking call, so the frame goes first. */
function afterFrame(work: () => unknown): void {
  requestAnimationFrame(() => setTimeout(work));
}

/** Undefined while the file loads, and when it is gone. */
export function useFileUri(path: string): string | undefined {
  const [loaded, setLoaded] = useState<{path: string; uri: string}>();
  const writeCount = useWriteCount(path);

  useEffect(() => {
    let wanted = true;
    let uri = '';
    const show = (blob: Blob): void => {
      if (wanted) {
        uri = URL.createObjectURL(blob);
        setLoaded({path, uri});
      }
    };
    afterFrame(() => wanted && formPartOf(path).then(show, () => {}));
    return () => {
      wanted = false;
      if (uri) {
        afterFrame(() => URL.revokeObjectURL(uri));
      }
    };
  }, [path, writeCount]);

  return loaded?.path === path ? loaded.uri : undefined;
}

export function deleteFile(path: string): Promise<void> {
  return del(path, store);
}

export async function listFolder(path: string): Promise<string[]> {
  const keys = await store('readonly', files =>
    promisifyRequest(files.getAllKeys(inside(path))),
  );
  return keys.map(String);
}

export function deleteFolder(path: string): Promise<void> {
  return store('readwrite', files => {
    files.delete(inside(path));
    return promisifyRequest(files.transaction);
  });
}
