import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {showError} from '../../common/errors';
import {useLastDefined} from '../../common/useLastDefined';
import {useStack} from '../../navigation/routes';
import {discardWaiting} from '../../rules/deleting';
import type {WaitingObservation} from '../../rules/records';
import {remove} from '../../store/finds';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectWaitingById} from '../../store/selectors';
import type {Obstacle} from '../../store/slices/queue';

interface Progress {
  photo: WaitingObservation | undefined;
  obstacle: Obstacle | null;
}

/** Watches one photo go through the queue, and moves on to its result. */
export function useProgress(observationId: string): Progress {
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const photo = useLastDefined(
    useStoreValue(state => selectWaitingById(state, observationId)),
  );
  const obstacle = useStoreValue(state => state.queue.obstacle);
  const isFocused = useIsFocused();
  const status = photo?.status;

  useEffect(() => {
    // Unfocused, it would replace the viewer or first aid, which lie over it.
    if (status === 'identified' && isFocused) {
      stack.replace('Result', {observationId});
    }
    if (status === 'unrecognised') {
      // Once it has been seen, nothing of it is kept.
      return stack.addListener('beforeRemove', () => {
        dispatch(remove(discardWaiting, observationId)).catch(showError);
      });
    }
  }, [dispatch, isFocused, observationId, stack, status]);

  return {photo, obstacle};
}
