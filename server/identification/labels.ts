import {type DangerLevel, isWorse} from '../../contract';
import {
  type Catalogue,
  commonNameOf,
  dangerLevelOf,
  type Group,
  type Species,
} from '../catalogue';
import type {Description} from '../recogniser';
import {loadNonInsects, type NonInsect} from './nonInsects';
import type {Facts, Wordings} from './wordings';

/** Indices into the descriptions. Only `name` is always there. */
export interface Rows {
  name: number;
  /** One for each form that the adult takes. */
  looks?: number[];
  family?: number;
  order?: number;
}

export interface InsectLabel {
  kind: 'adult' | 'larva';
  species: Species;
  danger: DangerLevel;
  rows: Rows;
}

export type NonInsectLabel = NonInsect & {rows: Rows};

/** Everything that a photo can be taken for, and the texts that stand for it. */
export interface Labels {
  /** A species' adult comes before its larva. */
  insects: InsectLabel[];
  others: NonInsectLabel[];
  descriptions: Description[];
  /** No answer is safe until this many descriptions are encoded. */
  essential: number;
}

function factsOf(taxon: Species | Group, member: Species): Facts {
  const {order, family} = member;
  const above = {
    species: [order, family],
    genus: [order, family],
    family: [order],
    order: [],
  }[taxon.rank];
  const isSpecies = taxon.rank === 'species';
  return {
    latin: taxon.scientificName,
    lineage: `Animalia Arthropoda Insecta ${[...above, taxon]
      .map(({scientificName}) => scientificName)
      .join(' ')}`,
    name: (isSpecies && commonNameOf(taxon, 'en')) || undefined,
    phrase: (isSpecies ? family : taxon).entry?.phrase?.en,
    look: taxon.entry?.look,
    young: order.scientificName === 'Lepidoptera' ? 'caterpillar' : 'larva',
  };
}

export function buildLabels(catalogue: Catalogue, wordings: Wordings): Labels {
  const descriptions: Description[] = [];
  const add = (kind: keyof Wordings, facts: Facts): number | undefined => {
    const texts = wordings[kind](facts).filter(text => text !== undefined);
    return texts.length > 0 ? descriptions.push(texts) - 1 : undefined;
  };
  const addName = (kind: keyof Wordings, facts: Facts): number =>
    add(kind, facts) ?? NaN;

  const shared = {group: new Map(), larva: new Map()};
  const addOnce = (
    kind: 'group' | 'larva',
    taxon: Species | Group,
    facts: () => Facts,
  ): number | undefined => {
    if (!shared[kind].has(taxon)) {
      shared[kind].set(taxon, add(kind, facts()));
    }
    return shared[kind].get(taxon);
  };

  const isEssential = (species: Species): boolean =>
    species.list === 'main' || isWorse(dangerLevelOf(species), 'mild');

  function adultOf(species: Species): InsectLabel {
    const facts = factsOf(species, species);
    const forms = Object.entries(species.entry?.forms ?? {}).map(
      ([form, look]) => ({...facts, form, look}),
    );
    const groupRow = (group: Group): number | undefined =>
      addOnce('group', group, () => factsOf(group, species));
    return {
      kind: 'adult',
      species,
      danger: dangerLevelOf(species),
      rows: {
        name: addName(species.list, facts),
        looks: (species.list === 'main' ? [facts, ...forms] : forms).flatMap(
          one => add('look', one) ?? [],
        ),
        family: groupRow(species.family),
        order: groupRow(species.order),
      },
    };
  }

  function larvaOf(species: Species): InsectLabel[] {
    const groups = isEssential(species) ? [species.genus, species.family] : [];
    const taxon = [species, ...groups].find(({entry}) => entry?.larvaLook);
    const name =
      taxon &&
      addOnce('larva', taxon, () => ({
        ...factsOf(taxon, species),
        look: taxon.entry?.larvaLook,
      }));
    return name === undefined
      ? []
      : [
          {
            kind: 'larva',
            species,
            danger: dangerLevelOf(species),
            rows: {name},
          },
        ];
  }

  const labelsOf = (list: Species[]): InsectLabel[] =>
    list.flatMap(species => [adultOf(species), ...larvaOf(species)]);

  const others = loadNonInsects().map(other => ({
    ...other,
    rows: {name: addName(other.kind, other.facts)},
  }));
  const first = labelsOf(catalogue.species.filter(isEssential));
  const essential = descriptions.length;
  const rest = labelsOf(catalogue.species.filter(one => !isEssential(one)));
  return {insects: [...first, ...rest], others, descriptions, essential};
}
