import {type Language, LANGUAGES} from '../../../contract';
import {forEachInTurns} from '../inTurns';
import type {Catalogue} from '../load';
import {commonNameOf, type Taxon} from '../taxonomy';
import {wordsOf} from './words';

/** One of the things that a taxon is called, folded for comparing. */
export interface Name {
  taxon: Taxon;
  /** Null for a scientific name. */
  language: Language | null;
  /** A genus shares its phrase with others, so that only describes it. */
  role: 'own' | 'other' | 'description';
  /** With no spaces: people split and join words as they like. */
  letters: string;
  /** Where each word ends in `letters`. */
  ends: number[];
}

function nameOf(
  taxon: Taxon,
  text: string,
  language: Name['language'],
  role: Name['role'],
): Name {
  const words = wordsOf(text, language ?? 'en');
  let end = 0;
  const ends = words.map(({length}) => (end += length));
  return {taxon, language, role, letters: words.join(''), ends};
}

function* namesOf(taxon: Taxon): Generator<Name> {
  yield nameOf(taxon, taxon.scientificName, null, 'own');
  for (const language of LANGUAGES) {
    const common = commonNameOf(taxon, language);
    if (common) {
      yield nameOf(taxon, common, language, 'own');
    }
    const phrase = taxon.entry?.phrase?.[language];
    if (phrase) {
      const isWide = taxon.rank === 'family' || taxon.rank === 'order';
      yield nameOf(taxon, phrase, language, isWide ? 'own' : 'description');
    }
  }
}

export async function listNames(catalogue: Catalogue): Promise<Name[]> {
  const names: Name[] = [];
  const taxa = [...catalogue.species, ...catalogue.groups.values()];
  await forEachInTurns(taxa, taxon => names.push(...namesOf(taxon)));
  await forEachInTurns([...catalogue.synonyms], ([synonym, species]) =>
    names.push(nameOf(species, synonym, null, 'other')),
  );
  await forEachInTurns(catalogue.readOtherNames(), ({taxon, name, language}) =>
    names.push(nameOf(taxon, name, language, 'other')),
  );
  return names;
}
