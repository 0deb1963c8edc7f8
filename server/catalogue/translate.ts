import {hash} from 'node:crypto';
import {
  type Language,
  LANGUAGES,
  type TranslateReply,
  type TranslateRequest,
} from '../../contract';
import {adultDangerNoteOf, dangerNoteOf} from './danger';
import {forEachInTurns} from './inTurns';
import type {Catalogue} from './load';
import {profileOf} from './profile';
import {commonNameOf, lineage, type Taxon} from './taxonomy';

type Translations = Partial<Record<Language, string | null>>;

/** A digest, so that the index does not hold every text in memory. */
function textKey(text: string): string {
  const plain = text.normalize().trim().toLowerCase().replace(/\s+/g, ' ');
  return hash('sha1', plain, 'base64');
}

function textsOf(taxon: Taxon): Translations[] {
  const names = Object.fromEntries(
    LANGUAGES.map(language => [language, commonNameOf(taxon, language)]),
  );
  const {behaviour, dangerNote, adultDangerNote, phrase, mark} =
    taxon.entry ?? {};
  // A group's notes may be made from those of its worst member.
  const groupNotes =
    taxon.rank === 'species'
      ? []
      : [dangerNoteOf(taxon), adultDangerNoteOf(taxon)];
  return [
    behaviour,
    dangerNote,
    adultDangerNote,
    phrase,
    mark,
    names,
    ...groupNotes,
  ].filter(text => !!text);
}

function keysOf(translations: Translations): string[] {
  return Object.values(translations).flatMap(text =>
    text ? [textKey(text)] : [],
  );
}

function findText(key: string, taxa: Taxon[]): Translations | undefined {
  return taxa.flatMap(textsOf).find(texts => keysOf(texts).includes(key));
}

/** Where two taxa share a text, the earlier one keeps it. */
async function indexOwners(taxa: Taxon[]): Promise<Map<string, Taxon>> {
  const owners = new Map<string, Taxon>();
  await forEachInTurns(taxa, taxon => {
    for (const key of textsOf(taxon).flatMap(keysOf)) {
      owners.set(key, owners.get(key) ?? taxon);
    }
  });
  return owners;
}

/** Answers undefined for text that it cannot place. */
export type Translator = (
  request: TranslateRequest,
) => Promise<TranslateReply | undefined>;

export function createTranslator(catalogue: Catalogue): Translator {
  let owners: Promise<Map<string, Taxon>> | undefined;

  return async ({text, language, scientificName}) => {
    const key = textKey(text);
    const taxon = scientificName && catalogue.findTaxon(scientificName);
    if (taxon) {
      const profile = profileOf(taxon, language);
      const known = findText(key, lineage(taxon));
      // Unknown text is this taxon's description from an older catalogue.
      return {
        text: known
          ? (known[language] ?? profile.commonName)
          : profile.description,
        profile,
      };
    }
    owners ??= indexOwners([
      ...catalogue.species,
      ...catalogue.groups.values(),
    ]);
    const owner = (await owners).get(key);
    const translated = owner && findText(key, [owner])?.[language];
    return translated ? {text: translated, profile: null} : undefined;
  };
}
