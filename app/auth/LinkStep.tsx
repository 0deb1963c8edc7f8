import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../ui/Button';
import {Heading} from '../ui/Type';
import {LinkButtons} from './LinkButtons';

interface Props {
  token: string;
  onBack(): void;
}

export function LinkStep({token, onBack}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <Heading>{t('welcome.linkReady')}</Heading>
      <LinkButtons token={token} label={t('welcome.signInHere')} />
      <Button kind="plain" label={t('welcome.newCode')} onPress={onBack} />
    </>
  );
}
