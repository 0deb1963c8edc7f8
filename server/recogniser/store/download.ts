import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {DownloadError, ModelError, RefusedModelError} from '../errors';
import type {ByteRange, ModelFile} from '../Model';
import type {Advance} from '../progress';
import {readRange, type Source, UnreachableError, urlOf} from './hub';

const megabytes = (bytes: number): number => Math.ceil(bytes / 1e6);

async function isIntact(file: string, {expected}: ModelFile): Promise<boolean> {
  if (!expected) {
    return isJson(await fs.promises.readFile(file, 'utf8'));
  }
  const hash = createHash('sha256');
  await pipeline(fs.createReadStream(file, {highWaterMark: 2 ** 22}), hash);
  return hash.digest('hex') === expected.sha256;
}

function isJson(text: string): boolean {
  try {
    JSON.parse(text);
    return true;
  } catch {
    return false;
  }
}

/** What is left of the ranges after their first `bytes`. */
function after(bytes: number, [first, ...rest]: ByteRange[]): ByteRange[] {
  if (!first) {
    return [];
  }
  const [start, end] = first;
  return start + bytes < end
    ? [[start + bytes, end], ...rest]
    : after(bytes - (end - start), rest);
}

async function fetchRest(
  source: Source,
  file: ModelFile,
  partFile: string,
  advance: Advance,
): Promise<void> {
  const part = await fs.promises.open(partFile, 'a');
  try {
    let {size: bytes} = await part.stat();
    for (const range of after(bytes, file.excerpt?.ranges ?? [[0, Infinity]])) {
      for await (const chunk of readRange(source, file, range)) {
        await part.writeFile(chunk);
        bytes += chunk.length;
        advance(megabytes(bytes));
      }
    }
    await part.sync();
  } finally {
    await part.close();
  }
}

async function download(source: Source, file: ModelFile): Promise<void> {
  const {model, folder, progress} = source;
  const url = urlOf(source, file);
  const partFile = path.join(folder, `${file.name}.part`);
  const {default: retry} = await import('p-retry');
  const attempts = (advance: Advance): Promise<void> =>
    retry(() => fetchRest(source, file, partFile, advance), {
      retries: 4,
      minTimeout: 500,
      // A machine with no network should hear so at once.
      shouldRetry: error =>
        !(error instanceof RefusedModelError) &&
        !(error instanceof UnreachableError && error.attemptNumber === 1),
    });
  const fetchAll = file.expected
    ? progress.during(
        `Downloading ${model.title}, ${file.name} (MB)`,
        megabytes(file.expected.bytes),
        attempts,
      )
    : attempts(() => undefined);
  await fetchAll.catch((error: Error) => {
    throw error instanceof RefusedModelError
      ? error
      : new DownloadError(
          `Could not download ${url}: ${error.message}. Start again to resume, or ` +
            `put the file in ${folder} by hand.`,
        );
  });
  if (!(await isIntact(partFile, file))) {
    fs.rmSync(partFile);
    throw new DownloadError(
      `${url} arrived damaged and was deleted. Start again to fetch it anew.`,
    );
  }
  fs.renameSync(partFile, path.join(folder, file.name));
}

/** The path of one of the publisher's files, checked, and fetched if missing. */
export async function obtain(source: Source, file: ModelFile): Promise<string> {
  const target = path.join(source.folder, file.name);
  if (!fs.existsSync(target)) {
    await download(source, file);
  } else if (!(await isIntact(target, file))) {
    throw new ModelError(
      `${target} is not the published file. Delete it and start again.`,
    );
  }
  return target;
}
