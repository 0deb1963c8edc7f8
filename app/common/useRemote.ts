import type {Thunk} from '../store/types';
import {useRequest} from './useRequest';

/** An answer that a screen can do without. */
export function useRemote<T>(ask: () => Thunk<T>): T | undefined {
  return useRequest(ask).answer;
}
