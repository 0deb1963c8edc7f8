import type {Page} from 'playwright-core';

// Given as text, since a test runner's compiler would rewrite a function.
const opening = (database: string, store: string): string => `
  const finished = request => new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const database = await finished(indexedDB.open('${database}'));
  const transaction = database.transaction('${store}', 'readwrite');
  const store = transaction.objectStore('${store}');
`;
const OPEN_STORE = opening('insect-encyclopedia', 'values');

/** As the app would read it: what a journal holds counts as written. */
export async function readStorage(page: Page): Promise<Record<string, string>> {
  const stored = await readValues(page);
  const journals = Object.keys(stored)
    .filter(key => key.endsWith('/journal'))
    .map(key => JSON.parse(stored[key]).data);
  const entries = Object.entries<string>(Object.assign(stored, ...journals));
  return Object.fromEntries(entries.filter(([, value]) => value !== null));
}

function readValues(page: Page): Promise<Record<string, string>> {
  return page.evaluate(`(async () => {${OPEN_STORE}
    const [keys, values] = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(finished));
    return Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  })()`);
}

export async function writeStorage(
  page: Page,
  entries: Record<string, string>,
): Promise<void> {
  await page.evaluate(`(async () => {${OPEN_STORE}
    for (const [key, value] of ${JSON.stringify(Object.entries(entries))}) {
      store.put(value, key);
    }
    await finished(transaction);
  })()`);
}

export async function writePhotoFiles(
  page: Page,
  paths: string[],
  jpeg: Buffer,
): Promise<void> {
  await page.evaluate(`(async () => {${opening('insect-encyclopedia-photos', 'files')}
    const bytes = new Uint8Array(${JSON.stringify([...jpeg])});
    ${JSON.stringify(paths)}.forEach(path => store.put(bytes, path));
    await finished(transaction);
  })()`);
}
