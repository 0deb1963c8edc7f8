import {type Region, REGIONS} from '../../contract';

export type HabitatName = Region | 'north-america' | 'worldwide';

/** The fewest names that say where it lives. */
export function habitatNames(regions: Region[]): HabitatName[] {
  if (regions.length >= REGIONS.length - 1) {
    return ['worldwide'];
  }
  const elsewhere = regions.filter(region => !region.endsWith('north-america'));
  return regions.length - elsewhere.length === 2
    ? ['north-america', ...elsewhere]
    : regions;
}
