import {STORAGE_FULL} from '../../../contract';
import {ApiError} from '../../services/api/ApiError';
import type {Obstacle} from '../slices/queue';

export function obstacleOf(error: unknown): Obstacle {
  if (!(error instanceof ApiError)) {
    return 'storage';
  }
  if (error.details.code === STORAGE_FULL) {
    return 'serverFull';
  }
  return error.kind === 'busy' ? 'busy' : 'offline';
}
