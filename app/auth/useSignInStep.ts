import {useState} from 'react';
import {type Action, useAction} from '../common/useAction';
import {describeError} from '../common/errors';
import {ApiError} from '../services/api/ApiError';

export interface SignInStep<Args extends unknown[]> extends Action<Args> {
  error: string | null;
  setError(error: string | null): void;
}

/** An action whose failure stays on the page, with its own words for a no. */
export function useSignInStep<Args extends unknown[]>(
  step: (...args: Args) => Promise<unknown>,
  whenRefused: string,
): SignInStep<Args> {
  const [error, setError] = useState<string | null>(null);
  const action = useAction(
    (...args: Args) => {
      setError(null);
      return step(...args);
    },
    failure => {
      const refused = failure instanceof ApiError && failure.kind === 'refused';
      setError(refused ? whenRefused : describeError(failure));
    },
  );
  return {...action, error, setError};
}
