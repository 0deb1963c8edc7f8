import {useEffect, useEffectEvent, useState} from 'react';
import {watchLinks} from '../services/device/links';
import {useStoreDispatch} from '../store/hooks';
import {finishSocialSignIn} from '../store/signIn';
import {parseSignInLink} from './signInLink';
import {type SignInStep, useSignInStep} from './useSignInStep';

interface SignInLinks {
  /** From a mail. It waits for a tap, since mail scanners open links too. */
  token: string | null;
  forgetToken(): void;
  social: SignInStep<[string]>;
}

export function useSignInLinks(): SignInLinks {
  const dispatch = useStoreDispatch();
  const [token, setToken] = useState<string | null>(null);
  const social = useSignInStep(
    (answer: string) => dispatch(finishSocialSignIn(answer)),
    'social',
  );

  const onLink = useEffectEvent((url: string) => {
    const link = parseSignInLink(url);
    if (link?.kind === 'social') {
      social.run(link.value);
    } else if (link) {
      setToken(link.value);
    }
  });
  useEffect(() => watchLinks(url => onLink(url)), []);

  return {token, forgetToken: () => setToken(null), social};
}
