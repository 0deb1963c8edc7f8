import fs from 'node:fs';
import Papa from 'papaparse';
import type {LookedLike} from '../../contract';
import {packagePath} from '../packageRoot';
import type {Facts} from './models/wordings';

export interface NonInsect {
  /** A species of small animal, or anything else that gets photographed. */
  kind: 'animal' | 'subject';
  facts: Facts;
  lookedLike: LookedLike | null;
}

/** The first that matches a lineage counts. */
const CAN_HURT: [RegExp, LookedLike][] = [
  [/ Scorpiones/, 'scorpion'],
  [/ Arachnida/, 'spider-or-tick'],
  [/ (Chilopoda|Diplopoda)/, 'centipede-or-millipede'],
];

function read(kind: NonInsect['kind'], file: string): NonInsect[] {
  const {data} = Papa.parse<Record<'lineage' | 'name' | 'phrase', string>>(
    fs.readFileSync(packagePath('server/identification/data', file), 'utf8'),
    {delimiter: '\t', header: true, skipEmptyLines: true},
  );
  return data.map(row => ({
    kind,
    facts: {...row, latin: row.lineage.split(' ').slice(-2).join(' ')},
    lookedLike:
      CAN_HURT.find(([taxon]) => taxon.test(row.lineage))?.[1] ?? null,
  }));
}

export function loadNonInsects(): NonInsect[] {
  return [
    ...read('subject', 'otherSubjects.tsv'),
    ...read('animal', 'otherAnimals.tsv'),
  ];
}
