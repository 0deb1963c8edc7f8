import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LANGUAGES} from '../../../contract';
import {showError} from '../../common/errors';
import {LANGUAGE_NAMES} from '../../i18n';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {changeAppearance} from '../../store/preferences';
import {selectLanguage} from '../../store/selectors';
import {OneOf} from '../../ui/Chip';

export function LanguageChoice(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  return (
    <OneOf
      label={t('settings.language')}
      options={LANGUAGES}
      value={useStoreValue(selectLanguage)}
      labelOf={language => LANGUAGE_NAMES[language]}
      onChange={languageCode =>
        dispatch(changeAppearance({languageCode})).catch(showError)
      }
    />
  );
}
