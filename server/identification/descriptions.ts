import {commonNameOf, type Species, type Taxon} from '../catalogue';
import type {Description} from '../recogniser';
import type {Labels} from './labels';
import type {Facts, Wordings} from './models/wordings';
import {PROBES} from './scout/probes';

/** Indices into the descriptions. Only `name` is always there. */
export interface Rows {
  name: number;
  /** One for each form that the adult takes. */
  looks?: number[];
  family?: number;
  order?: number;
}

/** The texts that stand for the labels, in one model's words. */
export interface Described {
  descriptions: Description[];
  /** For each insect, and for the scout also each of the others. */
  rows: Rows[];
}

export type Role = 'scout' | 'namer';

function factsOf(taxon: Taxon, member: Species): Facts {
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

export function describeLabels(
  {insects, others}: Labels,
  wordings: Wordings,
  role: Role,
): Described {
  const descriptions: Description[] = [];
  const add = (kind: keyof Wordings, facts: Facts): number | undefined => {
    const texts = wordings[kind]?.(facts).filter(text => text !== undefined);
    return texts?.length ? descriptions.push(texts) - 1 : undefined;
  };
  const addName = (kind: keyof Wordings, facts: Facts): number =>
    add(kind, facts) ?? NaN;

  const shared = {group: new Map(), larva: new Map()};
  const addOnce = (
    kind: 'group' | 'larva',
    taxon: Taxon,
    member: Species,
  ): number | undefined => {
    if (!shared[kind].has(taxon)) {
      const look = taxon.entry?.[kind === 'larva' ? 'larvaLook' : 'look'];
      shared[kind].set(taxon, add(kind, {...factsOf(taxon, member), look}));
    }
    return shared[kind].get(taxon);
  };

  function adultRows(species: Species): Rows {
    const facts = factsOf(species, species);
    const forms = Object.entries(species.entry?.forms ?? {}).map(
      ([form, look]) => ({...facts, form, look}),
    );
    return {
      name: addName(species.list, facts),
      looks: (species.list === 'main' ? [facts, ...forms] : forms).flatMap(
        one => add('look', one) ?? [],
      ),
      family: addOnce('group', species.family, species),
      order: addOnce('group', species.order, species),
    };
  }

  const isScout = role === 'scout';
  (isScout ? PROBES : []).forEach(phrase => add('subject', {phrase}));
  const rows: Rows[] = [];
  for (const {species, larvaOf} of insects) {
    const larva = larvaOf && addOnce('larva', larvaOf, species);
    // A model with no words for larvae learned them under the adult's name.
    rows.push(
      larvaOf
        ? {name: larva ?? rows[rows.length - 1].name}
        : adultRows(species),
    );
  }
  for (const {kind, facts} of isScout ? others : []) {
    rows.push({name: addName(kind, facts)});
  }
  return {descriptions, rows};
}
