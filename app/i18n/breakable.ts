const SOFT_HYPHEN = '\u00ad';

// The usual last parts of German insect names, which run to 30 letters.
const COMPOUND_PARTS =
  /([a-zäöüß]{4})(?=ameise|biene|bläuling|bock|eule|falter|fliege|grashüpfer|grille|hummel|jungfer|käfer|libelle|motte|mücke|schabe|schrecke|schwärmer|spanner|spinner|wanze|weißling|wespe|wickler|zikade|zünsler)/g;

/** Lets a long name break at its joints, since iOS never hyphenates. */
export function breakable(name: string): string {
  return name.replace(COMPOUND_PARTS, `$1${SOFT_HYPHEN}`);
}
