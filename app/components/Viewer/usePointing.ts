import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Point} from '../../../contract';
import {describeError} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {useStack} from '../../navigation/routes';
import {canHurt, warningOfReply} from '../../rules/warning';
import {ApiError} from '../../services/api/ApiError';
import {useStoreDispatch} from '../../store/hooks';
import {identifyAgain} from '../../store/identifying';

export interface Pointing {
  ring: Point | undefined;
  pointAt(spot: Point): void;
  identify(): void;
  busy: boolean;
  problem: string | null;
}

/** Leaves the viewer once the spot has given an answer. */
export function usePointing(observationId: string): Pointing {
  const {t} = useTranslation();
  const stack = useStack();
  const dispatch = useStoreDispatch();
  const [ring, setRing] = useState<Point>();
  const [problem, setProblem] = useState<string | null>(null);
  const {run, busy} = useAction(
    async () => {
      setProblem(null);
      const reply = await dispatch(identifyAgain(observationId, ring));
      if (reply && !reply.isInsect) {
        const isWarned = canHurt(warningOfReply(reply));
        setProblem(t(isWarned ? 'viewer.nothingButWarning' : 'viewer.nothing'));
      } else if (reply && stack.isFocused()) {
        stack.goBack();
      }
    },
    error =>
      setProblem(
        error instanceof ApiError && error.kind === 'unreachable'
          ? t('viewer.offline')
          : describeError(error),
      ),
  );
  const pointAt = (spot: Point): void => {
    if (!busy) {
      setRing(spot);
      setProblem(null);
    }
  };
  return {ring, pointAt, identify: run, busy, problem};
}
