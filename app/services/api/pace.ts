import type {AxiosProgressEvent, AxiosRequestConfig} from 'axios';
import {REQUEST_TIMEOUT_MS, uploadDeadline} from '../../../contract';
import {linkedController} from './linkedController';

export interface PacedRequest {
  request: AxiosRequestConfig;
  wasTooSlow(): boolean;
  /** Call once the request has ended. */
  release(): void;
}

/** Lets a transfer take any time, as long as it neither stalls nor crawls. */
export function paced(request: AxiosRequestConfig): PacedRequest {
  const {signal, abort, unlink} = linkedController(request.signal);
  const firstDeadline = performance.now() + REQUEST_TIMEOUT_MS;
  let deadline = firstDeadline;
  let isTooSlow = false;
  let isOver = false;
  const giveUp = (): void => {
    isTooSlow = true;
    abort();
  };
  let timer = setTimeout(giveUp, REQUEST_TIMEOUT_MS);

  const advance = (progress: AxiosProgressEvent): void => {
    const {bytes, loaded, total, upload} = progress;
    const now = performance.now();
    deadline = uploadDeadline(deadline, bytes, now);
    // "Sent" means handed to the system, whose buffer can hold a whole photo.
    // It drains unseen, so it gets as long as the slowest pace would need.
    if (upload && loaded === total) {
      deadline = uploadDeadline(firstDeadline, loaded, Infinity);
    }
    clearTimeout(timer);
    if (!isOver) {
      timer = setTimeout(giveUp, deadline - now);
    }
  };
  const watched = (
    listener: AxiosRequestConfig['onUploadProgress'],
  ): typeof listener =>
    listener &&
    (progress => {
      advance(progress);
      listener(progress);
    });

  return {
    request: {
      ...request,
      timeout: 0,
      signal,
      onUploadProgress: watched(request.onUploadProgress),
      onDownloadProgress: watched(request.onDownloadProgress),
    },
    wasTooSlow: () => isTooSlow,
    release() {
      isOver = true;
      clearTimeout(timer);
      unlink();
    },
  };
}
