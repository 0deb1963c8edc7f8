import {
  type Language,
  LANGUAGES,
  type TranslateReply,
  type TranslateRequest,
} from '../../contract';
import type {Catalogue} from './load';
import {profileOf} from './profile';
import {commonNameOf, lineage, type Taxon} from './taxonomy';

type Translations = Partial<Record<Language, string | null>>;

function textKey(text: string): string {
  return text.normalize().trim().toLowerCase().replace(/\s+/g, ' ');
}

function textsOf(taxon: Taxon): Translations[] {
  const names = Object.fromEntries(
    LANGUAGES.map(language => [language, commonNameOf(taxon, language)]),
  );
  const {behaviour, dangerNote, phrase} = taxon.entry ?? {};
  return [behaviour, dangerNote, phrase, names].filter(text => !!text);
}

function indexTexts(taxa: Taxon[]): Map<string, Translations> {
  const index = new Map<string, Translations>();
  // Reversed, so that where two taxa share a name the earlier one keeps it.
  for (const translations of taxa.flatMap(textsOf).reverse()) {
    for (const text of Object.values(translations)) {
      if (text) {
        index.set(textKey(text), translations);
      }
    }
  }
  return index;
}

/** Answers undefined for text that it cannot place. */
export type Translator = (
  request: TranslateRequest,
) => TranslateReply | undefined;

export function createTranslator(catalogue: Catalogue): Translator {
  let wholeIndex: Map<string, Translations> | undefined;

  return ({text, language, scientificName}) => {
    const species = scientificName && catalogue.find(scientificName);
    if (species) {
      const profile = profileOf(species, language);
      const known = indexTexts(lineage(species)).get(textKey(text));
      // Unknown text is this species' description from an older catalogue.
      return {
        text: known
          ? (known[language] ?? profile.commonName)
          : profile.description,
        profile,
      };
    }
    wholeIndex ??= indexTexts([
      ...catalogue.species,
      ...catalogue.groups.values(),
    ]);
    const translated = wholeIndex.get(textKey(text))?.[language];
    return translated ? {text: translated, profile: null} : undefined;
  };
}
