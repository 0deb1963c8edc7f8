import uFuzzy from '@leeoniya/ufuzzy';

const EXACTLY = new uFuzzy();
const WITH_A_SLIP = new uFuzzy({intraMode: 1});

/* eslint-disable no-bitwise -- a set of letters is one integer */
function letterSetOf(text: string): number {
  let set = 0;
  for (let at = 0; at < text.length; at++) {
    set |= 1 << (text.charCodeAt(at) % 32);
  }
  return set;
}

function lacksAtMost(most: 0 | 1, wanted: number, held: number): boolean {
  const lacking = wanted & ~held;
  return (most === 0 ? lacking : lacking & (lacking - 1)) === 0;
}
/* eslint-enable no-bitwise */

/** Folded texts, found again by the words in them. */
export class Texts {
  private readonly texts: string[] = [];
  private readonly letterSets: number[] = [];

  add(text: string): void {
    this.texts.push(text);
    this.letterSets.push(letterSetOf(text));
  }

  at(index: number): string {
    return this.texts[index];
  }

  /** Those that hold all the words, in any order, with `slips` in each. */
  holding(words: string[], slips: 0 | 1): number[] {
    // Most texts lack the letters, which is far quicker to see than a match.
    const wanted = letterSetOf(words.join(''));
    let found: number[] = [];
    for (let index = 0; index < this.letterSets.length; index++) {
      if (lacksAtMost(slips, wanted, this.letterSets[index])) {
        found.push(index);
      }
    }
    for (const word of [...words].sort((a, b) => b.length - a.length)) {
      found =
        slips === 0
          ? (EXACTLY.filter(this.texts, word, found) ?? [])
          : this.withSlip(word, found);
    }
    return found;
  }

  /** A slip leaves half of a word whole, and its pattern is slow to compile. */
  private withSlip(word: string, among: number[]): number[] {
    const middle = Math.floor(word.length / 2);
    const halves = [word.slice(0, middle), word.slice(middle + 1)];
    const near = among.filter(index =>
      halves.some(half => this.texts[index].includes(half)),
    );
    return near.length > 0
      ? (WITH_A_SLIP.filter(this.texts, word, near) ?? [])
      : [];
  }
}
