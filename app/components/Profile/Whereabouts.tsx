import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {habitatNames} from '../../rules/habitat';
import {Chip} from '../../ui/Chip';
import {Wrap} from '../../ui/layout';
import {Type} from '../../ui/Type';
import {InheritedNote} from './InheritedNote';

/** The kinds of place to look in, then the parts of the world. */
export function Whereabouts({profile}: {profile: Profile}): ReactElement {
  const {t} = useTranslation();
  const {habitats = [], habitatRegions, rangeIsUnknown} = profile;
  return (
    <>
      {habitats.length > 0 && (
        <>
          <InheritedNote profile={profile} field="habitats" />
          <Type>{habitats.map(code => t(`habitats.${code}`)).join(' · ')}</Type>
        </>
      )}
      {rangeIsUnknown ? (
        <Type variant="small" tone="secondary">
          {t('profile.rangeUnknown')}
        </Type>
      ) : (
        <>
          <InheritedNote profile={profile} field="habitatRegions" />
          <Wrap>
            {habitatNames(habitatRegions).map(name => (
              <Chip key={name} label={t(`regions.${name}`)} />
            ))}
          </Wrap>
        </>
      )}
    </>
  );
}
