import type {DangerLevel, Language} from '../../contract';
import {CatalogueError} from './CatalogueError';
import type {Entry, Translated} from './entries';
import {lineage, type Species, type Taxon} from './taxonomy';

type InheritableField = 'size' | 'colours' | 'regions' | 'danger' | 'behaviour';

export interface Fact<Value> {
  value: Value;
  from: Taxon;
}

/** A field of the species, or else of its nearest ancestor that has it. */
export function nearest<Field extends InheritableField>(
  species: Species,
  field: Field,
): Fact<NonNullable<Entry[Field]>> {
  for (const taxon of lineage(species)) {
    const value = taxon.entry?.[field];
    if (value !== undefined) {
      return {value, from: taxon};
    }
  }
  throw new CatalogueError(
    species.listedAt,
    `${species.scientificName} has no ${field}, nor has any group it is in`,
  );
}

export function sizeOf(species: Species): Fact<[number, number]> {
  const own = species.entry?.size ?? species.sourced.size;
  return own ? {value: own, from: species} : nearest(species, 'size');
}

export function dangerLevelOf(species: Species): DangerLevel {
  return nearest(species, 'danger').value;
}

/**
 * The taxa, nearest first, that share the species' level. Only their words
 * may speak for it: a stingless bee must not get its family's sting.
 */
function taxaOfSameLevel(species: Species): Taxon[] {
  const level = dangerLevelOf(species);
  const taxa = lineage(species);
  const firstOther = taxa.findIndex(
    ({entry}) => (entry?.danger ?? level) !== level,
  );
  return firstOther < 0 ? taxa : taxa.slice(0, firstOther);
}

export function dangerNoteOf(species: Species): Translated | undefined {
  return taxaOfSameLevel(species).find(({entry}) => entry?.dangerNote)?.entry
    ?.dangerNote;
}

/** What to call a species in a warning about a look-alike: "a hornet". */
export function warningPhraseOf(species: Species, language: Language): string {
  return (
    taxaOfSameLevel(species).find(({entry}) => entry?.phrase)?.entry?.phrase?.[
      language
    ] ?? species.scientificName
  );
}
