import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useHasLasted} from '../../common/useHasLasted';
import {useLastDefined} from '../../common/useLastDefined';
import {useStack} from '../../navigation/routes';
import type {WaitingObservation} from '../../rules/records';
import {useStoreValue} from '../../store/hooks';
import {selectWaitingById} from '../../store/selectors';
import type {Obstacle} from '../../store/slices/queue';
import type {State} from '../../store/types';

/** After this long, the screen says that there is no need to wait. */
const PATIENCE_MS = 12_000;

export type Delay = Obstacle | 'unreachable' | 'slow';

interface Progress {
  photo: WaitingObservation | undefined;
  delay: Delay | null;
}

function selectDelay({queue}: State): Delay | null {
  if (queue.obstacle !== 'offline') {
    return queue.obstacle;
  }
  if (queue.sentShare !== null) {
    return 'slow';
  }
  return queue.seemsOnline ? 'unreachable' : 'offline';
}

/** Watches one photo go through the queue, and moves on to its result. */
export function useProgress(observationId: string): Progress {
  const stack = useStack();
  const photo = useLastDefined(
    useStoreValue(state => selectWaitingById(state, observationId)),
  );
  const delay = useStoreValue(selectDelay);
  const isFocused = useIsFocused();
  const status = photo?.status;

  useEffect(() => {
    // Unfocused, it would replace the viewer or first aid, which lie over it.
    if (status === 'identified' && isFocused) {
      stack.replace('Result', {observationId});
    }
  }, [isFocused, observationId, stack, status]);

  const isSlow = useHasLasted(status === 'pending', PATIENCE_MS);
  return {photo, delay: delay ?? (isSlow ? 'slow' : null)};
}
