import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {UNCERTAIN_BELOW} from '../../../contract';
import {showProblem} from '../../common/errors';
import {useAction} from '../../common/useAction';
import {breakable} from '../../i18n/breakable';
import {articleUrl} from '../../rules/article';
import type {Observation, Species} from '../../rules/records';
import {savedWarning} from '../../rules/warning';
import {openExternal} from '../../services/device/links';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';
import {translateSpecies} from '../../store/species';
import {Button} from '../../ui/Button';
import {HeroPhoto} from '../../ui/HeroPhoto';
import {Stack} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {DangerBanner, useDangerWords} from '../Profile/danger';
import {ProfileFacts} from '../Profile/ProfileFacts';
import {SecondName} from '../Profile/SecondName';

interface Props {
  species: Species;
  /** The observation whose photo is on top. The warning under it is its own. */
  shown: Observation | undefined;
  count: number;
}

export function SpeciesProfile({species, shown, count}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const language = useStoreValue(selectLanguage);
  const translate = useAction(() => dispatch(translateSpecies(species)));
  const learnMore = useAction(openExternal, () =>
    showProblem(t('errors.link')),
  );
  const uncertain = (shown?.confidence ?? 0) < UNCERTAIN_BELOW;
  const danger = useDangerWords(
    species,
    savedWarning(species, shown),
    uncertain,
  );
  const {encyclopediaId} = species;

  return (
    <Stack>
      <HeroPhoto localPhotoUri={shown?.localPhotoUri} />
      <Stack gap={0}>
        {shown && uncertain && (
          <Type variant="label" tone="accentText">
            {t('result.uncertain')}
          </Type>
        )}
        <Heading variant="title">{breakable(species.commonName)}</Heading>
        <SecondName profile={species} />
      </Stack>
      <DangerBanner {...danger} />
      {species.profileLanguage !== language && (
        <Button
          kind="secondary"
          icon="language-outline"
          label={t('species.translate')}
          busy={translate.busy}
          onPress={translate.run}
        />
      )}
      <ProfileFacts profile={species} />
      {encyclopediaId && (
        <Button
          kind="secondary"
          icon="open-outline"
          label={t('species.learnMore')}
          onPress={() => learnMore.run(articleUrl(encyclopediaId, language))}
        />
      )}
      <Heading>{t('species.observations', {count})}</Heading>
    </Stack>
  );
}
