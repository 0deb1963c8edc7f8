import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {watchLinks} from '../services/device/links';
import {useStoreValue} from '../store/hooks';
import {selectUser} from '../store/selectors';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {Type} from '../ui/Type';
import {LinkButtons} from './LinkButtons';
import {parseSignInLink} from './signInLink';

function Offer(): ReactElement | null {
  const {t} = useTranslation();
  const email = useStoreValue(state => selectUser(state)?.email);
  const [token, setToken] = useState<string | null>(null);
  useEffect(
    () =>
      watchLinks(url => {
        const link = parseSignInLink(url);
        if (link?.kind === 'token') {
          setToken(link.value);
        }
      }),
    [],
  );
  const stay = (): void => setToken(null);
  return token ? (
    <Sheet title={t('switchAccount.title')} onClose={stay}>
      <Type>{t('switchAccount.body', {email})}</Type>
      <LinkButtons key={token} token={token} label={t('switchAccount.go')} />
      <Button kind="plain" label={t('switchAccount.stay')} onPress={stay} />
    </Sheet>
  ) : null;
}

/** Answers a sign-in link that is opened while someone is signed in. */
export function SwitchOffer(): ReactElement | null {
  const phase = useStoreValue(state => state.session.phase);
  return phase === 'signedIn' ? <Offer /> : null;
}
