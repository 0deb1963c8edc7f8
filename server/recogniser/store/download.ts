import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {pipeline} from 'node:stream/promises';
import {ModelError, UnusableModelError} from '../errors';
import type {Model, ModelFile} from '../models/Model';
import type {Advance, Progress} from '../progress';

export interface Source {
  model: Model;
  folder: string;
  /** The address of the Hugging Face hub, or of a mirror. */
  hub: string;
  progress: Progress;
}

const REFUSALS = [401, 403, 404, 410, 451];
const RANGE_PAST_END = 416;
const PARTIAL_CONTENT = 206;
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

async function fetchRest(
  {title}: Model,
  url: string,
  partFile: string,
  advance: Advance,
): Promise<void> {
  const had = fs.statSync(partFile, {throwIfNoEntry: false})?.size ?? 0;
  const {ok, status, body} = await fetch(url, {
    headers: had > 0 ? {range: `bytes=${had}-`} : {},
  });
  if (!ok || !body) {
    await body?.cancel();
    if (status === RANGE_PAST_END) {
      return;
    }
    throw REFUSALS.includes(status)
      ? new UnusableModelError(`The hub refused ${title} (HTTP ${status}).`)
      : new Error(`HTTP ${status}`);
  }
  const resumes = status === PARTIAL_CONTENT;
  let bytes = resumes ? had : 0;
  const part = await fs.promises.open(partFile, resumes ? 'a' : 'w');
  try {
    for await (const chunk of body) {
      await part.writeFile(chunk);
      bytes += chunk.length;
      advance(megabytes(bytes));
    }
    await part.sync();
  } finally {
    await part.close();
  }
}

/** fetch wraps what went wrong in a TypeError that says only that it failed. */
function withCause(error: Error): never {
  throw error.cause ? new Error((error.cause as Error).message) : error;
}

async function download(source: Source, file: ModelFile): Promise<void> {
  const {model, folder, hub, progress} = source;
  const url = `${hub}/${model.repository}/resolve/${model.revision}/${file.name}`;
  const partFile = path.join(folder, `${file.name}.part`);
  const {default: retry} = await import('p-retry');
  const attempts = (advance: Advance): Promise<void> =>
    retry(() => fetchRest(model, url, partFile, advance).catch(withCause), {
      retries: 4,
      minTimeout: 500,
      shouldRetry: error => !(error instanceof UnusableModelError),
    });
  const fetchAll = file.expected
    ? progress.during(
        `Downloading ${model.title}, ${file.name} (MB)`,
        megabytes(file.expected.bytes),
        attempts,
      )
    : attempts(() => undefined);
  await fetchAll.catch((error: Error) => {
    throw error instanceof UnusableModelError
      ? error
      : new ModelError(
          `Could not download ${url}: ${error.message}. Start again to resume, or ` +
            `put the file in ${folder} by hand.`,
        );
  });
  if (!(await isIntact(partFile, file))) {
    fs.rmSync(partFile);
    throw new ModelError(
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
