import fs from 'node:fs/promises';
import path from 'node:path';
import {syncFolder} from '../syncFolder';
import type {PhotoStore} from './PhotoStore';

function absent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

export async function openFolderStore(dataDir: string): Promise<PhotoStore> {
  const photos = path.join(dataDir, 'photos');
  const drafts = path.join(dataDir, 'incoming');
  const fileOf = (id: string): string =>
    path.join(photos, id.slice(0, 2), `${id}.jpg`);
  const draftOf = (id: string): string => path.join(drafts, id);
  for (const folder of [photos, drafts]) {
    await fs.mkdir(folder, {recursive: true, mode: 0o700});
  }

  return {
    async put(id, jpeg) {
      const folder = path.dirname(fileOf(id));
      if (await fs.mkdir(folder, {recursive: true})) {
        await syncFolder(photos);
      }
      await fs
        .writeFile(draftOf(id), jpeg, {flush: true, mode: 0o600})
        .catch(async (error: unknown) => {
          // On a full disk, half a photo must not hold the last of the room.
          await fs.rm(draftOf(id), {force: true});
          throw error;
        });
      await fs.rename(draftOf(id), fileOf(id));
      await syncFolder(folder);
    },
    get: id => fs.readFile(fileOf(id)).catch(absent),
    sizeOf: id => fs.stat(fileOf(id)).then(({size}) => size, absent),
    async remove(id) {
      await fs.rm(draftOf(id), {force: true});
      await fs.rm(fileOf(id), {force: true});
    },
  };
}
