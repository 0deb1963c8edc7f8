import {RefusedModelError} from '../errors';
import type {ByteRange, Model, ModelFile} from '../Model';
import type {Progress} from '../progress';

export interface Source {
  model: Model;
  folder: string;
  /** The address of the Hugging Face hub, or of a mirror. */
  hub: string;
  progress: Progress;
}

/** Nothing answered at all. */
export class UnreachableError extends Error {}

const REFUSALS = [401, 403, 404, 410, 451];
const RANGE_PAST_END = 416;
const PARTIAL_CONTENT = 206;
const STALLED_AFTER_MS = 60_000;

export function urlOf({hub, model}: Source, file: ModelFile): string {
  const name = file.excerpt?.of ?? file.name;
  return `${hub}/${model.repository}/resolve/${model.revision}/${name}`;
}

/** Part of a published file, through HTTPS_PROXY where that is set. */
export async function* readRange(
  source: Source,
  file: ModelFile,
  [start, end]: ByteRange,
  signal?: AbortSignal,
): AsyncGenerator<Uint8Array> {
  const {EnvHttpProxyAgent, fetch} = await import('undici');
  const dispatcher = new EnvHttpProxyAgent({bodyTimeout: STALLED_AFTER_MS});
  const last = end === Infinity ? '' : end - 1;
  const isWhole = start === 0 && end === Infinity;
  try {
    const {ok, status, body} = await fetch(urlOf(source, file), {
      dispatcher,
      signal,
      headers: isWhole ? {} : {range: `bytes=${start}-${last}`},
    }).catch((error: Error) => {
      // fetch's own message says only that it failed.
      throw new UnreachableError(((error.cause as Error) ?? error).message);
    });
    if (status === RANGE_PAST_END) {
      return;
    }
    if (!ok || !body) {
      throw REFUSALS.includes(status)
        ? new RefusedModelError(
            source.model,
            `The hub refused ${source.model.title} (HTTP ${status}).`,
          )
        : new Error(`HTTP ${status}`);
    }
    // Some mirrors and proxies ignore the range, and send the whole file.
    let at = status === PARTIAL_CONTENT ? start : 0;
    for await (const chunk of body) {
      yield chunk.subarray(Math.max(0, start - at), end - at);
      at += chunk.length;
      if (at >= end) {
        return;
      }
    }
  } finally {
    await dispatcher.destroy();
  }
}
