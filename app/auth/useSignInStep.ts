import {useState} from 'react';
import {type Action, useAction} from '../common/useAction';
import {type Attempt, describeSignInProblem} from './signInProblem';

export interface SignInStep<Args extends unknown[]> extends Action<Args> {
  error: string | null;
  setError(error: string | null): void;
}

/** An action whose failure stays on the page. */
export function useSignInStep<Args extends unknown[]>(
  step: (...args: Args) => Promise<unknown>,
  attempt: Attempt,
): SignInStep<Args> {
  const [error, setError] = useState<string | null>(null);
  const action = useAction(
    (...args: Args) => {
      setError(null);
      return step(...args);
    },
    failure => setError(describeSignInProblem(failure, attempt)),
  );
  return {...action, error, setError};
}
