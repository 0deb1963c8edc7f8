import type {ReactElement} from 'react';
import type {Profile} from '../../../contract';
import {Type} from '../../ui/Type';

/** The line under a name: the Latin, or the family where the name is Latin. */
export function SecondName({profile}: {profile: Profile}): ReactElement {
  const hasCommonName = profile.commonName !== profile.scientificName;
  return (
    <Type variant={hasCommonName ? 'latin' : 'small'} tone="secondary">
      {hasCommonName ? profile.scientificName : profile.familyCommonName}
    </Type>
  );
}
