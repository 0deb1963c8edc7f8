import type {Inherited, Language, Profile} from '../../contract';
import {
  adultDangerNoteOf,
  adultDangerOf,
  dangerLevelOf,
  dangerNoteOf,
  phraseOf,
} from './danger';
import {type Fact, nearest, nearestIfAny, rangeOf, sizeOf} from './inheritance';
import {rarityOf} from './rarity';
import {
  articleOf,
  displayNameOf,
  familyAndOrderOf,
  type Taxon,
} from './taxonomy';

function typicalSize([min, max]: [number, number], of: Taxon): number {
  // A group has many small members and a few giants, so its midpoint is high.
  const size = of.rank === 'species' ? (min + max) / 2 : Math.sqrt(min * max);
  return Math.round(size * 10) / 10;
}

function inheritedOf(
  taxon: Taxon,
  facts: Record<keyof Inherited, Fact<unknown> | undefined>,
): Inherited {
  const inherited: Inherited = {};
  for (const [field, fact] of Object.entries(facts)) {
    if (fact && fact.from !== taxon && fact.from.rank !== 'species') {
      inherited[field as keyof Inherited] = fact.from.rank;
    }
  }
  return inherited;
}

export function profileOf(taxon: Taxon, language: Language): Profile {
  const dangerLevel = dangerLevelOf(taxon);
  const adultLevel = adultDangerOf(taxon);
  const writtenDanger = nearest(taxon, 'danger');
  const facts = {
    description: nearest(taxon, 'behaviour'),
    avgSizeMm: sizeOf(taxon),
    habitatRegions: nearest(taxon, 'regions'),
    habitats: nearestIfAny(taxon, 'habitats'),
    dangerLevel:
      writtenDanger.value === dangerLevel ? writtenDanger : undefined,
    colours: nearest(taxon, 'colours'),
  };
  const {family, order} = familyAndOrderOf(taxon);
  const [min, max] = facts.avgSizeMm.value;
  const phrase = phraseOf(taxon)?.[language];
  const fieldMark = taxon.entry?.mark?.[language];

  return {
    scientificName: taxon.scientificName,
    ...(taxon.rank !== 'species' && {rank: taxon.rank}),
    ...(phrase && {phrase}),
    commonName: displayNameOf(taxon, language),
    family: family.scientificName,
    familyCommonName: displayNameOf(family, language),
    order: order.scientificName,
    orderCommonName: displayNameOf(order, language),
    description: facts.description.value[language],
    avgSizeMm: typicalSize(facts.avgSizeMm.value, facts.avgSizeMm.from),
    sizeRangeMm: {min, max},
    sizeMeasure:
      order.scientificName === 'Lepidoptera' ? 'wingspan' : 'bodyLength',
    habitatRegions: facts.habitatRegions.value,
    ...(!rangeOf(taxon).isKnown && {rangeIsUnknown: true}),
    ...(facts.habitats && {habitats: facts.habitats.value}),
    dangerLevel,
    dangerNote: dangerNoteOf(taxon)?.[language] ?? null,
    ...(adultLevel !== dangerLevel && {
      adult: {
        dangerLevel: adultLevel,
        dangerNote: adultDangerNoteOf(taxon)?.[language] ?? null,
      },
    }),
    ...(fieldMark && {fieldMark}),
    colours: facts.colours.value,
    ...rarityOf(taxon),
    encyclopediaId: articleOf(taxon),
    profileLanguage: language,
    inherited: inheritedOf(taxon, facts),
  };
}
