import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Inherited, Profile} from '../../../contract';
import {Type} from '../../ui/Type';

interface Props {
  profile: Profile;
  field: keyof Inherited | undefined;
}

/** Says which group a field describes, where it is not the species' own. */
export function InheritedNote({profile, field}: Props): ReactElement | null {
  const {t} = useTranslation();
  const rank = field && profile.inherited[field];
  const names = {
    genus: profile.scientificName.split(' ')[0],
    family: profile.familyCommonName,
    order: profile.orderCommonName,
  };
  return rank ? (
    <Type variant="caption" tone="secondary">
      {t(`profile.inherited.${rank}`, {name: names[rank]})}
    </Type>
  ) : null;
}
