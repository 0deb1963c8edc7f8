import fs from 'node:fs/promises';

/** Makes a new or renamed file in this folder survive a power cut. */
export async function syncFolder(folder: string): Promise<void> {
  // Windows cannot open a folder, and journals a rename by itself.
  if (process.platform !== 'win32') {
    const handle = await fs.open(folder);
    await handle.sync().finally(() => handle.close());
  }
}
