import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../contract';
import {nearestFamiliarThing} from '../../rules/familiarSizes';
import {usePalette} from '../../styles/usePalette';
import {Bar} from '../../ui/Bar';
import {Spread, Stack} from '../../ui/layout';
import {Type} from '../../ui/Type';

/** Tenths matter only for the smallest. */
function roundMm(mm: number): number {
  return mm < 5 ? Math.round(mm * 10) / 10 : Math.round(mm);
}

export function useSizeText({sizeMeasure, sizeRangeMm}: Profile): string {
  const {t} = useTranslation();
  const [min, max] = [sizeRangeMm.min, sizeRangeMm.max].map(roundMm);
  const range =
    min === max ? t('profile.mm', {mm: min}) : t('profile.mmRange', {min, max});
  return `${t(`profile.${sizeMeasure}`)} ${range}`;
}

export function SizeComparison({profile}: {profile: Profile}): ReactElement {
  const {t} = useTranslation();
  const {accent, secondary} = usePalette();
  const familiar = nearestFamiliarThing(profile.avgSizeMm);
  const longest = Math.max(profile.avgSizeMm, familiar.mm);
  const bars = [
    {label: t('profile.thisInsect'), mm: profile.avgSizeMm, color: accent},
    {label: t(`things.${familiar.thing}`), mm: familiar.mm, color: secondary},
  ];
  return (
    <>
      <Type>{useSizeText(profile)}</Type>
      {bars.map(({label, mm, color}) => (
        <Stack key={label} gap={3}>
          <Spread>
            <Type variant="caption" tone="secondary">
              {label}
            </Type>
            <Type variant="caption" tone="secondary">
              {t('profile.mm', {mm: roundMm(mm)})}
            </Type>
          </Spread>
          <Bar bare share={mm / longest} color={color} />
        </Stack>
      ))}
    </>
  );
}
