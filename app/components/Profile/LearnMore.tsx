import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {showProblem} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {articleUrl} from '../../rules/article';
import {openExternal} from '../../services/device/links';
import {useStoreValue} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';
import {Button} from '../../ui/Button';

export function LearnMore({
  profile: {encyclopediaId},
}: {
  profile: Profile;
}): ReactElement | null {
  const {t} = useTranslation();
  const language = useStoreValue(selectLanguage);
  const open = useAction(openExternal, () => showProblem(t('errors.link')));
  return encyclopediaId ? (
    <Button
      kind="secondary"
      icon="open-outline"
      label={t('species.learnMore')}
      onPress={() => open.run(articleUrl(encyclopediaId, language))}
    />
  ) : null;
}
