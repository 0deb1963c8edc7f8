import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LanguageChoice} from '../components/Settings/LanguageChoice';
import {showError} from '../common/errors';
import {useStoreDispatch} from '../store/hooks';
import {changeAppearance} from '../store/preferences';
import {Button} from '../ui/Button';
import {Heading} from '../ui/Type';

export function LanguageStep({onDone}: {onDone(): void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const keepLanguage = (): void => {
    dispatch(changeAppearance({})).catch(showError);
    onDone();
  };
  return (
    <>
      <Heading>{t('welcome.chooseLanguage')}</Heading>
      <LanguageChoice />
      <Button label={t('actions.continue')} onPress={keepLanguage} />
    </>
  );
}
