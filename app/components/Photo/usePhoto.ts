import {useValueWhenShown} from '../../common/useValueWhenShown';
import type {AnyPhoto} from '../../rules/records';
import {selectObservationById, selectWaitingById} from '../../store/selectors';

/** A photo that waits, or one that is saved. */
export function usePhoto(id: string | undefined): AnyPhoto | undefined {
  return useValueWhenShown(state =>
    id
      ? (selectWaitingById(state, id) ?? selectObservationById(state, id))
      : undefined,
  );
}
