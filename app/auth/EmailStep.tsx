import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type EmailLinkReply, emailSchema} from '../../contract';
import {useRemote} from '../common/useRemote';
import {LanguageChoice} from '../components/Settings/LanguageChoice';
import {useStoreDispatch} from '../store/hooks';
import {
  fetchSignInOptions,
  requestEmailLink,
  startSocialSignIn,
} from '../store/signIn';
import {Button} from '../ui/Button';
import {Field} from '../ui/Field';
import {Notice} from '../ui/Notice';
import {Type} from '../ui/Type';
import {useSignInStep} from './useSignInStep';

export interface SentCode extends EmailLinkReply {
  email: string;
}

interface Props {
  initialEmail: string;
  onSent(sent: SentCode): void;
}

export function EmailStep({initialEmail, onSent}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const [typed, setTyped] = useState(initialEmail);
  const providers = useRemote(fetchSignInOptions)?.providers ?? [];

  const send = useSignInStep(async (email: string) => {
    onSent({email, ...(await dispatch(requestEmailLink(email)))});
  }, 'mail');
  const social = useSignInStep(
    (provider: string) => dispatch(startSocialSignIn(provider)),
    'social',
  );
  const submit = (): void => {
    const {data: email} = emailSchema.safeParse(typed);
    if (email) {
      send.run(email);
    } else {
      send.setError(t('welcome.emailInvalid'));
    }
  };

  return (
    <>
      <Field
        label={t('welcome.email')}
        hint={t('welcome.emailHint')}
        error={send.error}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        enterKeyHint="send"
      />
      <Button label={t('welcome.sendLink')} busy={send.busy} onPress={submit} />
      {providers.map(({id, name}) => (
        <Button
          key={id}
          kind="secondary"
          label={t('welcome.continueWith', {provider: name})}
          disabled={social.busy}
          onPress={() => social.run(id)}
        />
      ))}
      {social.error && <Notice isError text={social.error} />}
      <Type variant="caption" tone="secondary">
        {t('welcome.sharedAddress')}
      </Type>
      <LanguageChoice />
    </>
  );
}
