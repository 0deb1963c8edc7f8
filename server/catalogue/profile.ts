import type {Inherited, Language, Profile} from '../../contract';
import {dangerNoteOf, nearest, sizeOf} from './inheritance';
import {rarityOf} from './rarity';
import {commonNameOf, type Species, type Taxon} from './taxonomy';

function typicalSize([min, max]: [number, number], of: Taxon): number {
  // A group has many small members and a few giants, so its midpoint is high.
  const size = of.rank === 'species' ? (min + max) / 2 : Math.sqrt(min * max);
  return Math.round(size * 10) / 10;
}

export function profileOf(species: Species, language: Language): Profile {
  const facts = {
    description: nearest(species, 'behaviour'),
    avgSizeMm: sizeOf(species),
    habitatRegions: nearest(species, 'regions'),
    dangerLevel: nearest(species, 'danger'),
    colours: nearest(species, 'colours'),
  };
  const inherited: Inherited = {};
  for (const [field, {from}] of Object.entries(facts)) {
    if (from.rank !== 'species') {
      inherited[field as keyof Inherited] = from.rank;
    }
  }
  const displayName = (taxon: Taxon): string =>
    commonNameOf(taxon, language) ?? taxon.scientificName;
  const [min, max] = facts.avgSizeMm.value;

  return {
    scientificName: species.scientificName,
    commonName: displayName(species),
    family: species.family.scientificName,
    familyCommonName: displayName(species.family),
    order: species.order.scientificName,
    orderCommonName: displayName(species.order),
    description: facts.description.value[language],
    avgSizeMm: typicalSize(facts.avgSizeMm.value, facts.avgSizeMm.from),
    sizeRangeMm: {min, max},
    sizeMeasure:
      species.order.scientificName === 'Lepidoptera'
        ? 'wingspan'
        : 'bodyLength',
    habitatRegions: facts.habitatRegions.value,
    dangerLevel: facts.dangerLevel.value,
    dangerNote: dangerNoteOf(species)?.[language] ?? null,
    colours: facts.colours.value,
    rarity: rarityOf(species.records),
    rarityIsEstimate: species.records === null,
    encyclopediaId: species.entry?.article ?? species.sourced.article ?? null,
    profileLanguage: language,
    inherited,
  };
}
