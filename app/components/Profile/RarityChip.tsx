import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePalette} from '../../styles/usePalette';
import {Chip} from '../../ui/Chip';

export const RARITIES = [1, 2, 3, 4, 5] as const;
export type Rarity = (typeof RARITIES)[number];

export function RarityChip({rarity}: {rarity: number | null}): ReactElement {
  const {t} = useTranslation();
  const {accentSoft, accentText} = usePalette();
  if (rarity === null) {
    return <Chip label={t('profile.rarityUnknown')} />;
  }
  return (
    <Chip
      label={t(`rarity.level${rarity as Rarity}`)}
      tint={{fill: accentSoft, ink: accentText}}
    />
  );
}
