import {forEachInTurns} from '../inTurns';
import type {Catalogue} from '../load';
import {familyAndOrderOf} from '../taxonomy';
import {listNames, type Name} from './names';
import {Texts} from './Texts';
import {kindNamedBy, readingsOf, soundOf} from './words';

/**
 * How well a name fits a query, the best first: it is the query, has its
 * words, opens with it, has words that start so, or fits only a part of it.
 */
export const FITS = {
  whole: 0,
  words: 1,
  opens: 2,
  starts: 3,
  loose: 4,
} as const;
type Fit = (typeof FITS)[keyof typeof FITS];

export interface Match {
  name: Name;
  fit: Fit;
}

/** No name is longer, and each word takes time. */
const MOST_WORDS = 8;
/** Shorter than this, letters inside a word are there by chance. */
const SHORTEST_PART = 4;
const SHORTEST_SOUND = 3;
/** Such as "grass hoper". */
const LONGEST_SPLIT_WORD = 12;

function fitOfWord({letters, ends, language}: Name, word: string): Fit | null {
  // German joins its words: a "Hummel" is at the end of "Erdhummel".
  const mayBePart = language === 'de' && word.length >= SHORTEST_PART;
  let fit: Fit | null = null;
  let at = letters.indexOf(word);
  for (; at >= 0; at = letters.indexOf(word, at + 1)) {
    if (at === 0 || ends.includes(at) || mayBePart) {
      if (ends.includes(at + word.length)) {
        return FITS.words;
      }
      fit = FITS.starts;
    }
  }
  return fit;
}

function fitOf(name: Name, words: string[], joined: string): Fit | null {
  if (name.letters === joined) {
    return FITS.whole;
  }
  const fits = words.map(word => fitOfWord(name, word));
  const asOneWord = words.length > 1 ? fitOfWord(name, joined) : fits[0];
  if (asOneWord === FITS.words || fits.every(fit => fit === FITS.words)) {
    return FITS.words;
  }
  if (name.letters.startsWith(joined)) {
    return FITS.opens;
  }
  return fits.includes(null) ? asOneWord : FITS.starts;
}

/** Each word starts like one of the name's, or lacks only its first letter. */
function hasInitials({letters, ends}: Name, words: string[]): boolean {
  const initialOf = (text: string): string => soundOf(text.slice(0, 2))[0];
  const initials = [0, ...ends].map(at => initialOf(letters.slice(at)));
  return words.every(
    word =>
      initials.includes(initialOf(word)) ||
      (word.length >= SHORTEST_PART && letters.includes(word)),
  );
}

function fitOfMisspelt(text: string, joined: string): Fit {
  if (text === joined) {
    return FITS.whole;
  }
  return text.length <= joined.length + 1 || text.includes(joined)
    ? FITS.words
    : FITS.starts;
}

export class NameIndex {
  private readonly letters = new Texts();
  private readonly sounds = new Texts();

  private constructor(private readonly names: Name[]) {}

  static async of(catalogue: Catalogue): Promise<NameIndex> {
    const index = new NameIndex(await listNames(catalogue));
    await forEachInTurns(index.names, ({letters}) => {
      index.letters.add(letters);
      index.sounds.add(soundOf(letters));
    });
    return index;
  }

  /** Typing mistakes are looked for only where nothing fits as it is typed. */
  match(query: string): Match[] {
    const readings = readingsOf(query)
      .filter(words => words.length > 0)
      .map(words => words.slice(0, MOST_WORDS));
    const matches = readings.flatMap(words =>
      this.alsoWithoutKinds(words, some => this.asTyped(some)),
    );
    return matches.some(({fit}) => fit < FITS.loose)
      ? matches
      : matches.concat(
          readings.flatMap(words =>
            this.alsoWithoutKinds(words, some => this.asMisspelt(some)),
          ),
        );
  }

  private asTyped(words: string[]): Match[] {
    const joined = words.join('');
    if (joined.length === 1) {
      // Nearly every name holds any one letter.
      return this.names
        .filter(({letters, language}) => language && letters.startsWith(joined))
        .map(name => ({name, fit: FITS.opens}));
    }
    const matches: Match[] = [];
    for (const index of this.letters.holding(words, 0)) {
      const name = this.names[index];
      const fit = fitOf(name, words, joined);
      if (fit !== null) {
        matches.push({name, fit});
      }
    }
    return matches;
  }

  private asMisspelt(words: string[]): Match[] {
    const joined = words.join('');
    if (
      joined.length < SHORTEST_PART ||
      soundOf(joined).length < SHORTEST_SOUND
    ) {
      return [];
    }
    // A short word may be a mistyped "des", which no name keeps.
    const long = words.filter(({length}) => length >= SHORTEST_SOUND);
    const wordByWord =
      words.length > 1 && long.length > 0
        ? this.withSlips(long, joined).filter(({name}) =>
            hasInitials(name, words.length > 2 ? long : words),
          )
        : [];
    const mayBeOneWord =
      words.length === 1 || joined.length <= LONGEST_SPLIT_WORD;
    return wordByWord.length === 0 && mayBeOneWord
      ? this.withSlips([joined], joined)
      : wordByWord;
  }

  /** One slip of the finger can be two in the sound, so both are tried. */
  private withSlips(words: string[], joined: string): Match[] {
    const among = (texts: Texts, fold: (word: string) => string): Match[] => {
      const whole = fold(joined);
      return texts.holding(words.map(fold), 1).map(index => ({
        name: this.names[index],
        fit: fitOfMisspelt(texts.at(index), whole),
      }));
    };
    return [
      ...among(this.sounds, soundOf),
      ...among(this.letters, word => word),
    ];
  }

  /** "Monarch caterpillar" is no name, but "monarch" is one of a butterfly. */
  private alsoWithoutKinds(
    words: string[],
    match: (words: string[]) => Match[],
  ): Match[] {
    const kinds = words.map(kindNamedBy);
    const telling = words.filter((_, index) => !kinds[index]);
    // Of "big wasp" the wasp is left.
    const rest =
      telling.length > 0
        ? telling
        : words.filter((_, index) => kinds[index] !== 'Insecta');
    if (rest.length === 0 || rest.length === words.length) {
      return match(words);
    }
    const orders = kinds.filter(kind => kind && kind !== 'Insecta');
    const ofKind = match(rest).filter(
      ({name}) =>
        orders.length === 0 ||
        orders.includes(familyAndOrderOf(name.taxon).order.scientificName),
    );
    return match(words).concat(
      ofKind.map(({name, fit}) => ({
        name,
        fit: fit === FITS.whole ? FITS.words : FITS.loose,
      })),
    );
  }
}
