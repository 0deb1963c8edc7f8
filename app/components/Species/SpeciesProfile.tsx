import {memo, type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {isWorse} from '../../../contract';
import {useAction} from '../../common/useAction';
import {standingOf} from '../../rules/names';
import type {Observation, Species, Warning} from '../../rules/records';
import {
  collectedWarning,
  isSafeToTouch,
  savedWarning,
} from '../../rules/warning';
import {useStoreDispatch, useStoreValue} from '../../store/hooks';
import {selectLanguage} from '../../store/selectors';
import {translateSpecies} from '../../store/species';
import {usePalette} from '../../styles/usePalette';
import {Button} from '../../ui/Button';
import {Stack} from '../../ui/layout';
import {Heading, Type} from '../../ui/Type';
import {PhotoAndName} from '../Photo/PhotoAndName';
import {LearnMore} from '../Profile/LearnMore';
import {Name, StandingLabel} from '../Profile/Name';
import {ProfileFacts} from '../Profile/ProfileFacts';
import {DangerBanner} from '../Warning/DangerBanner';
import {DangerNotes} from '../Warning/DangerNotes';
import {useCauseWords} from '../Warning/useCauseWords';
import {NameActions} from './NameActions';

function PhotoWarning({
  species,
  warning,
}: {
  species: Species;
  warning: Warning;
}): ReactElement {
  const {t} = useTranslation();
  const {ink} = usePalette().danger[warning.level];
  const {line, note} = useCauseWords(warning, species);
  return (
    <DangerBanner warning={warning}>
      <Type variant="smallStrong" color={ink}>
        {warning.cause?.kind === 'neighbour'
          ? line
          : t('danger.thisPhoto', {line})}
      </Type>
      {note && (
        <Type variant="small" color={ink}>
          {note}
        </Type>
      )}
    </DangerBanner>
  );
}

interface Props {
  species: Species;
  /** The observation whose photo is on top. */
  shown: Observation | undefined;
  observations: Observation[];
}

export const SpeciesProfile = memo(
  ({species, shown, observations}: Props): ReactElement => {
    const {t} = useTranslation();
    const dispatch = useStoreDispatch();
    const language = useStoreValue(selectLanguage);
    const translate = useAction(() => dispatch(translateSpecies(species)));
    // Out of sight at first, so a new name need not wait for them.
    const facts = useDeferredValue(species);
    const own = collectedWarning(species, observations);
    const ofPhoto = shown ? savedWarning(species, shown) : own;
    const mayTouch =
      shown && !species.dangerNote && isSafeToTouch(ofPhoto, shown);

    return (
      <Stack>
        <DangerBanner warning={own} ease={mayTouch ? 'touch' : 'look'} />
        {isWorse(ofPhoto.level, own.level) && (
          <PhotoWarning species={species} warning={ofPhoto} />
        )}
        <PhotoAndName photo={shown}>
          {shown && <StandingLabel standing={standingOf(shown)} />}
          <Name profile={species} />
          {shown && <NameActions species={species} observation={shown} />}
        </PhotoAndName>
        <DangerNotes profile={species} />
        {species.profileLanguage !== language && (
          <Button
            kind="secondary"
            icon="language-outline"
            label={t('species.translate')}
            busy={translate.busy}
            onPress={translate.run}
          />
        )}
        <ProfileFacts profile={facts} />
        <LearnMore profile={species} />
        <Heading>
          {t('species.observations', {count: observations.length})}
        </Heading>
      </Stack>
    );
  },
);
