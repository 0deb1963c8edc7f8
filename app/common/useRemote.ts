import {useEffect, useState} from 'react';
import {useStoreDispatch, useStoreValue} from '../store/hooks';
import type {Thunk} from '../store/types';

/** An answer that a screen can do without, asked again on reconnecting. */
export function useRemote<T>(ask: () => Thunk<T>): T | undefined {
  const dispatch = useStoreDispatch();
  const seemsOnline = useStoreValue(state => state.queue.seemsOnline);
  const [answer, setAnswer] = useState<T>();
  useEffect(() => {
    dispatch(ask()).then(setAnswer, () => undefined);
  }, [ask, dispatch, seemsOnline]);
  return answer;
}
