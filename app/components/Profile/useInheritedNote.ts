import {useTranslation} from 'react-i18next';
import type {Inherited, Profile} from '../../../contract';

/** Says which group a field describes, where it is not the species' own. */
export function useInheritedNote(
  profile: Profile,
  field: keyof Inherited | undefined,
): string | null {
  const {t} = useTranslation();
  const rank = field && profile.inherited[field];
  const names = {
    genus: profile.scientificName.split(' ')[0],
    family: profile.familyCommonName,
    order: profile.orderCommonName,
  };
  return rank ? t(`profile.inherited.${rank}`, {name: names[rank]}) : null;
}
