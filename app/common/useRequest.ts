import {useEffect, useReducer, useState} from 'react';
import {useStoreDispatch, useStoreValue} from '../store/hooks';
import type {Thunk} from '../store/types';

export interface Request<T> {
  answer?: T;
  /** Set while there is no answer, if the last try failed. */
  error?: unknown;
  retry(): void;
}

/** Asks the server, and again on reconnecting. A new `ask` starts afresh. */
export function useRequest<T>(ask: () => Thunk<T>): Request<T> {
  const dispatch = useStoreDispatch();
  const seemsOnline = useStoreValue(state => state.queue.seemsOnline);
  const [turn, retry] = useReducer((count: number) => count + 1, 0);
  const [answered, setAnswered] = useState<{ask: unknown; answer: T}>();
  const [failed, setFailed] = useState<{
    ask: unknown;
    turn: number;
    error: unknown;
  }>();
  useEffect(() => {
    let wanted = true;
    dispatch(ask()).then(
      answer => wanted && setAnswered({ask, answer}),
      error => wanted && setFailed({ask, turn, error}),
    );
    return () => {
      wanted = false;
    };
  }, [ask, dispatch, seemsOnline, turn]);

  if (answered?.ask === ask) {
    return {answer: answered.answer, retry};
  }
  const hasFailed = failed?.ask === ask && failed.turn === turn;
  return {error: hasFailed ? failed.error : undefined, retry};
}
