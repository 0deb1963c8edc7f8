import type {AnyPhoto} from '../../rules/records';
import {useStoreValue} from '../../store/hooks';
import {selectObservationById, selectWaitingById} from '../../store/selectors';

/** A photo that waits, or one that is saved. */
export function usePhoto(id: string | undefined): AnyPhoto | undefined {
  return useStoreValue(state =>
    id
      ? (selectWaitingById(state, id) ?? selectObservationById(state, id))
      : undefined,
  );
}
