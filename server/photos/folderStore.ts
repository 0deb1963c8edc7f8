import fs from 'node:fs/promises';
import path from 'node:path';
import type {PhotoStore} from './PhotoStore';

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const handle = await fs.open(folder);
    await handle.sync().finally(() => handle.close());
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
      await fs.writeFile(draftOf(id), jpeg, {flush: true, mode: 0o600});
      await fs.rename(draftOf(id), fileOf(id));
      await syncFolder(folder);
    },
    get: id =>
      fs.readFile(fileOf(id)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') {
          throw error;
        }
        return undefined;
      }),
    async remove(id) {
      await fs.rm(draftOf(id), {force: true});
      await fs.rm(fileOf(id), {force: true});
    },
  };
}
