import fs from 'node:fs/promises';
import {STORAGE_FULL} from '../../contract';
import {MINUTE, SECOND} from '../durations';
import {MEGABYTE} from '../sizes';
import {HttpError} from './HttpError';

/** Uploads leave this free, so that sign-ins and deletions can be written. */
const RESERVE = {bytes: 64 * MEGABYTE, atMostShare: 0.05};
const FAILURE_COUNTS_FOR = MINUTE;

/** From the file system, SQLite and PostgreSQL. */
const OUT_OF_ROOM = /^(ENOSPC|EDQUOT|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;

export function isOutOfRoom(error: unknown): boolean {
  const {code, cause} = Object(error) as NodeJS.ErrnoException;
  return OUT_OF_ROOM.test(String(code)) || (!!cause && isOutOfRoom(cause));
}

export function storageFull(cause: unknown): HttpError {
  return new HttpError(
    503,
    STORAGE_FULL,
    'The server has no room left. Try again later.',
    {cause, retryAfterSeconds: MINUTE / SECOND},
  );
}

/** Knows whether the server can still store what it is sent. */
export class StorageRoom {
  private failedAt = -Infinity;

  /** Without a folder, when all data is elsewhere, only failures tell. */
  constructor(private readonly folder?: string) {}

  note(error: unknown): void {
    if (isOutOfRoom(error)) {
      this.failedAt = Date.now();
    }
  }

  async isFull(): Promise<boolean> {
    return (
      Date.now() < this.failedAt + FAILURE_COUNTS_FOR || this.isDownToReserve()
    );
  }

  async refuseIfFull(): Promise<void> {
    if (await this.isDownToReserve()) {
      throw storageFull(new Error('The disk of DATA_DIR is full'));
    }
  }

  private async isDownToReserve(): Promise<boolean> {
    if (!this.folder) {
      return false;
    }
    const {bavail, blocks, bsize} = await fs.statfs(this.folder);
    return (
      bavail < Math.min(RESERVE.bytes / bsize, RESERVE.atMostShare * blocks)
    );
  }
}
