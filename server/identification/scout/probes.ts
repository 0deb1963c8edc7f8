// What the scout asks of each patch, and of a crop's life stage. They are
// everyday words, since a patch is too small to tell a species by.

const CAN_HURT = [
  'a wasp',
  'a bee',
  'a bumblebee',
  'a hornet',
  'an ant',
  'a mosquito',
  'a fly',
  'a flea',
  'a bed bug',
  'an assassin bug',
  'a beetle',
  'a hairy caterpillar',
  'a spider',
  'a tick',
  'a scorpion',
  'a centipede',
];
const SMALL = [
  'an insect',
  'a small bug',
  'a ladybird',
  'a grasshopper',
  'a cockroach',
  'a caterpillar',
  'a stink bug',
  'a millipede',
];
const WINGS = ['a butterfly', 'a moth', 'a butterfly wing', 'a dragonfly'];
const BACKGROUND = [
  'a flower',
  'flower petals',
  'flower buds',
  'green leaves',
  'a plant stem',
  'grass',
  'berries',
  'seeds',
  'dead leaves',
  'tree bark',
  'bare soil',
  'stones',
  'a wall',
  'a wooden floor',
  'fabric',
  'human skin',
  'a blurry background',
  'a plain white background',
  'the sky',
  'water',
  'text',
];
const ADULT = [
  'a butterfly',
  'a moth',
  'a moth at rest, with folded wings',
  'a furry moth',
  'an adult beetle',
  'a fly',
  'a wasp',
  'an adult insect with wings',
];
const YOUNG = [
  'a caterpillar',
  'a hairy caterpillar',
  'a spiny caterpillar',
  'a slug caterpillar',
  'a larva',
  'a grub',
  'a cocoon',
  'a chrysalis',
  'a silk nest of caterpillars',
  'insect eggs',
];

/** The scout's first descriptions, in this order. */
export const PROBES = [
  ...new Set([CAN_HURT, SMALL, WINGS, BACKGROUND, ADULT, YOUNG].flat()),
];

const rowsOf = (...lists: string[][]): number[] =>
  lists.flat().map(phrase => PROBES.indexOf(phrase));

export const PROBE_ROWS = {
  animals: rowsOf(CAN_HURT, SMALL, WINGS),
  canHurt: rowsOf(CAN_HURT),
  wings: rowsOf(WINGS),
  background: rowsOf(BACKGROUND),
  adult: rowsOf(ADULT),
  young: rowsOf(YOUNG),
};

const SHARPNESS = 100;

/** The chance that one of `these` is right, where `those` are the rivals. */
export function chanceOf(
  similarities: Float32Array,
  these: number[],
  those: number[],
): number {
  const mass = (rows: number[]): number =>
    rows.reduce((sum, row) => sum + Math.exp(SHARPNESS * similarities[row]), 0);
  return 1 / (1 + mass(those) / mass(these));
}
