import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {showError} from '../common/errors';
import {CLIENT} from '../config/settings';
import {openSignInPage} from '../services/device/links';
import {useStoreDispatch} from '../store/hooks';
import {signInByEmail} from '../store/signIn';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {phoneAppLink} from './signInLink';
import {useSignInStep} from './useSignInStep';

interface Props {
  token: string;
  label: string;
}

/** Spends a mail's link, here or in the phone app. */
export function LinkButtons({token, label}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const verify = useSignInStep(() => dispatch(signInByEmail({token})), 'link');
  return (
    <>
      {verify.error && <Notice isError text={verify.error} />}
      <Button label={label} busy={verify.busy} onPress={verify.run} />
      {CLIENT === 'browser' && (
        <Button
          kind="secondary"
          label={t('welcome.openPhoneApp')}
          onPress={() => openSignInPage(phoneAppLink(token)).catch(showError)}
        />
      )}
    </>
  );
}
