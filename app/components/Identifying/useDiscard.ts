import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {discardWaiting} from '../../rules/deleting';
import {remove} from '../../store/finds';
import {useStoreDispatch} from '../../store/hooks';

interface Discard {
  discard(): void;
  retake(): void;
}

/** The two ways to give up a photo that has not been saved. */
export function useDiscard(observationId: string): Discard {
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const {run} = useAction(async (leave: () => void) => {
    await dispatch(remove(discardWaiting, observationId));
    leave();
  });
  return {
    discard: () => run(stack.goBack),
    retake: () => run(() => stack.replace('Capture')),
  };
}
