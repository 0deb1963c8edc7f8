import {EVERYDAY_GROUPS, type EverydayGroup} from '../../../contract';
import type {Catalogue} from '../load';
import {familyAndOrderOf, type Taxon} from '../taxonomy';

/** A family goes before its order. */
const TAXA_BY_GROUP: Record<EverydayGroup, string[]> = {
  butterflies: [
    'Papilionidae',
    'Pieridae',
    'Nymphalidae',
    'Lycaenidae',
    'Riodinidae',
    'Hesperiidae',
  ],
  moths: ['Lepidoptera'],
  beetles: ['Coleoptera'],
  'bees-and-wasps': ['Hymenoptera'],
  ants: ['Formicidae'],
  flies: ['Diptera'],
  bugs: ['Hemiptera'],
  dragonflies: ['Odonata'],
  grasshoppers: ['Orthoptera'],
  'mantises-and-stick-insects': ['Mantodea', 'Phasmida'],
  'cockroaches-and-termites': ['Blattodea'],
  others: [],
};

function everydayGroupOf(taxon: Taxon): EverydayGroup {
  const {family, order} = familyAndOrderOf(taxon);
  const holding = ({scientificName}: Taxon): EverydayGroup | undefined =>
    EVERYDAY_GROUPS.find(group =>
      TAXA_BY_GROUP[group].includes(scientificName),
    );
  return holding(family) ?? holding(order) ?? 'others';
}

/** One step down from `within`, or the orders. Undefined if it is no group. */
export function taxaWithin(
  catalogue: Catalogue,
  within: string | undefined,
): Taxon[] | undefined {
  const groups = [...catalogue.groups.values()];
  if (!within) {
    return groups.filter(({rank}) => rank === 'order');
  }
  if (EVERYDAY_GROUPS.some(group => group === within)) {
    return groups.filter(
      group => group.rank === 'family' && everydayGroupOf(group) === within,
    );
  }
  const taxon = catalogue.findTaxon(within);
  if (!taxon || taxon.rank === 'species') {
    return undefined;
  }
  return taxon.rank === 'order'
    ? [...new Set(taxon.members.map(({family}) => family))]
    : taxon.members;
}
