import type {Place, Region} from '../../contract';
import {rangeOf, type Species} from '../catalogue';

type Rule = [area: string, region: Region, applies?: (place: Place) => boolean];

/** Countries, and the UN's numbered areas. The first rule that fits counts. */
const RULES: Rule[] = [
  ['US-HI', 'new-zealand-pacific'],
  ['021', 'western-north-america', ({lng}) => lng < -100 || lng > 0],
  ['021', 'eastern-north-america'],
  ['005', 'south-america'],
  ['419', 'central-america'],
  ['RU', 'northern-asia', ({lng}) => lng > 60 || lng < 0],
  ['IC', 'europe'],
  ['150', 'europe'],
  ['015', 'north-africa-middle-east'],
  ['145', 'north-africa-middle-east'],
  ['IR', 'north-africa-middle-east'],
  ['002', 'sub-saharan-africa'],
  ['CN', 'southern-asia', ({lat}) => lat < 27],
  ['TW', 'southern-asia'],
  ['034', 'southern-asia'],
  ['PG', 'australia'],
  ['ID', 'australia', ({lng}) => lng > 131],
  ['035', 'southern-asia'],
  ['142', 'northern-asia'],
  ['AU', 'australia'],
  ['009', 'new-zealand-pacific'],
];

/** Undefined on the open sea and in Antarctica. */
export async function regionOf(place: Place): Promise<Region | undefined> {
  const {isIn} = await import('@rapideditor/country-coder');
  return RULES.find(
    ([area, , applies]) =>
      (applies?.(place) ?? true) && isIn([place.lng, place.lat], area),
  )?.[1];
}

// Never zero: ranges are incomplete, and insects travel.
const ELSEWHERE = 0.02;
const ONLY_ITS_GROUP_IS_HERE = 0.3;
/** What a range most often lacks is the region next to it. */
const NEXT_DOOR = 0.1;

const BORDERS: [Region, Region][] = [
  ['western-north-america', 'eastern-north-america'],
  ['western-north-america', 'central-america'],
  ['eastern-north-america', 'central-america'],
  ['central-america', 'south-america'],
  ['europe', 'north-africa-middle-east'],
  ['europe', 'northern-asia'],
  ['northern-asia', 'southern-asia'],
];

function isNextTo(region: Region, others: Region[]): boolean {
  return BORDERS.some(
    pair => pair.includes(region) && pair.some(one => others.includes(one)),
  );
}

/** How much living in `region`, or not, counts for a species. */
export function presenceIn(region: Region, species: Species): number {
  if (region === 'europe' && species.inFrance) {
    return 1;
  }
  const {regions, isKnown} = rangeOf(species);
  if (!regions.includes(region)) {
    return isKnown && isNextTo(region, regions) ? NEXT_DOOR : ELSEWHERE;
  }
  return isKnown ? 1 : ONLY_ITS_GROUP_IS_HERE;
}
