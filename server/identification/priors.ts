import {commonNameOf, type Species} from '../catalogue';
import type {InsectLabel, Labels} from './labels';
import type {Priors} from './scores';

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

export function priorsOf({insects, others}: Labels): Priors {
  const ofInsects = (value: (label: InsectLabel) => number): Float32Array =>
    Float32Array.from([...insects.map(value), ...others.map(() => 0)]);
  const ofKind = (wanted: string): Float32Array =>
    Float32Array.from([
      ...insects.map(() => 0),
      ...others.map(({kind}) => Number(kind === wanted)),
    ]);
  return {
    larva: ofInsects(({larvaOf}) => Number(!!larvaOf)),
    animal: ofKind('animal'),
    subject: ofKind('subject'),
    extended: ofInsects(({species}) => Number(species.list === 'extended')),
    fame: ofInsects(({species}) => fameOf(species)),
    popularity: ofInsects(({species}) => popularityOf(species)),
  };
}
