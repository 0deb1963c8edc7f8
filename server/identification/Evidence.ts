import type {Rows} from './descriptions';
import type {InsectLabel} from './labels';
import type {Seen} from './scores';

type SingleRow = Exclude<keyof Rows, 'looks'>;

/** Turns one model's similarities into the features that a label is scored on. */
export class Evidence {
  private readonly rows: Record<SingleRow, Int32Array>;
  private readonly looks: [label: number, rows: number[]][];
  private readonly genera: number[][];

  constructor(insects: InsectLabel[], all: Rows[]) {
    const rowsOf = (view: SingleRow): Int32Array =>
      Int32Array.from(all.map(rows => rows[view] ?? rows.name));
    this.rows = {
      name: rowsOf('name'),
      family: rowsOf('family'),
      order: rowsOf('order'),
    };
    this.looks = all.flatMap(({looks}, at) =>
      looks?.length ? [[at, looks]] : [],
    );

    const genera = new Map<unknown, number[]>();
    insects.forEach(({larvaOf, species: {genus}}, at) => {
      if (!larvaOf) {
        genera.set(genus, [...(genera.get(genus) ?? []), at]);
      }
    });
    this.genera = [...genera.values()].filter(({length}) => length > 1);
  }

  seen(similarities: Float32Array): Seen {
    const count = this.rows.name.length;
    const name = new Float32Array(count);
    for (let at = 0; at < count; at++) {
      name[at] = similarities[this.rows.name[at]];
    }
    const beyondName = (rows: Int32Array): Float32Array => {
      const gaps = new Float32Array(count);
      for (let at = 0; at < count; at++) {
        gaps[at] = similarities[rows[at]] - name[at];
      }
      return gaps;
    };
    const look = new Float32Array(count);
    for (const [at, rows] of this.looks) {
      let closest = -1;
      for (const row of rows) {
        closest = Math.max(closest, similarities[row]);
      }
      look[at] = closest - name[at];
    }
    const genus = new Float32Array(count);
    for (const members of this.genera) {
      let sum = 0;
      for (const at of members) {
        sum += name[at];
      }
      for (const at of members) {
        genus[at] = sum / members.length - name[at];
      }
    }
    return {
      name,
      genus,
      look,
      family: beyondName(this.rows.family),
      order: beyondName(this.rows.order),
    };
  }
}
