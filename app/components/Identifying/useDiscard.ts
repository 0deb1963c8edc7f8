import {useStack} from '../../navigation/routes';
import {useStoreDispatch} from '../../store/hooks';
import {discardStarted} from '../../store/slices/queue';

interface Discard {
  discard(): void;
  retake(): void;
}

/** The two ways to give up a photo that has not been saved. UndoBar ends them. */
export function useDiscard(observationId: string): Discard {
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const giveUp = (leave: () => void) => (): void => {
    // A screen that is on its way out can still be pressed.
    if (stack.isFocused()) {
      dispatch(discardStarted(observationId));
      leave();
    }
  };
  return {
    discard: giveUp(stack.goBack),
    retake: giveUp(() => stack.replace('Capture')),
  };
}
