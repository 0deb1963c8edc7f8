// Names and queries pass through the same folding, so it need not give real
// words, only the same one for every way of typing it.
import {type Language, LANGUAGES} from '../../../contract';

const FILLERS = new Set(
  (
    'a an the of and or its what is ' +
    'au aux d de des du et l la le les ou un une ' +
    'con del el las los o una y ' +
    'das der die ein eine oder und'
  ).split(' '),
);

const NUMBERS: Partial<Record<string, Record<Language, string>>> = {
  2: {en: 'two', fr: 'deux', es: 'dos', de: 'zwei'},
  3: {en: 'three', fr: 'trois', es: 'tres', de: 'drei'},
  4: {en: 'four', fr: 'quatre', es: 'cuatro', de: 'vier'},
  5: {en: 'five', fr: 'cinq', es: 'cinco', de: 'funf'},
  6: {en: 'six', fr: 'six', es: 'seis', de: 'sechs'},
  7: {en: 'seven', fr: 'sept', es: 'siete', de: 'sieben'},
  8: {en: 'eight', fr: 'huit', es: 'ocho', de: 'acht'},
  9: {en: 'nine', fr: 'neuf', es: 'nueve', de: 'neun'},
  10: {en: 'ten', fr: 'dix', es: 'diez', de: 'zehn'},
  11: {en: 'eleven', fr: 'onze', es: 'once', de: 'elf'},
  12: {en: 'twelve', fr: 'douze', es: 'doce', de: 'zwolf'},
  13: {en: 'thirteen', fr: 'treize', es: 'trece', de: 'dreizehn'},
  14: {en: 'fourteen', fr: 'quatorze', es: 'catorce', de: 'vierzehn'},
  16: {en: 'sixteen', fr: 'seize', es: 'dieciseis', de: 'sechzehn'},
  17: {en: 'seventeen', fr: 'dix sept', es: 'diecisiete', de: 'siebzehn'},
  18: {en: 'eighteen', fr: 'dix huit', es: 'dieciocho', de: 'achtzehn'},
  20: {en: 'twenty', fr: 'vingt', es: 'veinte', de: 'zwanzig'},
  22: {
    en: 'twenty two',
    fr: 'vingt deux',
    es: 'veintidos',
    de: 'zweiundzwanzig',
  },
  24: {
    en: 'twenty four',
    fr: 'vingt quatre',
    es: 'veinticuatro',
    de: 'vierundzwanzig',
  },
  28: {
    en: 'twenty eight',
    fr: 'vingt huit',
    es: 'veintiocho',
    de: 'achtundzwanzig',
  },
};

const SPELLINGS: [RegExp, string][] = [
  [/\p{M}|['’]s\b/gu, ''],
  [/ß/g, 'ss'],
  [/œ/g, 'oe'],
  [/æ/g, 'ae'],
  // "käfer", "kaefer" and "kafer" are one word.
  [/([aou])e/g, '$1'],
  [/lady[ -]?(bird[ -]beetle|bird|bug|beetle)/g, 'ladybird'],
  [/\b(catarina|chinita|vaquita de san antonio)/g, 'mariquita'],
  [/\bzancudo/g, 'mosquito'],
  [/\bmaringouin/g, 'moustiqu'],
  [/gray/g, 'grey'],
  [/colour/g, 'color'],
  [/spotted/g, 'spot'],
  [/tailed/g, 'tail'],
];

const SOUNDS: [RegExp, string][] = [
  [/ph/g, 'f'],
  [/x/g, 'ks'],
  [/qu|c(?![eih])/g, 'k'],
  [/c(?=[ei])|z/g, 's'],
  [/y/g, 'i'],
  [/ea/g, 'e'],
  [/v/g, 'b'],
  [/(.)\1+/g, '$1'],
];

function rewrite(text: string, rules: [RegExp, string][]): string {
  return rules.reduce((result, [from, to]) => result.replace(from, to), text);
}

function singular(word: string): string {
  return word.length > 3
    ? word.replace(/ies$/, 'y').replace(/(?<=ch|sh)es$|(?<!s)s$/, '')
    : word;
}

/** Only letters and digits, with numbers spelt as in `language`. */
export function wordsOf(text: string, language: Language): string[] {
  const spelt = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\d+/g, digits => ` ${NUMBERS[digits]?.[language] ?? digits} `);
  const words: string[] = rewrite(spelt, SPELLINGS).match(/[a-z\d]+/g) ?? [];
  const telling = words.filter(word => !FILLERS.has(word));
  return (telling.length > 0 ? telling : words).map(singular);
}

/** A query can be in any language, and each spells its numbers differently. */
export function readingsOf(query: string): string[][] {
  const readings = LANGUAGES.map(language => wordsOf(query, language));
  return [...new Map(readings.map(words => [words.join(), words])).values()];
}

/** The same for words that a child would spell alike: "moskito", "bettle". */
export function soundOf(word: string): string {
  return rewrite(word, SOUNDS);
}

const KIND_WORDS = {
  Lepidoptera:
    'butterfly moth caterpillar papillon chenille mariposa polilla oruga ' +
    'schmetterling falter motte raupe',
  Coleoptera: 'beetle scarabée coléoptère escarabajo käfer',
  Odonata: 'dragonfly damselfly libellule libélula libelle',
  Hymenoptera:
    'bee wasp ant abeille guêpe fourmi abeja avispa hormiga biene wespe ameise',
  Diptera: 'fly mouche mosca fliege',
  Insecta:
    'insect bug larva larvae grub nymph baby nest big little small flying ' +
    'insecte larve bébé nid gros petit insecto bicho nido grande ' +
    'insekt großer große kleiner kleine',
};

const KINDS_BY_SOUND = new Map(
  Object.entries(KIND_WORDS).flatMap(([kind, words]) =>
    wordsOf(words, 'en').map(word => [soundOf(word), kind]),
  ),
);

/** For a word that people add to a name: the order it stands for, or Insecta. */
export function kindNamedBy(word: string): string | undefined {
  return KINDS_BY_SOUND.get(soundOf(word));
}
