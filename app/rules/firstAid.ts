import {
  type DangerCause,
  dangerAtStage,
  type LookedLike,
  type Profile,
} from '../../contract';

export const EMERGENCY_SIGNS = [
  'breathing',
  'swelling',
  'faint',
  'mouth',
  'many',
  'allergy',
  'scorpion',
  'lonomia',
  'spider',
] as const;

export const EMERGENCY_STEPS = ['pen', 'lieDown', 'passedOut'] as const;

/** In the order of the screen. docs/first-aid.md has each step's source. */
export const FIRST_AID_STEPS = {
  stings: [
    'leave',
    'scrape',
    'rings',
    'wash',
    'cool',
    'eyes',
    'watch',
    'infection',
  ],
  flies: ['wash', 'cool', 'noScratching', 'infection', 'fever'],
  bugs: ['wash', 'cool', 'noScratching', 'kissingBug', 'eyes', 'infection'],
  fleas: ['wash', 'cool', 'noScratching', 'home', 'infection'],
  caterpillars: [
    'lonomia',
    'lift',
    'rinse',
    'tape',
    'cool',
    'clothes',
    'eyes',
    'swallowed',
  ],
  beetles: ['blowOff', 'wash', 'noSpreading', 'eyes', 'swallowed', 'blisters'],
  ticks: [
    'tickAllergy',
    'tickAustralia',
    'pullTick',
    'noBurning',
    'wash',
    'tickWeakness',
    'tickRash',
  ],
  spiders: ['funnelWeb', 'wash', 'cool', 'noCutting', 'spiderSigns'],
  scorpions: ['scorpionHelp', 'calm', 'wash', 'noCutting', 'centipede'],
  general: [
    'wash',
    'cool',
    'noScratching',
    'eyes',
    'swallowed',
    'watch',
    'infection',
  ],
} as const;

export type FirstAidKind = keyof typeof FIRST_AID_STEPS;
export const FIRST_AID_KINDS = Object.keys(FIRST_AID_STEPS) as FirstAidKind[];

const KIND_BY_ORDER = new Map<string, FirstAidKind>([
  ['Hymenoptera', 'stings'],
  ['Diptera', 'flies'],
  ['Hemiptera', 'bugs'],
  ['Siphonaptera', 'fleas'],
  ['Lepidoptera', 'caterpillars'],
  ['Phasmida', 'beetles'],
]);

/** A family goes before its order. */
const KIND_BY_FAMILY = new Map<string, FirstAidKind>([
  ['Cimicidae', 'fleas'],
  // An order's own profile gives the order as its family: any beetle may blister.
  ['Coleoptera', 'beetles'],
  ['Meloidae', 'beetles'],
  ['Oedemeridae', 'beetles'],
  ['Staphylinidae', 'beetles'],
  ['Carabidae', 'beetles'],
  ['Tenebrionidae', 'beetles'],
  // Bot flies cannot bite, but may put larvae in an eye.
  ['Oestridae', 'general'],
  // Sawflies have no sting, and stink bugs seldom bite: their juices irritate.
  ['Argidae', 'general'],
  ['Cimbicidae', 'general'],
  ['Diprionidae', 'general'],
  ['Pergidae', 'general'],
  ['Tenthredinidae', 'general'],
  ['Pentatomidae', 'general'],
  ['Tessaratomidae', 'beetles'],
]);

const KINDS_BY_LOOK: Record<LookedLike, FirstAidKind[]> = {
  'spider-or-tick': ['ticks', 'spiders'],
  scorpion: ['scorpions'],
  // A millipede does not bite: it oozes or sprays.
  'centipede-or-millipede': ['scorpions', 'beetles'],
};

function kindOfTaxon({
  family,
  order,
}: Pick<Profile, 'family' | 'order'>): FirstAidKind {
  return KIND_BY_FAMILY.get(family) ?? KIND_BY_ORDER.get(order) ?? 'general';
}

/** Whatever a screen knows of the animal. */
export interface FirstAidClues {
  profile?: Profile | null;
  isPlainlyAdult?: boolean;
  /** What raised the warning. */
  cause?: DangerCause | null;
  lookedLike?: LookedLike | null;
}

/** The kinds to open, never none: what raised the warning, then the insect. */
export function firstAidKindsOf({
  profile,
  isPlainlyAdult,
  cause,
  lookedLike,
}: FirstAidClues): FirstAidKind[] {
  const canHarm =
    profile &&
    dangerAtStage(profile, isPlainlyAdult).dangerLevel !== 'harmless';
  const kinds = [
    ...(cause?.taxon ? [kindOfTaxon(cause.taxon)] : []),
    ...[cause?.lookedLike, lookedLike].flatMap(look =>
      look ? KINDS_BY_LOOK[look] : [],
    ),
    ...(canHarm ? [kindOfTaxon(profile)] : []),
  ];
  return kinds.length > 0 ? [...new Set(kinds)] : ['general'];
}
