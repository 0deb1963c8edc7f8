import {commonNameOf, type Species} from '../catalogue';
import type {InsectLabel, Labels, Rows} from './labels';

/** What the photo says. All but `name` are differences from `name`. */
const SEEN = ['name', 'look', 'genus', 'family', 'order'] as const;
/** How much each kind of label is favoured by its wording. */
const KINDS = ['extended', 'larva', 'animal', 'subject'] as const;
/** How likely people are to meet a species. */
const PRIORS = ['popularity', 'fame'] as const;
export const FEATURES = [...SEEN, ...KINDS, ...PRIORS] as const;
export type Feature = (typeof FEATURES)[number];
export type Weights = Record<Feature, number>;

/** A value for each label: the insects, then the others. */
export type Columns = Record<Feature, Float32Array>;

type SingleRow = Exclude<keyof Rows, 'looks'>;

// The public counts of extended species cover one country's list alone, so
// using them would favour that country.
const EXTENDED_RECORDS = 300;

function popularityOf({list, records}: Species): number {
  return list === 'main' && records ? Math.log(records / EXTENDED_RECORDS) : 0;
}

/** Stands in for the counts of extended species. */
function fameOf(species: Species): number {
  const signs = [commonNameOf(species, 'en'), species.sourced.article];
  return species.list === 'extended' ? signs.filter(Boolean).length : 0;
}

/** Turns a photo's similarities into the features that a label is scored on. */
export class Evidence {
  private readonly rows: Record<SingleRow, Int32Array>;
  private readonly looks: [label: number, rows: number[]][];
  private readonly fixed: Omit<Columns, (typeof SEEN)[number]>;
  private readonly genera: number[][];

  constructor({insects, others}: Labels) {
    const all = [...insects, ...others];
    const rowsOf = (view: SingleRow): Int32Array =>
      Int32Array.from(all.map(({rows}) => rows[view] ?? rows.name));
    this.rows = {
      name: rowsOf('name'),
      family: rowsOf('family'),
      order: rowsOf('order'),
    };
    this.looks = insects.flatMap(({rows: {looks}}, at) =>
      looks?.length ? [[at, looks]] : [],
    );
    const ofKind = (kind: string): Float32Array =>
      Float32Array.from(all.map(label => Number(label.kind === kind)));
    const ofInsects = (value: (label: InsectLabel) => number): Float32Array =>
      Float32Array.from([...insects.map(value), ...others.map(() => 0)]);
    this.fixed = {
      larva: ofKind('larva'),
      animal: ofKind('animal'),
      subject: ofKind('subject'),
      extended: ofInsects(({species}) => Number(species.list === 'extended')),
      fame: ofInsects(({species}) => fameOf(species)),
      popularity: ofInsects(({species}) => popularityOf(species)),
    };

    const genera = new Map<unknown, number[]>();
    insects.forEach(({kind, species: {genus}}, at) => {
      if (kind === 'adult') {
        genera.set(genus, [...(genera.get(genus) ?? []), at]);
      }
    });
    this.genera = [...genera.values()];
  }

  columns(similarities: Float32Array): Columns {
    const count = this.rows.name.length;
    const name = new Float32Array(count);
    for (let at = 0; at < count; at++) {
      name[at] = similarities[this.rows.name[at]];
    }
    const beyondName = (rows: Int32Array): Float32Array => {
      const gaps = new Float32Array(count);
      for (let at = 0; at < count; at++) {
        gaps[at] = similarities[rows[at]] - name[at] || 0;
      }
      return gaps;
    };
    const look = new Float32Array(count);
    for (const [at, rows] of this.looks) {
      const closest = Math.max(...rows.map(row => similarities[row]));
      look[at] = closest - name[at] || 0;
    }
    const genus = new Float32Array(count);
    for (const members of this.genera) {
      const mean =
        members.reduce((sum, at) => sum + name[at], 0) / members.length;
      for (const at of members) {
        genus[at] = mean - name[at] || 0;
      }
    }
    return {
      ...this.fixed,
      name,
      genus,
      look,
      family: beyondName(this.rows.family),
      order: beyondName(this.rows.order),
    };
  }
}

/** A label whose name is not encoded yet scores NaN. */
export function scores(columns: Columns, weights: Weights): Float64Array {
  const sums = new Float64Array(columns.name.length);
  for (const feature of FEATURES) {
    const [column, weight] = [columns[feature], weights[feature]];
    for (let at = 0; at < sums.length; at++) {
      sums[at] += weight * column[at];
    }
  }
  return sums;
}

export function softmax(logits: Float64Array, sharpness = 1): Float64Array {
  const chances = new Float64Array(logits.length);
  let highest = -Infinity;
  for (let at = 0; at < logits.length; at++) {
    highest = logits[at] > highest ? logits[at] : highest;
  }
  let total = 0;
  for (let at = 0; at < logits.length; at++) {
    chances[at] = Math.exp((logits[at] - highest) * sharpness) || 0;
    total += chances[at];
  }
  for (let at = 0; at < logits.length; at++) {
    chances[at] /= total;
  }
  return chances;
}
