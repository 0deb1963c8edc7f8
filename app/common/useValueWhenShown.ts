import {useNavigation} from '@react-navigation/native';
import {useEffect, useReducer, useRef} from 'react';
import {useStoreValue} from '../store/hooks';
import type {State} from '../store/types';

/**
 * A store value that stands still while its screen is out of sight, so that a
 * save does not wait for hidden tabs to sort and count the whole collection.
 */
export function useValueWhenShown<T>(select: (state: State) => T): T {
  const navigation = useNavigation();
  const [, catchUp] = useReducer((turn: number) => turn + 1, 0);
  useEffect(() => navigation.addListener('focus', catchUp), [navigation]);

  const last = useRef<{value: T}>(null);
  return useStoreValue(state => {
    if (!last.current || navigation.isFocused()) {
      last.current = {value: select(state)};
    }
    return last.current.value;
  });
}
