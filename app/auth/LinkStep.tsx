import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showError} from '../common/errors';
import {CLIENT} from '../config/settings';
import {openSignInPage} from '../services/device/links';
import {useStoreDispatch} from '../store/hooks';
import {signInByEmail} from '../store/signIn';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {Heading} from '../ui/Type';
import {phoneAppLink} from './signInLink';
import {useSignInStep} from './useSignInStep';

interface Props {
  token: string;
  onBack(): void;
}

export function LinkStep({token, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const verify = useSignInStep(
    () => dispatch(signInByEmail({token})),
    t('welcome.linkRefused'),
  );
  return (
    <>
      <Heading>{t('welcome.linkReady')}</Heading>
      {verify.error && <Notice isError text={verify.error} />}
      <Button
        label={t('welcome.signInHere')}
        busy={verify.busy}
        onPress={verify.run}
      />
      {CLIENT === 'browser' && (
        <Button
          kind="secondary"
          label={t('welcome.openPhoneApp')}
          onPress={() => openSignInPage(phoneAppLink(token)).catch(showError)}
        />
      )}
      <Button kind="plain" label={t('welcome.newCode')} onPress={onBack} />
    </>
  );
}
