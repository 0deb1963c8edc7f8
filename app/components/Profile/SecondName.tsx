import type {ReactElement} from 'react';
import type {Profile} from '../../../contract';
import {displayName, type Named} from '../../rules/names';
import {Type} from '../../ui/Type';

interface Props {
  profile: Named & Partial<Pick<Profile, 'familyCommonName'>>;
}

/** The line under a name: the Latin, or the family where the name is Latin. */
export function SecondName({profile}: Props): ReactElement | null {
  const isLatinAbove = displayName(profile) === profile.scientificName;
  const text = isLatinAbove ? profile.familyCommonName : profile.scientificName;
  return text ? (
    <Type variant={isLatinAbove ? 'small' : 'latin'} tone="secondary">
      {text}
    </Type>
  ) : null;
}
