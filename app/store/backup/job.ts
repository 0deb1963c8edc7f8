import type {Caller} from '../../services/api/Api';
import {ApiError, hasStatus} from '../../services/api/ApiError';
import type {OpenAccount, Thunk} from '../types';

/**
 * One small piece of a backup or a restore, which is safe to repeat. It asks
 * the server as `caller`, whose signal also fires when a photo wants the line.
 */
export type Job = (account: OpenAccount, caller: Caller) => Thunk;

export function hasCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.details.code === code;
}

/** For what the server may no longer have. */
export function nullIfGone(error: unknown): null {
  if (hasStatus(error, 404)) {
    return null;
  }
  throw error;
}
