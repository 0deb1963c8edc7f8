import uFuzzy from '@leeoniya/ufuzzy';
import {forEachInTurns} from '../inTurns';
import type {Catalogue} from '../load';
import {familyAndOrderOf} from '../taxonomy';
import {listNames, type Name} from './names';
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

/** No name is longer, and each word costs a pass over the names. */
const MOST_WORDS = 8;
/** Shorter than this, letters inside a word are there by chance. */
const SHORTEST_PART = 4;
const SHORTEST_SOUND = 3;

const exactly = new uFuzzy();
const withTypos = new uFuzzy({intraMode: 1});

/** The texts that hold all the words, in any order. */
function holding(matcher: uFuzzy, texts: string[], words: string[]): number[] {
  let found: number[] | undefined;
  for (const word of [...words].sort((a, b) => b.length - a.length)) {
    found = matcher.filter(texts, word, found) ?? [];
  }
  return found ?? [];
}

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

function hasInitials({letters, ends}: Name, sounds: string[]): boolean {
  const initials = [0, ...ends].map(
    at => soundOf(letters.slice(at, at + 2))[0],
  );
  return sounds.every(sound => initials.includes(sound[0]));
}

export class NameIndex {
  private constructor(
    private readonly names: Name[],
    private readonly letters: string[],
    private readonly sounds: string[],
  ) {}

  static async of(catalogue: Catalogue): Promise<NameIndex> {
    const names = await listNames(catalogue);
    const letters = names.map(name => name.letters);
    const sounds: string[] = [];
    await forEachInTurns(letters, text => sounds.push(soundOf(text)));
    return new NameIndex(names, letters, sounds);
  }

  /** Typing mistakes are looked for only where nothing fits as it is typed. */
  match(query: string): Match[] {
    const readings = readingsOf(query).map(words => words.slice(0, MOST_WORDS));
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
    for (const index of holding(exactly, this.letters, words)) {
      const name = this.names[index];
      const fit = fitOf(name, words, joined);
      if (fit !== null) {
        matches.push({name, fit});
      }
    }
    return matches;
  }

  private asMisspelt(words: string[]): Match[] {
    const sounds = words.map(soundOf);
    const joined = soundOf(words.join(''));
    if (
      words.join('').length < SHORTEST_PART ||
      joined.length < SHORTEST_SOUND
    ) {
      return [];
    }
    const inOrder = holding(withTypos, this.sounds, [joined]);
    const inAnyOrder =
      words.length > 1
        ? holding(withTypos, this.sounds, sounds).filter(index =>
            hasInitials(this.names[index], sounds),
          )
        : [];
    const fitOfSound = (sound: string): Fit => {
      if (sound === joined) {
        return FITS.whole;
      }
      return sound.length <= joined.length + 1 || sound.includes(joined)
        ? FITS.words
        : FITS.starts;
    };
    return [...inOrder, ...inAnyOrder].map(index => ({
      name: this.names[index],
      fit: fitOfSound(this.sounds[index]),
    }));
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
