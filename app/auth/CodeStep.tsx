import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {codeSchema} from '../../contract';
import {useStoreDispatch} from '../store/hooks';
import {signInByEmail} from '../store/signIn';
import {Button} from '../ui/Button';
import {Field} from '../ui/Field';
import {Type} from '../ui/Type';
import type {SentCode} from './EmailStep';
import {useSignInStep} from './useSignInStep';

interface Props extends SentCode {
  onBack(): void;
}

export function CodeStep({email, emailDelivery, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const [code, setCode] = useState('');
  const verify = useSignInStep(
    () => dispatch(signInByEmail({email, code})),
    'code',
  );
  const submit = (): void =>
    codeSchema.safeParse(code).success
      ? verify.run()
      : verify.setError(t('welcome.codeInvalid'));

  return (
    <>
      <Type role="status">
        {t(
          emailDelivery === 'email'
            ? 'welcome.sentByEmail'
            : 'welcome.sentToTerminal',
          {email},
        )}
      </Type>
      <Field
        label={t('welcome.code')}
        error={verify.error}
        value={code}
        // A pasted code may come with spaces, or with the word before it.
        onChangeText={text => setCode(text.replace(/\D/g, ''))}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        autoFocus
      />
      <Button label={t('welcome.signIn')} busy={verify.busy} onPress={submit} />
      <Button kind="plain" label={t('welcome.newCode')} onPress={onBack} />
    </>
  );
}
