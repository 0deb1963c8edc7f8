/** What a model sees. All but `name` are differences from `name`. */
export const SEEN = ['name', 'look', 'genus', 'family', 'order'] as const;
/** What is known before looking: the kind of label, and how often it is met. */
export const PRIORS = [
  'larva',
  'animal',
  'subject',
  'extended',
  'popularity',
  'fame',
] as const;

/** Each column has a value for each label: the insects, then any others. */
export type Seen = Record<(typeof SEEN)[number], Float32Array>;
export type Priors = Record<(typeof PRIORS)[number], Float32Array>;

export interface Columns {
  scout: Seen;
  namer?: Seen;
  priors: Priors;
}

/** What is left out counts for nothing. */
export type Weights = {
  [Part in keyof Columns]?: Partial<
    Record<keyof NonNullable<Columns[Part]>, number>
  >;
};

export interface Term {
  part: keyof Columns;
  feature: string;
  weight: number;
  column: Float32Array;
}

export function termsOf(columns: Columns, weights: Weights): Term[] {
  return (['scout', 'namer', 'priors'] as const).flatMap(part => {
    const given: Partial<Record<string, number>> = weights[part] ?? {};
    return Object.entries(columns[part] ?? {}).flatMap(([feature, column]) => {
      const weight = given[feature];
      return weight === undefined ? [] : {part, feature, weight, column};
    });
  });
}

/** Of the first `count` labels. */
export function scores(
  columns: Columns,
  weights: Weights,
  count: number,
): Float64Array {
  const sums = new Float64Array(count);
  for (const {column, weight} of termsOf(columns, weights)) {
    for (let at = 0; at < count; at++) {
      sums[at] += weight * column[at];
    }
  }
  return sums;
}

/** Scales them, in place, to sum to 1. */
export function normalised(masses: Float64Array): Float64Array {
  let total = 0;
  for (let at = 0; at < masses.length; at++) {
    total += masses[at];
  }
  for (let at = 0; at < masses.length; at++) {
    masses[at] /= total;
  }
  return masses;
}

/** Labels that trail the best by this much have no chance worth computing. */
const HOPELESS = 18;

export function softmax(logits: Float64Array): Float64Array {
  const chances = new Float64Array(logits.length);
  let highest = -Infinity;
  for (let at = 0; at < logits.length; at++) {
    highest = logits[at] > highest ? logits[at] : highest;
  }
  for (let at = 0; at < logits.length; at++) {
    if (logits[at] > highest - HOPELESS) {
      chances[at] = Math.exp(logits[at] - highest);
    }
  }
  return normalised(chances);
}
