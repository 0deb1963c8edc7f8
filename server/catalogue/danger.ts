import {
  type DangerLevel,
  isWorse,
  type Language,
  LANGUAGES,
} from '../../contract';
import type {Translated} from './entries';
import {nearest} from './inheritance';
import {lineage, type Taxon} from './taxonomy';

type Stage = 'worst' | 'adult';

const COULD_BE: Record<Language, (phrase: string) => string> = {
  en: phrase => `Take care with this whole group: it could be ${phrase}.`,
  fr: phrase => `Méfie-toi de tout ce groupe : ce pourrait être ${phrase}.`,
  es: phrase => `Ten cuidado con todo este grupo: podría ser ${phrase}.`,
  de: phrase =>
    `Sei bei der ganzen Gruppe vorsichtig: Es könnte ${phrase} sein.`,
};

/** The level as written. A group's is the one that its members inherit. */
function writtenLevel(taxon: Taxon, stage: Stage): DangerLevel {
  const {value, from} = nearest(taxon, 'danger');
  // Only the entry that sets the level knows which stage it was set for.
  const adult = from.entry?.adultDanger;
  return stage === 'adult' && adult && isWorse(value, adult) ? adult : value;
}

/**
 * Whose level a taxon carries. An unnamed member of a group could be the
 * worst one, and of several such the most often met speaks for them.
 */
function worstIn(taxon: Taxon, stage: Stage): Taxon {
  let worst = taxon;
  let level = writtenLevel(taxon, stage);
  for (const member of taxon.rank === 'species' ? [] : taxon.members) {
    if (isWorse(writtenLevel(member, stage), level)) {
      worst = member;
      level = writtenLevel(member, stage);
    }
  }
  return worst;
}

/** Of the worst life stage. A group's is never below its worst member's. */
export function dangerLevelOf(taxon: Taxon): DangerLevel {
  return writtenLevel(worstIn(taxon, 'worst'), 'worst');
}

/** The same as `dangerLevelOf`, unless the adult is milder than the larva. */
export function adultDangerOf(taxon: Taxon): DangerLevel {
  return writtenLevel(worstIn(taxon, 'adult'), 'adult');
}

/**
 * The nearest words that were written for this level: a stingless bee must
 * not get its family's sting.
 */
function wordsFor(
  taxon: Taxon,
  field: 'dangerNote' | 'phrase',
  level: DangerLevel,
): Translated | undefined {
  for (const {entry} of lineage(taxon)) {
    if ((entry?.danger ?? level) !== level) {
      return undefined;
    }
    const words = entry?.[field];
    if (words) {
      return words;
    }
  }
}

/** What to call one inside a sentence: "a hornet". */
export function phraseOf(taxon: Taxon): Translated | undefined {
  return taxon.entry?.phrase ?? wordsFor(taxon, 'phrase', dangerLevelOf(taxon));
}

/** What to call a taxon in a warning about a look-alike. */
export function warningPhraseOf(taxon: Taxon, language: Language): string {
  return phraseOf(taxon)?.[language] ?? taxon.scientificName;
}

function noteAt(taxon: Taxon, stage: Stage): Translated | undefined {
  const worst = worstIn(taxon, stage);
  const level = writtenLevel(worst, 'worst');
  const note =
    writtenLevel(worst, stage) === level
      ? wordsFor(worst, 'dangerNote', level)
      : nearest(worst, 'danger').from.entry?.adultDangerNote;
  if (worst === taxon || !note) {
    return note;
  }
  return Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      `${COULD_BE[language](warningPhraseOf(worst, language))} ${note[language]}`,
    ]),
  ) as Translated;
}

/** The note that goes with `dangerLevelOf`. */
export function dangerNoteOf(taxon: Taxon): Translated | undefined {
  return noteAt(taxon, 'worst');
}

/** The note that goes with `adultDangerOf`. */
export function adultDangerNoteOf(taxon: Taxon): Translated | undefined {
  return noteAt(taxon, 'adult');
}
